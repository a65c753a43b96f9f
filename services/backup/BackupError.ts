type BackupErrorCode = 'not_a_backup' | 'damaged' | 'newer_version' | 'too_many_entries';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}
