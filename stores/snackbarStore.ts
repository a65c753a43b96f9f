import { createStore } from 'zustand';

import { describeStorageError } from '@/i18n/storageErrors';

const SNACKBAR_DURATION_MS = 5000;

export type SnackbarMessage = { text: string; action?: { label: string; onPress(): void } };

type SnackbarState = {
  message: SnackbarMessage | null;
  showMessage(message: SnackbarMessage): void;
  showStorageError(error: unknown): void;
  dismissMessage(): void;
};

export type SnackbarStore = ReturnType<typeof createSnackbarStore>;

export function createSnackbarStore() {
  let dismissTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<SnackbarState>((set, get) => ({
    message: null,
    showMessage(message) {
      clearTimeout(dismissTimer);
      dismissTimer = setTimeout(get().dismissMessage, SNACKBAR_DURATION_MS);
      set({ message });
    },
    showStorageError: (error) => get().showMessage({ text: describeStorageError(error) }),
    dismissMessage() {
      clearTimeout(dismissTimer);
      set({ message: null });
    },
  }));
}
