import type { Settings } from '@/data/settings';

import { useSettingsStore, useSnackbarStore } from './useStores';

/** Returns a function that applies a settings patch and shows a failed write in the snackbar. */
export function useChangeSettings(): (patch: Partial<Settings>) => void {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const showStorageError = useSnackbarStore((state) => state.showStorageError);
  return (patch) => void updateSettings(patch).catch(showStorageError);
}
