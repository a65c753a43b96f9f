import { router } from 'expo-router';
import { create } from 'zustand';

import { MAX_ENTRY_COUNT } from '@/data/journal/validation';
import { t } from '@/i18n';
import { BackupError } from '@/services/backup/BackupError';
import { parsePickedFile, type ParsedFile } from '@/services/files/parsePickedFile';
import type { PickedFile } from '@/services/files/pickedFile';
import { pickFile } from '@/services/files/pickFile';
import { ImportError } from '@/services/import/importError';
import { describeImportError } from '@/services/import/messages';

import { useExclusiveTask } from './useExclusiveTask';
import { useStores } from './useStores';

export type TransferMode = 'import' | 'restore';

type ChosenFile = {
  name: string;
  /** The row that the user pressed. Once the file is parsed, its contents decide the mode. */
  requestedMode: TransferMode;
  contents: { kind: 'reading' } | { kind: 'unreadable'; message: string } | ParsedFile;
};

/** Carries a file from Settings to the import route, since route params hold only text. */
export const useChosenFile = create<ChosenFile | null>(() => null);

export function clearChosenFile(): void {
  useChosenFile.setState(null);
}

function describeFileError(error: unknown): string {
  if (error instanceof ImportError) return describeImportError(error);
  if (error instanceof BackupError) {
    return t(`transfer.backupErrors.${error.code}`, { limit: MAX_ENTRY_COUNT });
  }
  return t('transfer.readFailed');
}

/** Returns a function that opens the system's file picker, and then the import route. */
export function useChooseFile(): (requestedMode: TransferMode) => Promise<void> {
  const { journal, snackbar, track } = useStores();
  const runExclusively = useExclusiveTask();

  async function readContents(file: PickedFile): Promise<ChosenFile['contents']> {
    try {
      const parsedFile = await parsePickedFile(file);
      // The preview compares the file with the journal, which another tab may have changed.
      await journal.getState().load();
      return parsedFile;
    } catch (error) {
      track('import_finished', {
        outcome: 'rejected',
        addedCount: 0,
        existingCount: 0,
        skippedCount: 0,
      });
      return { kind: 'unreadable', message: describeFileError(error) };
    }
  }

  async function openFile(file: PickedFile, requestedMode: TransferMode) {
    const pending: ChosenFile = { name: file.name, requestedMode, contents: { kind: 'reading' } };
    useChosenFile.setState(pending, true);
    router.navigate('/settings/import');
    const contents = await readContents(file);
    // The user may have left, or chosen another file, during the read.
    if (useChosenFile.getState() === pending) useChosenFile.setState({ contents });
  }

  return (requestedMode) =>
    runExclusively(async () => {
      try {
        const file = await pickFile();
        if (file) void openFile(file, requestedMode);
      } catch {
        snackbar.getState().showMessage({ text: t('transfer.pickFailed') });
      }
    });
}
