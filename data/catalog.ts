import type { FamilyId } from '@/content/families';
import type { StyleId } from '@/content/styleIds';
import { STYLES } from '@/content/styles';
import type { Style } from '@/content/types';

const stylesById = new Map<string, Style>(STYLES.map((style) => [style.id, style]));

/** Looks up an id from storage, a route or the network, which may not be in this catalog. */
export function findStyle(styleId: string | null | undefined): Style | undefined {
  return styleId ? stylesById.get(styleId) : undefined;
}

export function getStyle(styleId: StyleId): Style {
  const style = stylesById.get(styleId);
  if (!style) throw new Error(`styleId "${styleId}" is in STYLE_IDS but not in STYLES`);
  return style;
}

export function getFamilyStyles(familyId: FamilyId): Style[] {
  return STYLES.filter((style) => style.familyId === familyId);
}
