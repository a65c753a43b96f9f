import { hasBackupSignature } from '@/services/backup/backupFormat';
import { parseBackup, type ParsedBackup } from '@/services/backup/parseBackup';
import { assertFileSize } from '@/services/import/limits';
import { parseImportFile } from '@/services/import/parseImportFile';
import type { ImportTable } from '@/services/import/types';

import type { PickedFile } from './pickedFile';

const SIGNATURE_BYTE_COUNT = 256;

export type ParsedFile =
  { kind: 'backup'; backup: ParsedBackup } | { kind: 'table'; table: ImportTable };

/** A backup is exempt from the size limit, which a journal with long notes can exceed. */
async function assertAcceptedSize(file: PickedFile): Promise<void> {
  try {
    assertFileSize(file.byteCount);
  } catch (sizeError) {
    if (!hasBackupSignature(await file.readPrefix(SIGNATURE_BYTE_COUNT))) throw sizeError;
  }
}

/** Releases `file`. Rejects with an `ImportError`, a `BackupError` or the platform's read error. */
export async function parsePickedFile(file: PickedFile): Promise<ParsedFile> {
  try {
    await assertAcceptedSize(file);
    const text = await file.readText();
    return hasBackupSignature(text)
      ? { kind: 'backup', backup: parseBackup(text) }
      : { kind: 'table', table: await parseImportFile(text) };
  } finally {
    file.release();
  }
}
