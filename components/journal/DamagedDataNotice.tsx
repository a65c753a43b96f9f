import { Notice } from '@/components/ui/Notice';
import { useJournalStore, useSnackbarStore, useToday } from '@/hooks/useStores';
import { t } from '@/i18n';
import { shareTextFile } from '@/services/files/shareTextFile';

/** Renders nothing unless the last load set damaged data aside. */
export function DamagedDataNotice() {
  const today = useToday();
  const damagedCount = useJournalStore((state) => state.damagedCount);
  const exportDamagedData = useJournalStore((state) => state.exportDamagedData);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  if (damagedCount === 0) return null;

  async function shareDamagedData() {
    try {
      await shareTextFile({
        baseName: `hopstamp-damaged-${today}`,
        extension: 'json',
        text: await exportDamagedData(),
      });
    } catch {
      showMessage({ text: t('journal.damaged.exportFailed') });
    }
  }

  return (
    <Notice
      isError
      message={t('journal.damaged.message')}
      action={{ label: t('journal.damaged.action'), onPress: shareDamagedData }}
    />
  );
}
