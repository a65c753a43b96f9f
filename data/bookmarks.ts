import type { StyleId } from '@/content/styleIds';

import { findStyle } from './catalog';
import type { Timestamp } from './dates';
import { isTimestamp } from './journal/entrySchema';
import { isRecord } from './json';

export type Bookmark = { styleId: StyleId; createdAt: Timestamp };

/** Returns null unless `data` is a bookmark of a style in this catalog. */
export function parseBookmark(data: unknown): Bookmark | null {
  if (!isRecord(data) || typeof data.styleId !== 'string') return null;
  const style = findStyle(data.styleId);
  return style && isTimestamp(data.createdAt)
    ? { styleId: style.id, createdAt: data.createdAt }
    : null;
}
