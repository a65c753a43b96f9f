import { t } from '@/i18n';

import type { Deletion, JournalStore } from './journalStore';
import type { SnackbarMessage, SnackbarStore } from './snackbarStore';

/**
 * Returns a function that deletes an entry, offers Undo, and resolves to whether it succeeded.
 * Deletions made while the snackbar is still visible share its one Undo.
 */
export function createDeleteWithUndo(journal: JournalStore, snackbar: SnackbarStore) {
  const deletionsByMessage = new WeakMap<SnackbarMessage, Deletion[]>();

  function offerUndo(deletions: Deletion[], text: string) {
    const message: SnackbarMessage = {
      text,
      action: { label: t('journal.delete.undo'), onPress: () => undoDeletions(deletions) },
    };
    deletionsByMessage.set(message, deletions);
    snackbar.getState().showMessage(message);
  }

  async function undoDeletions(deletions: Deletion[]) {
    try {
      await journal.getState().undoDeletions(deletions);
    } catch {
      offerUndo(deletions, t('journal.delete.undoFailed'));
    }
  }

  return async function deleteWithUndo(entryId: string): Promise<boolean> {
    try {
      const deletion = await journal.getState().deleteEntry(entryId);
      const { message } = snackbar.getState();
      const deletions = [...((message && deletionsByMessage.get(message)) ?? []), deletion];
      offerUndo(deletions, t('journal.delete.done', { count: deletions.length }));
      return true;
    } catch (error) {
      snackbar.getState().showStorageError(error);
      return false;
    }
  };
}
