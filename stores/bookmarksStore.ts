import { createStore, type StoreApi } from 'zustand/vanilla';

import { STYLE_IDS, type StyleId } from '@/content/styleIds';
import type { TrackEvent } from '@/data/analytics/eventCatalog';
import type { Bookmark } from '@/data/bookmarks';
import { addBookmark, readBookmarks, removeBookmark } from '@/services/storage/bookmarkStorage';
import type { StorageGateway } from '@/services/storage/gateway';
import { createTaskQueue } from '@/services/storage/taskQueue';
import type { Clock } from '@/services/types';

import { getFailedLoadState, type Loadable, LOADED, LOADING } from './loadStatus';

type BookmarksState = Loadable & {
  /** In catalog order. */
  bookmarks: Bookmark[];
  toggleBookmark(styleId: StyleId): Promise<void>;
  /** Adds those of `bookmarks` whose style has none yet. */
  mergeBookmarks(bookmarks: readonly Bookmark[]): Promise<void>;
};

type Dependencies = { gateway: StorageGateway; clock: Clock; track: TrackEvent };

export function createBookmarksStore({
  gateway,
  clock,
  track,
}: Dependencies): StoreApi<BookmarksState> {
  const enqueue = createTaskQueue();

  return createStore<BookmarksState>((set, get) => {
    function getOtherBookmarks(styleId: StyleId): Bookmark[] {
      return get().bookmarks.filter((bookmark) => bookmark.styleId !== styleId);
    }

    async function loadBookmarks(): Promise<void> {
      try {
        set({ bookmarks: await readBookmarks(gateway), ...LOADED });
      } catch (error) {
        set(getFailedLoadState(get(), error));
      }
    }

    async function mergeBookmarks(additions: readonly Bookmark[]): Promise<void> {
      for (const addition of additions) {
        const stored = await addBookmark(gateway, addition);
        const bookmarks = [...getOtherBookmarks(stored.styleId), stored].sort(
          (first, second) => STYLE_IDS.indexOf(first.styleId) - STYLE_IDS.indexOf(second.styleId),
        );
        set({ bookmarks });
      }
    }

    async function toggleBookmark(styleId: StyleId): Promise<void> {
      // The direction follows the state on screen, which may be behind the stored one.
      const isBookmarked = !get().bookmarks.some((bookmark) => bookmark.styleId === styleId);
      if (isBookmarked) {
        await mergeBookmarks([{ styleId, createdAt: clock.now().toISOString() }]);
      } else {
        await removeBookmark(gateway, styleId);
        set({ bookmarks: getOtherBookmarks(styleId) });
      }
      track('bookmark_changed', { styleId, isBookmarked });
      if (get().status !== 'loaded') await loadBookmarks();
    }

    return {
      ...LOADING,
      bookmarks: [],
      load: () => enqueue(loadBookmarks),
      toggleBookmark: (styleId) => enqueue(() => toggleBookmark(styleId)),
      mergeBookmarks: (bookmarks) => enqueue(() => mergeBookmarks(bookmarks)),
    };
  });
}
