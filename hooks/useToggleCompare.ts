import type { StyleId } from '@/content/styleIds';
import { t } from '@/i18n';
import { playHaptic } from '@/services/device/haptics';

import { useStores } from './useStores';

/** Returns a function that adds a style to the compare tray or removes it, and explains a refusal. */
export function useToggleCompare(): (styleId: StyleId) => void {
  const { compare, snackbar } = useStores();
  return (styleId) => {
    if (compare.getState().toggleStyle(styleId)) playHaptic('selection');
    else snackbar.getState().showMessage({ text: t('compare.tray.full') });
  };
}
