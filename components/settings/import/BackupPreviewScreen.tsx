import { useMemo } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { MergeJob } from '@/hooks/useMergeJob';
import { useBookmarksStore, useJournalStore, useSettingsStore, useStores } from '@/hooks/useStores';
import { t } from '@/i18n';
import type { ParsedBackup } from '@/services/backup/parseBackup';
import { restoreBackup } from '@/stores/backup';
import { previewRestore } from '@/stores/restorePreview';

import { IconList } from '../IconList';
import { PreviewSummary } from './PreviewSummary';
import { SampleEntries } from './SampleEntries';
import { NothingNewButtons } from './TransferButtons';

type BackupPreviewScreenProps = {
  fileName: string;
  backup: ParsedBackup;
  onConfirm(job: MergeJob): void;
};

export function BackupPreviewScreen({ fileName, backup, onConfirm }: BackupPreviewScreenProps) {
  const stores = useStores();
  const entries = useJournalStore((state) => state.entries);
  const passport = useJournalStore((state) => state.passport);
  const bookmarks = useBookmarksStore((state) => state.bookmarks);
  const tempUnit = useSettingsStore((state) => state.tempUnit);
  const { changedEntries, updatedCount, newBookmarks, newTempUnit, hasEarlierStampDates } = useMemo(
    () => previewRestore(backup, { entries, passport, bookmarks, tempUnit }),
    [backup, entries, passport, bookmarks, tempUnit],
  );

  const otherChanges: string[] = [];
  if (newBookmarks.length > 0) {
    otherChanges.push(t('transfer.restore.bookmarks', { count: newBookmarks.length }));
  }
  if (hasEarlierStampDates) otherChanges.push(t('transfer.restore.stampDates'));
  if (newTempUnit) otherChanges.push(t('transfer.restore.tempUnit', { unit: newTempUnit }));
  const hasChanges = changedEntries.length > 0 || otherChanges.length > 0;

  const job: MergeJob = {
    mode: 'restore',
    entryCount: changedEntries.length,
    existingCount: backup.entries.length - changedEntries.length,
    skippedCount: backup.skippedCount,
    run: (onProgress) => restoreBackup(stores, { ...backup, entries: changedEntries }, onProgress),
  };
  const footer = hasChanges ? (
    <Button
      label={t('transfer.restore.confirm')}
      testID="import-confirm"
      onPress={() => onConfirm(job)}
    />
  ) : (
    <NothingNewButtons mode="restore" />
  );

  return (
    <Screen title={t('transfer.restore.title')} kind="pushed" footer={footer}>
      <ScrollContent tabIndex={0}>
        <PreviewSummary
          mode="restore"
          fileName={fileName}
          newCount={changedEntries.length - updatedCount}
          updatedCount={updatedCount}
          existingCount={job.existingCount}
          skippedCount={job.skippedCount}
        />
        {job.skippedCount > 0 && (
          <Notice isError message={t('transfer.restore.damaged', { count: job.skippedCount })} />
        )}
        <Notice
          message={t(hasChanges ? 'transfer.restore.mergeRule' : 'transfer.restore.noChanges')}
        />
        {otherChanges.length > 0 && (
          <IconList
            title={t('transfer.restore.extras')}
            icon="checkmark-circle"
            items={otherChanges}
          />
        )}
        <SampleEntries entries={changedEntries} />
      </ScrollContent>
    </Screen>
  );
}
