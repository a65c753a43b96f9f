import { MAX_ENTRY_COUNT } from '@/data/journal/validation';

import { ImportError } from './importError';

const MAX_FILE_MEGABYTES = 25;
const MAX_COLUMN_COUNT = 500;

/** In UTF-16 code units. An entry keeps a truncated cell whole, so this bounds its size. */
export const MAX_CELL_LENGTH = 20_000;

/** Call with the size that the file picker reports, before reading the file. */
export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new ImportError('fileTooLarge', { limit: MAX_FILE_MEGABYTES });
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ENTRY_COUNT) throw new ImportError('tooManyRows', { limit: MAX_ENTRY_COUNT });
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new ImportError('tooManyColumns', { limit: MAX_COLUMN_COUNT });
  }
}
