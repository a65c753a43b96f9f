import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useJournalStore } from '@/hooks/useStores';
import { t } from '@/i18n';

/** The body of any screen that needs the journal, while it is loading or has failed to load. */
export function JournalLoadState() {
  const { status, errorCode, load } = useJournalStore((state) => state);
  return (
    <ScrollContent>
      {status === 'failed' ? (
        <EmptyState
          title={t('journal.loadFailed.title')}
          message={t(
            errorCode === 'newer_version'
              ? 'common.storageErrors.newer_version'
              : 'journal.loadFailed.message',
          )}
          buttons={[{ label: t('common.retry'), onPress: load }]}
        />
      ) : (
        <LoadingState />
      )}
    </ScrollContent>
  );
}
