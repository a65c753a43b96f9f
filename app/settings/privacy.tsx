import { DeferredScreen } from '@/components/shell/DeferredScreen';
import { t } from '@/i18n';

export default function PrivacyRoute() {
  return (
    <DeferredScreen
      title={t('settings.privacy.title')}
      kind="pushed"
      render={({ PrivacyScreen }) => <PrivacyScreen />}
    />
  );
}
