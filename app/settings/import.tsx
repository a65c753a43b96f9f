import { DeferredScreen } from '@/components/shell/DeferredScreen';
import { t } from '@/i18n';

export default function ImportRoute() {
  return (
    <DeferredScreen
      title={t('transfer.import.title')}
      kind="pushed"
      render={({ ImportScreen }) => <ImportScreen />}
    />
  );
}
