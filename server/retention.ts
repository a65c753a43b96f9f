import { millisecondsInHour } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

import { RETENTION } from '@/data/analytics/retention';

import type { Stores } from './stores';
import { toUtcDate } from './utcDates';

export async function purgeExpiredRows(
  { eventStore, quotaStore }: Stores,
  now: Date,
): Promise<void> {
  await eventStore.deleteNotesBefore(subDays(now, RETENTION.noteDays));
  await eventStore.deleteEventsBefore(subMonths(now, RETENTION.eventMonths));
  await quotaStore.deleteUsageBefore(toUtcDate(subDays(now, RETENTION.guideQuotaDays)));
}

/** Purges immediately and then hourly, also after a failure. Returns the cancel function. */
export function schedulePurge(stores: Stores, onError: (error: unknown) => void): () => void {
  const runPurge = () => void purgeExpiredRows(stores, new Date()).catch(onError);
  runPurge();
  const timer = setInterval(runPurge, millisecondsInHour);
  return () => clearInterval(timer);
}
