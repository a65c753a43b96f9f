import type { TastingEntry } from '@/data/journal/types';
import { groupItems } from '@/data/lists';
import { yieldToUi } from '@/services/timeSlices';
import type { Clock } from '@/services/types';

import type { StorageGateway } from './gateway';
import { getShardKey, updateShard } from './shards';
import { getStorageErrorCode, type StorageErrorCode } from './StorageError';

/** Web storage resolves in microtasks, which would block rendering without a periodic yield. */
const TIME_SLICE_MS = 24;

export type ProgressListener = (doneCount: number, totalCount: number) => void;

export type MergeCounts = { addedCount: number; updatedCount: number; unchangedCount: number };

type EntryOutcome = { entry: TastingEntry; counter: keyof MergeCounts };

type ShardMergeResult = MergeCounts & {
  /** The stored version of every entry that was processed. */
  storedEntries: TastingEntry[];
  errorCode: StorageErrorCode | null;
};

function mergeEntry(entriesById: Map<string, TastingEntry>, incoming: TastingEntry): EntryOutcome {
  const stored = entriesById.get(incoming.id);
  if (stored && stored.updatedAt >= incoming.updatedAt) {
    return { entry: stored, counter: 'unchangedCount' };
  }
  const entry = stored ? { ...stored, ...incoming } : incoming;
  entriesById.set(entry.id, entry);
  return { entry, counter: stored ? 'updatedCount' : 'addedCount' };
}

/**
 * Merges `entries` by id, the newer `updatedAt` winning, with one write per changed shard. Stops at
 * the first failed write and resolves with what was stored up to then.
 */
export async function mergeIntoShards(
  { gateway, clock }: { gateway: StorageGateway; clock: Clock },
  entries: readonly TastingEntry[],
  onProgress?: ProgressListener,
): Promise<ShardMergeResult> {
  const counts: MergeCounts = { addedCount: 0, updatedCount: 0, unchangedCount: 0 };
  const storedEntries: TastingEntry[] = [];
  let errorCode: StorageErrorCode | null = null;
  let sliceStartTime = clock.now().getTime();

  for (const [key, group] of groupItems(entries, (entry) => getShardKey(entry.id))) {
    try {
      const outcomes = await updateShard(gateway, key, (entriesById) =>
        group.map((entry) => mergeEntry(entriesById, entry)),
      );
      for (const { entry, counter } of outcomes) {
        storedEntries.push(entry);
        counts[counter] += 1;
      }
    } catch (error) {
      errorCode = getStorageErrorCode(error, 'write_failed');
      // One unreadable shard must not prevent the writes to the other shards.
      if (errorCode !== 'read_failed') break;
    }
    if (clock.now().getTime() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress?.(storedEntries.length, entries.length);
      await yieldToUi();
      sliceStartTime = clock.now().getTime();
    }
  }
  onProgress?.(storedEntries.length, entries.length);
  return { ...counts, storedEntries, errorCode };
}
