import { useEffect } from 'react';

import { getSearchKeys } from '@/data/journal/search';
import type { TastingEntry } from '@/data/journal/types';

import { useStores } from './useStores';

const BATCH_SIZE = 200;

/** Folds the journal's text in small batches, so that the first search keystroke does not have to. */
export function useSearchKeyWarmup(): void {
  const { journal } = useStores();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleBatch(entries: readonly TastingEntry[], startIndex: number) {
      clearTimeout(timer);
      if (startIndex >= entries.length) return;
      timer = setTimeout(() => {
        entries.slice(startIndex, startIndex + BATCH_SIZE).forEach(getSearchKeys);
        scheduleBatch(entries, startIndex + BATCH_SIZE);
      });
    }

    const unsubscribe = journal.subscribe(({ entries }, previousState) => {
      if (entries.length - previousState.entries.length > BATCH_SIZE) scheduleBatch(entries, 0);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [journal]);
}
