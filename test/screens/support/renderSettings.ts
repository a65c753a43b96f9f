import { createStorageSnapshot, type SnapshotContents } from '@/dev/storageSnapshot';
import { createFaultyStorage } from '@/test/standIns/faultyStorage';
import { createMemoryStorage } from '@/test/standIns/memoryStorage';

import { renderApp } from './renderApp';

/** Opens Settings on a storage that records writes and accepts faults. */
export async function renderSettings(contents: SnapshotContents = {}) {
  jest.useRealTimers();
  const memory = createMemoryStorage(await createStorageSnapshot(contents));
  const storage = createFaultyStorage({}, memory);
  return {
    ...(await renderApp({ url: '/settings', services: { storage } })),
    storage,
    getStoredText: () => Object.values(storage.getSnapshot()).join('\n'),
  };
}
