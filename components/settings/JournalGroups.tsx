import { toLocalDate } from '@/data/dates';
import { useChooseFile } from '@/hooks/useChosenFile';
import { useJournalExport } from '@/hooks/useJournalExport';
import { useSettingsStore, useSnackbarStore, useToday } from '@/hooks/useStores';
import { t } from '@/i18n';
import { formatRelativeDate } from '@/i18n/format';

import { ActionRow } from './GroupRows';
import { RowGroup } from './RowGroup';

export function JournalGroups() {
  const today = useToday();
  const lastBackupAt = useSettingsStore((state) => state.lastBackupAt);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const chooseFile = useChooseFile();
  const { pendingFormat, exportJournal } = useJournalExport(({ message }) =>
    showMessage({ text: message }),
  );
  const lastBackupText = lastBackupAt
    ? t('settings.journal.lastBackup', {
        date: formatRelativeDate(toLocalDate(new Date(lastBackupAt)), today),
      })
    : t('settings.journal.noBackup');

  return (
    <>
      <RowGroup
        title={t('settings.journal.title')}
        footnote={t('settings.journal.uninstallWarning')}
      >
        <ActionRow
          icon={{ name: 'archive', tint: 'ipa' }}
          title={t('settings.journal.backUp')}
          detail={lastBackupText}
          isBusy={pendingFormat === 'json'}
          testID="export-backup"
          onPress={() => exportJournal('json')}
        />
        <ActionRow
          icon={{ name: 'arrow-undo', tint: 'ipa' }}
          title={t('settings.journal.restore')}
          detail={t('settings.journal.restoreHint')}
          testID="restore-file"
          onPress={() => chooseFile('restore')}
        />
      </RowGroup>
      <RowGroup>
        <ActionRow
          icon={{ name: 'download', tint: 'lager' }}
          title={t('settings.journal.import')}
          detail={t('settings.journal.importHint')}
          testID="import-file"
          onPress={() => chooseFile('import')}
        />
        <ActionRow
          icon={{ name: 'share', tint: 'lager' }}
          title={t('settings.journal.exportCsv')}
          detail={t('settings.journal.exportCsvHint')}
          isBusy={pendingFormat === 'csv'}
          testID="export-csv"
          onPress={() => exportJournal('csv')}
        />
      </RowGroup>
    </>
  );
}
