import { useNavigation } from 'expo-router';
import { useState } from 'react';

import type { FamilyId } from '@/content/families';
import { t } from '@/i18n';
import { yieldToUi } from '@/services/timeSlices';
import type { ProgressListener } from '@/services/storage/mergeIntoShards';
import type { StorageErrorCode } from '@/services/storage/StorageError';
import type { MergeResult } from '@/stores/journalTypes';

import type { TransferMode } from './useChosenFile';
import { useExclusiveTask } from './useExclusiveTask';
import { useSnackbarStore } from './useStores';

/** A confirmed import or restore. Running it again after a failure completes it. */
export type MergeJob = {
  mode: TransferMode;
  /** The number of entries that `run` writes. */
  entryCount: number;
  existingCount: number;
  skippedCount: number;
  run(onProgress: ProgressListener): Promise<MergeResult>;
};

export type MergeStatus = {
  job: MergeJob;
  isRunning: boolean;
  /** This and `earnedFamilyIds` include earlier attempts at `job`. */
  savedCount: number;
  earnedFamilyIds: FamilyId[];
  errorCode: StorageErrorCode | null;
};

export function describeMergeOutcome({ job, savedCount, errorCode }: MergeStatus): string {
  if (errorCode) {
    const progress = t('transfer.result.savedSoFar', { savedCount, count: job.entryCount });
    return `${progress} ${t(`transfer.result.errors.${errorCode}`)}`;
  }
  if (savedCount === 0) return t('transfer.result.upToDate');
  return t(`transfer.${job.mode}.saved`, { count: savedCount });
}

export function useMergeJob() {
  const navigation = useNavigation();
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const runExclusively = useExclusiveTask();
  const [status, setStatus] = useState<MergeStatus | null>(null);

  async function runJob(job: MergeJob) {
    const running: MergeStatus = {
      job,
      isRunning: true,
      savedCount: 0,
      earnedFamilyIds: status?.earnedFamilyIds ?? [],
      errorCode: null,
    };
    setStatus(running);
    await yieldToUi();
    const result = await job.run((savedCount) => setStatus({ ...running, savedCount }));

    const storedCount = result.addedCount + result.updatedCount + result.unchangedCount;
    const finished: MergeStatus = {
      job,
      isRunning: false,
      savedCount: Math.max(storedCount, status?.savedCount ?? 0),
      earnedFamilyIds: [...running.earnedFamilyIds, ...result.earnedFamilyIds],
      errorCode: result.errorCode,
    };
    setStatus(finished);
    // The job continues after Back, so its outcome must reach the user on another screen.
    if (!navigation.isFocused()) showMessage({ text: describeMergeOutcome(finished) });
  }

  return { status, startJob: (job: MergeJob) => runExclusively(() => runJob(job)) };
}
