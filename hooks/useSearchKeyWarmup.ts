import { useEffect } from 'react';

import { getSearchKeys } from '@/data/journal/search';
import { mapInTimeSlices } from '@/services/timeSlices';

import { useStores } from './useStores';

/** Lets the list paint before the background work starts. */
const WARMUP_DELAY_MS = 500;

/** Folds the journal's text after a load or import, so that the first search does not have to. */
export function useSearchKeyWarmup(): void {
  const { journal } = useStores();

  useEffect(
    () =>
      journal.subscribe(({ entries }, previousState) => {
        const isBulkChange = entries.length > previousState.entries.length + 1;
        if (isBulkChange)
          setTimeout(() => mapInTimeSlices(entries, getSearchKeys), WARMUP_DELAY_MS);
      }),
    [journal],
  );
}
