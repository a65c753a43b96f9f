import type { ErrorBoundaryProps } from 'expo-router';

import { FatalErrorScreen } from '@/components/shell/FatalErrorScreen';
import { t } from '@/i18n';

export { RootStack as default } from '@/components/shell/RootStack';

/** Puts the tabs under a deep link, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <FatalErrorScreen
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      onRetry={retry}
    />
  );
}
