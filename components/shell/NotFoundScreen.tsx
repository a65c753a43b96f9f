import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { openTab } from '@/hooks/navigation';
import { t } from '@/i18n';

export function NotFoundScreen() {
  return (
    <Screen title={t('common.notFound.banner')} kind="pushed">
      <ScrollContent>
        <EmptyState
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
          buttons={[{ label: t('common.notFound.action'), onPress: () => openTab('/') }]}
        />
      </ScrollContent>
    </Screen>
  );
}
