import type { ColorScheme } from '@/constants/palette';
import { FAMILIES_BY_ID, type FamilyId } from '@/content/families';
import { mixColors } from '@/data/beerColor';

import { fillPath, strokePath } from '../svg';

const PAPER = '#FFF9EA';
const LAMPLIGHT = '#FFD47A';

/** The dark theme shows every scene after sunset, with `nightTop` and `nightGlow` as its sky. */
const SKY_COLORS = {
  dawn: { top: '#F3DDC4', bottom: '#FFF3D2', nightTop: '#1B1626', nightGlow: '#A87A52' },
  noon: { top: '#B5D8D6', bottom: '#F6F3DC', nightTop: '#0B2026', nightGlow: '#4C8884' },
  sunset: { top: '#EFAE93', bottom: '#FFE6AE', nightTop: '#24121C', nightGlow: '#C46E42' },
  twilight: { top: '#7C93B4', bottom: '#F8DCBE', nightTop: '#0C1226', nightGlow: '#5E70A4' },
};

/** Over large areas, the lager text color turns olive and the sour one overpowers the beer. */
const DEEP_TONE_OVERRIDES: Partial<Record<FamilyId, string>> = {
  lager: '#7F4F10',
  'sour-wild': '#8A2F52',
};

export type TimeOfDay = keyof typeof SKY_COLORS;

export function getSceneColors(familyId: FamilyId, timeOfDay: TimeOfDay, scheme: ColorScheme) {
  const { colorHex, darkColorHex: bright } = FAMILIES_BY_ID[familyId];
  const deep = DEEP_TONE_OVERRIDES[familyId] ?? colorHex;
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
      ? mixColors(getDayTone(0.2 + depth * 0.8), '#0C0B12', 0.34 + depth * 0.22)
      : getDayTone(depth);

  const skyBottom = isDark ? mixColors(sky.nightGlow, deep, 0.25) : sky.bottom;
  const skyTop = isDark ? mixColors(sky.nightTop, deep, 0.14) : mixColors(sky.top, bright, 0.07);
  const haze = mixColors(skyTop, skyBottom, isDark ? 0.62 : 0.35);
  const getTableTone = (depth: number) =>
    mixColors(getTone(depth), isDark ? '#2E2118' : '#4E3524', 0.3);
  return {
    skyTop,
    skyBottom,
    sun: isDark ? mixColors(skyBottom, '#F3DFB0', 0.3) : '#FFFCF0',
    cloud: isDark ? mixColors(skyTop, skyBottom, 0.75) : '#FFFCF4',
    distant: mixColors(getTone(isDark ? 0.6 : 0.42), haze, 0.6),
    far: mixColors(getTone(isDark ? 0.62 : 0.47), haze, isDark ? 0.36 : 0.32),
    water: mixColors(getTone(0.35), isDark ? '#1F4450' : '#8FC0C2', 0.68),
    wall: getTone(0.04),
    shade: getTone(0.27),
    ground: getTone(0.38),
    brick: getTone(0.52),
    foliage: getTone(0.64),
    roof: getTone(0.75),
    dark: getTone(0.9),
    table: getTableTone(0.62),
    tableShade: getTableTone(0.75),
    ripple: isDark ? mixColors(skyBottom, PAPER, 0.15) : PAPER,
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
