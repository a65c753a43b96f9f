import { DeferredScreen } from '@/components/shell/DeferredScreen';
import { t } from '@/i18n';

export default function AboutRoute() {
  return (
    <DeferredScreen
      title={t('settings.about.title')}
      kind="pushed"
      render={({ AboutScreen }) => <AboutScreen />}
    />
  );
}
