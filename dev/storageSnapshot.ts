import type { TastingEntry } from '@/data/journal/types';
import type { Settings } from '@/data/settings';
import { createDataStores } from '@/stores/createDataStores';
import { createMemoryStorage } from '@/test/standIns/memoryStorage';

const DEFAULT_INSTALL_ID = '00000000-0000-4000-8000-000000000000';

export type SnapshotContents = { entries?: readonly TastingEntry[]; settings?: Partial<Settings> };

/** Returns the stored keys and values of an install that has passed the age gate. */
export async function createStorageSnapshot({
  entries = [],
  settings,
}: SnapshotContents): Promise<Record<string, string>> {
  const storage = createMemoryStorage();
  const stores = createDataStores({
    storage,
    clock: { now: () => new Date() },
    device: { createUuid: () => DEFAULT_INSTALL_ID, getTemperatureUnit: () => 'C' },
    track: () => {},
  });
  await stores.settings.getState().updateSettings({ ageConfirmed: true, ...settings });
  if (entries.length > 0) await stores.journal.getState().mergeEntries(entries);
  return storage.getSnapshot();
}
