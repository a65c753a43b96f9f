import type { Bookmark } from '@/data/bookmarks';
import type { TastingEntry } from '@/data/journal/types';
import type { Passport } from '@/data/passport/stamps';
import type { TemperatureUnit } from '@/data/settings';

export const BACKUP_APP_ID = 'hopstamp';
export const BACKUP_FORMAT_VERSION = 1;

/** `\s` also matches a byte-order mark. */
const SIGNATURE_PATTERN = new RegExp(`^\\s*\\{\\s*"app"\\s*:\\s*"${BACKUP_APP_ID}"`);

export type Backup = {
  /** Null if the file has no valid unit. */
  tempUnit: TemperatureUnit | null;
  passport: Passport;
  bookmarks: readonly Bookmark[];
  entries: readonly TastingEntry[];
};

/** Recognizes a backup by its first characters, so `text` may be only the start of a file. */
export function hasBackupSignature(text: string): boolean {
  return SIGNATURE_PATTERN.test(text);
}

export function serializeBackup({ tempUnit, passport, bookmarks, entries }: Backup): string {
  return JSON.stringify({
    app: BACKUP_APP_ID,
    version: BACKUP_FORMAT_VERSION,
    tempUnit,
    passport,
    bookmarks,
    entries,
  });
}
