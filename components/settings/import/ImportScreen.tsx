import { useEffect } from 'react';

import { JournalLoadState } from '@/components/journal/JournalLoadState';
import { Screen } from '@/components/ui/Screen';
import { clearChosenFile, useChosenFile } from '@/hooks/useChosenFile';
import { useMergeJob } from '@/hooks/useMergeJob';
import { useJournalStore } from '@/hooks/useStores';
import { t } from '@/i18n';

import { BackupPreviewScreen } from './BackupPreviewScreen';
import { NoFileScreen, ReadingScreen, UnreadableFileScreen } from './FileStateScreens';
import { MergeProgressScreen } from './MergeProgressScreen';
import { MergeResultScreen } from './MergeResultScreen';
import { TablePreviewScreen } from './TablePreviewScreen';

/** Shows the current step of an import or a restore. */
export function ImportScreen() {
  const chosenFile = useChosenFile();
  const isJournalLoaded = useJournalStore((state) => state.status === 'loaded');
  const { status, startJob } = useMergeJob();
  // Frees the parsed file when the screen closes.
  useEffect(() => clearChosenFile, []);

  if (status?.isRunning) return <MergeProgressScreen status={status} />;
  if (status) return <MergeResultScreen status={status} onRetry={() => startJob(status.job)} />;
  if (!chosenFile) return <NoFileScreen />;

  const { name, requestedMode, contents } = chosenFile;
  if (contents.kind === 'reading') return <ReadingScreen mode={requestedMode} fileName={name} />;
  if (contents.kind === 'unreadable') {
    return <UnreadableFileScreen mode={requestedMode} fileName={name} message={contents.message} />;
  }
  if (!isJournalLoaded) {
    return (
      <Screen title={t(`transfer.${requestedMode}.title`)} kind="pushed">
        <JournalLoadState />
      </Screen>
    );
  }
  return contents.kind === 'backup' ? (
    <BackupPreviewScreen fileName={name} backup={contents.backup} onConfirm={startJob} />
  ) : (
    <TablePreviewScreen fileName={name} table={contents.table} onConfirm={startJob} />
  );
}
