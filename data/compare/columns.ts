import { STYLE_IDS, type StyleId } from '@/content/styleIds';
import type { Style } from '@/content/types';

/** The values that one row shows, with one list for each compared style. */
type Columns = readonly (readonly string[])[];

/** Compares the columns as sets, so the order of their values is ignored. */
export function areColumnsDifferent(columns: Columns): boolean {
  return columns.flat().some((value) => columns.some((column) => !column.includes(value)));
}

export function isUniqueValue(value: string, columns: Columns): boolean {
  return columns.length > 1 && columns.filter((column) => column.includes(value)).length === 1;
}

/** Returns every style not in `styles`: shared neighbors, other neighbors, then the rest. */
export function listAddableStyleIds(styles: readonly Style[]): StyleId[] {
  const neighborIds = styles.flatMap((style) => style.nearbyStyleIds);
  const sharedNeighborIds = neighborIds.filter((id, index) => neighborIds.indexOf(id) !== index);
  return [...new Set([...sharedNeighborIds, ...neighborIds, ...STYLE_IDS])].filter(
    (styleId) => !styles.some((style) => style.id === styleId),
  );
}
