import { type Backup, serializeBackup } from '@/services/backup/backupFormat';
import type { ProgressListener } from '@/services/storage/mergeIntoShards';
import { getStorageErrorCode, StorageError } from '@/services/storage/StorageError';

import type { DataStores } from './createDataStores';
import type { MergeResult } from './journalTypes';

type BackupStores = Pick<DataStores, 'settings' | 'bookmarks' | 'journal'>;

/** Throws a `StorageError` unless the stores are loaded: the file would silently lack their data. */
export function createBackupText(stores: BackupStores): string {
  for (const name of ['journal', 'bookmarks'] as const) {
    const { status, errorCode } = stores[name].getState();
    if (status !== 'loaded') {
      throw new StorageError(errorCode ?? 'read_failed', `Status of ${name} is "${status}"`);
    }
  }
  const { entries, passport } = stores.journal.getState();
  const { bookmarks } = stores.bookmarks.getState();
  const { tempUnit } = stores.settings.getState();
  return serializeBackup({ tempUnit, passport, bookmarks, entries });
}

/** Merges `backup` into the stores. After an `errorCode`, running it again completes the restore. */
export async function restoreBackup(
  stores: BackupStores,
  { entries, passport, bookmarks, tempUnit }: Backup,
  onProgress?: ProgressListener,
): Promise<MergeResult> {
  const result = await stores.journal.getState().mergeEntries(entries, { passport, onProgress });
  if (result.errorCode) return result;
  try {
    await stores.bookmarks.getState().mergeBookmarks(bookmarks);
    if (tempUnit) await stores.settings.getState().updateSettings({ tempUnit });
    return result;
  } catch (error) {
    return { ...result, errorCode: getStorageErrorCode(error, 'write_failed') };
  }
}
