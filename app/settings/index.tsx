import { DeferredScreen } from '@/components/shell/DeferredScreen';
import { t } from '@/i18n';

export default function SettingsRoute() {
  return (
    <DeferredScreen
      title={t('settings.title')}
      kind="pushed"
      render={({ SettingsScreen }) => <SettingsScreen />}
    />
  );
}
