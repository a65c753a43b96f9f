import { STYLE_IDS } from '@/content/styleIds';
import { findStyle } from '@/data/catalog';
import { recommendStyles } from '@/server/guide/recommendStyles';

export function recommend(text, overrides = {}) {
  return recommendStyles({ text, entries: [], styleIds: [...STYLE_IDS], ...overrides });
}

export function recommendIds(text, overrides = {}) {
  return recommend(text, overrides).map(({ styleId }) => styleId);
}

export function recommendCatalogStyles(text, overrides = {}) {
  return recommendIds(text, overrides).map(findStyle);
}
