import type { TrackEvent } from '@/data/analytics/eventCatalog';
import { createStorageGateway } from '@/services/storage/gateway';
import type { Services } from '@/services/types';

import { createBookmarksStore } from './bookmarksStore';
import { createDraftStore } from './draftStore';
import { createJournalStore } from './journalStore';
import { createSettingsStore } from './settingsStore';

type Dependencies = Pick<Services, 'storage' | 'clock' | 'device'> & { track: TrackEvent };

export type DataStores = ReturnType<typeof createDataStores>;

/** Creates the persistent stores. Nothing is read until the caller calls each store's `load`. */
export function createDataStores({ storage, clock, device, track }: Dependencies) {
  const gateway = createStorageGateway(storage, track);
  const settings = createSettingsStore({ gateway, device });
  const bookmarks = createBookmarksStore({ gateway, clock, track });
  const journal = createJournalStore({ gateway, settings, clock, track });
  const draft = createDraftStore({ gateway, journal, device });
  return { gateway, settings, bookmarks, journal, draft };
}
