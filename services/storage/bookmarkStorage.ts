import { STYLE_IDS, type StyleId } from '@/content/styleIds';
import { type Bookmark, parseBookmark } from '@/data/bookmarks';

import { parseEnvelope, serializeEnvelope } from './envelope';
import type { StorageGateway } from './gateway';
import { createKey } from './keys';

/** A bookmark is the existence of its key, so a damaged value loses only `createdAt`. */
const BOOKMARK_KEY_PREFIX = createKey('app', 'bookmarks/');
const UNKNOWN_CREATED_AT = '1970-01-01T00:00:00.000Z';

function parseStoredBookmark(styleId: StyleId, text: string | null): Bookmark {
  const bookmark = parseBookmark(parseEnvelope(text).data);
  return { styleId, createdAt: bookmark?.createdAt ?? UNKNOWN_CREATED_AT };
}

export function readBookmarks(gateway: StorageGateway): Promise<Bookmark[]> {
  return gateway.readByPrefix(BOOKMARK_KEY_PREFIX, ({ textByKey, unreadableKeys }) =>
    STYLE_IDS.flatMap((styleId) => {
      const key = BOOKMARK_KEY_PREFIX + styleId;
      const exists = textByKey.has(key) || unreadableKeys.includes(key);
      return exists ? parseStoredBookmark(styleId, textByKey.get(key) ?? null) : [];
    }),
  );
}

/** Stores `bookmark` unless its style already has one, and resolves to the stored bookmark. */
export function addBookmark(gateway: StorageGateway, bookmark: Bookmark): Promise<Bookmark> {
  return gateway.updateValue(BOOKMARK_KEY_PREFIX + bookmark.styleId, (storedText) => {
    const text = storedText ?? serializeEnvelope({ data: bookmark, damaged: [] });
    return { text, result: parseStoredBookmark(bookmark.styleId, text) };
  });
}

export function removeBookmark(gateway: StorageGateway, styleId: StyleId): Promise<void> {
  return gateway.removeValue(BOOKMARK_KEY_PREFIX + styleId);
}
