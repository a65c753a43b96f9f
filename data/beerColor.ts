import type { StyleId } from '@/content/styleIds';
import type { Style } from '@/content/types';

/** Ascending by SRM. */
const SRM_STOPS = [
  [1, '#FBEFA8'],
  [2, '#F9E27A'],
  [3, '#F6D24E'],
  [4, '#F2C132'],
  [6, '#E8A416'],
  [8, '#DA8A0C'],
  [10, '#C8700A'],
  [13, '#AC520A'],
  [17, '#88380C'],
  [20, '#6E2A0C'],
  [24, '#521D0B'],
  [30, '#33130A'],
  [35, '#210D08'],
  [40, '#140806'],
] as const;

/** SRM describes the base beer only, so it misses the color that fruit adds. */
const COLOR_RANGE_OVERRIDES: Partial<Record<StyleId, [string, string]>> = {
  'fruit-lambic': ['#DE3F55', '#8A1230'],
};

/** Interpolates two #RRGGBB colors. `ratio` 0 returns `from` and 1 returns `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}

/** Returns #RRGGBB. `srm` is clamped to the range 1 to 40. */
export function getSrmColor(srm: number): string {
  let [lowerSrm, lowerColor]: readonly [number, string] = SRM_STOPS[0];
  if (srm <= lowerSrm) return lowerColor;
  for (const [upperSrm, upperColor] of SRM_STOPS) {
    if (srm <= upperSrm) {
      return mixColors(lowerColor, upperColor, (srm - lowerSrm) / (upperSrm - lowerSrm));
    }
    lowerSrm = upperSrm;
    lowerColor = upperColor;
  }
  return lowerColor;
}

/** Returns the style's lightest and darkest color. */
export function getStyleColorRange(style: Style): [string, string] {
  return COLOR_RANGE_OVERRIDES[style.id] ?? [getSrmColor(style.srmMin), getSrmColor(style.srmMax)];
}
