import { Notice } from '@/components/ui/Notice';
import { useJournalStore, useSnackbarStore, useToday } from '@/hooks/useStores';
import { t } from '@/i18n';
import { shareTextFile } from '@/services/files/shareTextFile';

/** Renders nothing unless the last load set damaged data aside. */
export function DamagedDataNotice({ isDismissible = false }) {
  const today = useToday();
  const { damagedCount, isDamageAcknowledged, acknowledgeDamage, exportDamagedData } =
    useJournalStore((state) => state);
  const { showMessage, showStorageError } = useSnackbarStore((state) => state);
  if (damagedCount === 0 || (isDismissible && isDamageAcknowledged)) return null;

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
      onDismiss={isDismissible ? () => acknowledgeDamage().catch(showStorageError) : undefined}
    />
  );
}
