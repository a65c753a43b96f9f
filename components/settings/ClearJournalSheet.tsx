import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useJournalExport, type ExportOutcome } from '@/hooks/useJournalExport';
import { useJournalStore, useSnackbarStore } from '@/hooks/useStores';
import { t } from '@/i18n';
import { getStorageErrorCode } from '@/services/storage/StorageError';

import { IconList } from './IconList';

/** Keeps the second tap of a double tap on the Settings row from confirming. */
const CONFIRM_DELAY_MS = 500;

function describeClearError(error: unknown): string {
  return getStorageErrorCode(error, 'write_failed') === 'newer_version'
    ? t('common.storageErrors.newer_version')
    : t('settings.clear.failed');
}

/** Stays open during a backup, since iOS cannot present the share sheet while a modal is closing. */
export function ClearJournalSheet({ onClose }: { onClose(): void }) {
  const { status, entries, damagedCount, clearJournal } = useJournalStore((state) => state);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const runExclusively = useExclusiveTask();
  const [notice, setNotice] = useState<ExportOutcome | null>(null);
  const { pendingFormat, exportJournal } = useJournalExport(setNotice);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), CONFIRM_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  async function confirmClear() {
    try {
      await clearJournal();
      onClose();
      showMessage({ text: t('settings.clear.cleared') });
    } catch (error) {
      setNotice({ message: describeClearError(error), isError: true });
    }
  }

  return (
    <Sheet title={t('settings.clear.title')} onClose={onClose}>
      <Text color="textMuted">{t('settings.clear.warning')}</Text>
      <IconList
        title={t('settings.clear.removed')}
        icon="close-circle"
        iconColor="danger"
        items={[
          status === 'loaded'
            ? t('settings.clear.tastings', { count: entries.length })
            : t('settings.clear.allTastings'),
          t('settings.clear.stamps'),
          t('settings.clear.guide'),
          ...(damagedCount > 0 ? [t('settings.clear.damagedData')] : []),
        ]}
      />
      <IconList
        title={t('settings.clear.kept')}
        icon="checkmark-circle"
        items={[t('settings.clear.bookmarksAndSettings'), t('settings.clear.guideQuota')]}
      />
      {notice && <Notice {...notice} />}
      <ButtonRow
        buttons={[
          {
            label: t('settings.clear.backUpFirst'),
            variant: 'secondary',
            onPress: () => exportJournal('json'),
          },
          {
            label: t('settings.clear.action'),
            variant: 'danger',
            disabled: !hasDelayElapsed || pendingFormat !== null,
            testID: 'clear-confirm',
            onPress: () => runExclusively(confirmClear),
          },
        ]}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
