import { truncateCodePoints } from '@/data/text';
import { hasBackupSignature } from '@/services/backup/backupFormat';
import { JOURNAL_CSV_HEADER_LINE } from '@/services/export/journalCsvFormat';

import { isFilled, toSingleLine } from './cells';
import { detectColumns } from './detectColumns';
import { ImportError } from './importError';
import { assertFileSize } from './limits';
import { readCsv } from './readCsv';
import { isJsonText, readJson } from './readJson';
import type { ImportTable } from './types';

/** The signatures of ZIP (xlsx, ods, Numbers) and OLE (xls) files after decoding as UTF-8. */
const WORKBOOK_START = /^(PK\x03\x04|\uFFFD+\x11)/;
/** The signatures of PDF, GIF, PNG, JPEG, HEIC, gzip and SQLite files, decoded likewise. */
const BINARY_START =
  /^(%PDF-|GIF8|\uFFFDPNG|\uFFFD{4}[^]{0,2}(JFIF|Exif)|\0{3}|\x1F\uFFFD|SQLite f)/;
const MAX_QUOTED_HEADERS_LENGTH = 120;

function assertUtf8Text(text: string): void {
  if (WORKBOOK_START.test(text)) throw new ImportError('workbook');
  if (BINARY_START.test(text)) throw new ImportError('binaryFile');
  const invalidIndex = text.search(/[\0\uFFFD]/);
  if (invalidIndex >= 0) {
    const lineNumber = text.slice(0, invalidIndex).split('\n').length;
    throw new ImportError('notUtf8', { lineNumber });
  }
}

/**
 * Reads a file, decoded as UTF-8, into a table. Rejects with an `ImportError` when the file as a
 * whole can't be read; `previewImport` reports the problems of single rows.
 */
export async function parseImportFile(fileText: string): Promise<ImportTable> {
  let text = fileText.replace(/^\uFEFF+/, '');
  if (hasBackupSignature(text)) throw new ImportError('backupFile');
  // A UTF-16 code unit takes at least one byte in UTF-8.
  assertFileSize(text.length);

  // The header of our own export has a non-ASCII character. When it is intact, the file was
  // decoded correctly, and every character in a cell is the user's own.
  if (!text.startsWith(JOURNAL_CSV_HEADER_LINE)) {
    text = text.replace(/\r\n?/g, '\n');
    assertUtf8Text(text);
  }
  if (!/[^\s,;|"]/.test(text)) throw new ImportError('emptyFile');

  const { headers, rows } = await (isJsonText(text) ? readJson(text) : readCsv(text));
  const detectedColumns = detectColumns(headers, rows);
  if (detectedColumns.beer === null) {
    const headerList = toSingleLine(headers.filter(isFilled).join(', '));
    throw new ImportError('noBeerColumn', {
      headers: truncateCodePoints(headerList, MAX_QUOTED_HEADERS_LENGTH),
    });
  }
  if (rows.length === 0) throw new ImportError('noRows');
  return { headers, rows, detectedColumns };
}
