import { parseBookmark } from '@/data/bookmarks';
import { isTastingEntry } from '@/data/journal/entrySchema';
import { MAX_ENTRY_COUNT } from '@/data/journal/validation';
import { isRecord, parseJson } from '@/data/json';
import { parsePassport } from '@/data/passport/passportSchema';
import { EMPTY_PASSPORT } from '@/data/passport/stamps';
import { isTemperatureUnit } from '@/data/settings';

import { BackupError } from './BackupError';
import {
  type Backup,
  BACKUP_APP_ID,
  BACKUP_FORMAT_VERSION,
  hasBackupSignature,
} from './backupFormat';

export type ParsedBackup = Backup & {
  /** The number of invalid entries in the file, which `entries` leaves out. */
  skippedCount: number;
};

/** Throws a `BackupError` if `text` cannot be restored. */
export function parseBackup(text: string): ParsedBackup {
  // `trimStart` also removes the byte-order mark that some editors add.
  const file = parseJson(text.trimStart());
  if (file === undefined && hasBackupSignature(text)) {
    throw new BackupError('damaged', 'The backup is not valid JSON');
  }
  if (!isRecord(file) || file.app !== BACKUP_APP_ID) {
    throw new BackupError('not_a_backup', `Expected a JSON object with app "${BACKUP_APP_ID}"`);
  }

  const { version, entries, bookmarks } = file;
  if (typeof version === 'number' && version > BACKUP_FORMAT_VERSION) {
    throw new BackupError('newer_version', `version ${version} exceeds ${BACKUP_FORMAT_VERSION}`);
  }
  if (version !== BACKUP_FORMAT_VERSION || !Array.isArray(entries)) {
    throw new BackupError('damaged', 'The backup has no valid version or no entries array');
  }
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new BackupError(
      'too_many_entries',
      `${entries.length} entries exceed ${MAX_ENTRY_COUNT}`,
    );
  }

  const validEntries = entries.filter(isTastingEntry);
  return {
    tempUnit: isTemperatureUnit(file.tempUnit) ? file.tempUnit : null,
    passport: parsePassport(file.passport) ?? EMPTY_PASSPORT,
    bookmarks: Array.isArray(bookmarks)
      ? bookmarks.flatMap((item) => parseBookmark(item) ?? [])
      : [],
    entries: validEntries,
    skippedCount: entries.length - validEntries.length,
  };
}
