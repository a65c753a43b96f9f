type ImportErrorCode =
  | 'emptyFile'
  | 'noRows'
  | 'rowsQuoted'
  | 'noBeerColumn'
  | 'brokenQuotes'
  | 'invalidJson'
  | 'workbook'
  | 'binaryFile'
  | 'notUtf8'
  | 'backupFile'
  | 'fileTooLarge'
  | 'tooManyRows'
  | 'tooManyColumns';

/** A file that can't be read. `values` fills the placeholders of the message for `code`. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly values: Record<string, string | number>;

  constructor(code: ImportErrorCode, values: Record<string, string | number> = {}) {
    super(`Import failed with code "${code}" and values ${JSON.stringify(values)}`);
    this.name = 'ImportError';
    this.code = code;
    this.values = values;
  }
}
