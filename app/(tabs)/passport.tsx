import { DeferredScreen } from '@/components/shell/DeferredScreen';
import { t } from '@/i18n';

export default function PassportRoute() {
  return (
    <DeferredScreen
      title={t('common.tabs.passport')}
      kind="tab"
      render={({ PassportScreen }) => <PassportScreen />}
    />
  );
}
