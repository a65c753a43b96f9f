import { DeferredScreen } from '@/components/shell/DeferredScreen';
import { t } from '@/i18n';

export default function DiscoverRoute() {
  return (
    <DeferredScreen
      title={t('common.tabs.discover')}
      kind="tab"
      render={({ DiscoverScreen }) => <DiscoverScreen />}
    />
  );
}
