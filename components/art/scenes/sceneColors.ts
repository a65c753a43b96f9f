import type { ColorScheme } from '@/constants/palette';
import { FAMILIES_BY_ID, type FamilyId } from '@/content/families';
import { mixColors } from '@/data/beerColor';

import { fillPath, strokePath } from '../svg';

const PAPER = '#FFF9EA';
const LAMPLIGHT = '#FFD47A';

/** The dark theme shows every scene after sunset, with `nightTop` and `nightGlow` as its sky. */
const SKY_COLORS = {
  dawn: { top: '#F3DDC4', bottom: '#FFF3D2', nightTop: '#1B1626', nightGlow: '#8A6248' },
  noon: { top: '#B5D8D6', bottom: '#F6F3DC', nightTop: '#0B2026', nightGlow: '#3F7471' },
  sunset: { top: '#EFAE93', bottom: '#FFE6AE', nightTop: '#24121C', nightGlow: '#A85A3A' },
  twilight: { top: '#7C93B4', bottom: '#F8DCBE', nightTop: '#0C1226', nightGlow: '#4C5C8A' },
};

export type TimeOfDay = keyof typeof SKY_COLORS;

export function getSceneColors(familyId: FamilyId, timeOfDay: TimeOfDay, scheme: ColorScheme) {
  const { colorHex: deep, darkColorHex: bright } = FAMILIES_BY_ID[familyId];
  const sky = SKY_COLORS[timeOfDay];
  const isDark = scheme === 'dark';

  const getDayTone = (depth: number) => {
    if (depth < 0.35) return mixColors(PAPER, bright, depth / 0.35);
    if (depth < 0.75) return mixColors(bright, deep, (depth - 0.35) / 0.4);
    return mixColors(deep, '#17110D', (depth - 0.75) * 2.4);
  };
  /** `depth` runs from 0 (palest) to 1 (darkest) through the family's hue. */
  const getTone = (depth: number) =>
    isDark
      ? mixColors(getDayTone(0.25 + depth * 0.75), '#0C0B12', 0.44 + depth * 0.16)
      : getDayTone(depth);

  const skyBottom = isDark ? mixColors(sky.nightGlow, deep, 0.25) : sky.bottom;
  const skyTop = isDark ? mixColors(sky.nightTop, deep, 0.14) : mixColors(sky.top, bright, 0.18);
  return {
    skyTop,
    skyBottom,
    sun: isDark ? mixColors(skyBottom, '#F3DFB0', 0.3) : '#FFFCF0',
    cloud: isDark ? mixColors(skyTop, skyBottom, 0.75) : '#FFFCF4',
    distant: mixColors(getTone(isDark ? 0.6 : 0.42), mixColors(skyTop, skyBottom, 0.5), 0.58),
    far: mixColors(getTone(isDark ? 0.62 : 0.47), skyTop, 0.28),
    water: mixColors(getTone(0.35), isDark ? '#1F4450' : '#8FC0C2', 0.68),
    wall: getTone(0.04),
    shade: getTone(0.27),
    ground: getTone(0.38),
    brick: getTone(0.52),
    foliage: getTone(0.64),
    roof: getTone(0.75),
    dark: getTone(0.9),
    window: isDark ? LAMPLIGHT : getTone(0.8),
    lamp: LAMPLIGHT,
    fruit: isDark ? '#C4505A' : '#FFE9D6',
  };
}

export type SceneColors = ReturnType<typeof getSceneColors>;

/** A path in one of the scene's colors: stroked if it has a `strokeWidth`, otherwise filled. */
export type Layer = [colorName: keyof SceneColors, pathData: string, strokeWidth?: number];

export function drawLayers(layers: Layer[], colors: SceneColors): string {
  return layers
    .map(([colorName, pathData, strokeWidth]) =>
      strokeWidth
        ? strokePath(colors[colorName], strokeWidth, pathData)
        : fillPath(colors[colorName], pathData),
    )
    .join('');
}
