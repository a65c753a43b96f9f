export type StorageErrorCode = 'read_failed' | 'write_failed' | 'newer_version' | 'entry_limit';

export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string = code, options?: ErrorOptions) {
    super(message, options);
    this.name = 'StorageError';
    this.code = code;
  }
}

export function getStorageErrorCode(error: unknown, fallback: StorageErrorCode): StorageErrorCode {
  return error instanceof StorageError ? error.code : fallback;
}
