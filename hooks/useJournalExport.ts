import { useState } from 'react';

import { t } from '@/i18n';
import { describeStorageError } from '@/i18n/storageErrors';
import { createJournalCsv } from '@/services/export/createJournalCsv';
import { shareTextFile } from '@/services/files/shareTextFile';
import type { TextFile } from '@/services/files/textFile';
import { StorageError } from '@/services/storage/StorageError';
import { createBackupText } from '@/stores/backup';
import type { Stores } from '@/stores/createStores';

import { useExclusiveTask } from './useExclusiveTask';
import { useStores } from './useStores';

type ExportFormat = TextFile['extension'];

export type ExportOutcome = { message: string; isError: boolean };

async function shareJournal(stores: Stores, format: ExportFormat): Promise<void> {
  // Reloading retries a failed load and picks up another tab's changes.
  await Promise.all([stores.journal.getState().load(), stores.bookmarks.getState().load()]);
  const { status, errorCode, entries } = stores.journal.getState();
  if (status !== 'loaded') throw new StorageError(errorCode ?? 'read_failed');

  const { today } = stores.today.getState();
  await shareTextFile(
    format === 'json'
      ? { baseName: `hopstamp-backup-${today}`, extension: format, text: createBackupText(stores) }
      : {
          baseName: `hopstamp-journal-${today}`,
          extension: format,
          text: createJournalCsv(entries),
        },
  );
  stores.track('backup_created', { format, entryCount: entries.length });
}

async function runExport(stores: Stores, format: ExportFormat): Promise<ExportOutcome> {
  try {
    await shareJournal(stores, format);
  } catch (error) {
    const message =
      error instanceof StorageError ? describeStorageError(error) : t('transfer.export.failed');
    return { message, isError: true };
  }
  if (format === 'csv') return { message: t('transfer.export.csvMade'), isError: false };

  try {
    const lastBackupAt = stores.services.clock.now().toISOString();
    await stores.settings.getState().updateSettings({ lastBackupAt });
    return { message: t('transfer.export.backupMade'), isError: false };
  } catch {
    return { message: t('transfer.export.dateNotSaved'), isError: true };
  }
}

/** Shares the journal as a backup ("json") or a spreadsheet ("csv"), and reports each outcome. */
export function useJournalExport(onOutcome: (outcome: ExportOutcome) => void) {
  const stores = useStores();
  const runExclusively = useExclusiveTask();
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);

  function exportJournal(format: ExportFormat) {
    return runExclusively(async () => {
      setPendingFormat(format);
      onOutcome(await runExport(stores, format));
      setPendingFormat(null);
    });
  }

  return { pendingFormat, exportJournal };
}
