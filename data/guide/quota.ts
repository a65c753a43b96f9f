import { isLocalDate, type LocalDate } from '@/data/dates';
import { isRecord } from '@/data/json';

import { GUIDE_LIMITS } from './contract';

export type GuideQuota = { date: LocalDate; used: number; limit: number };

export function parseQuota(data: unknown): GuideQuota | null {
  const isValid =
    isRecord(data) &&
    isLocalDate(data.date) &&
    Number.isInteger(data.used) &&
    Number.isInteger(data.limit);
  return isValid ? (data as GuideQuota) : null;
}

/** `remainingCount` is clamped to the range from 0 to the daily limit. */
export function createQuota(date: LocalDate, remainingCount: number): GuideQuota {
  const limit = GUIDE_LIMITS.requestsPerDay;
  return { date, used: limit - Math.min(Math.max(remainingCount, 0), limit), limit };
}

export function getRemainingCount(quota: GuideQuota | null, today: LocalDate): number {
  return quota?.date === today ? quota.limit - quota.used : GUIDE_LIMITS.requestsPerDay;
}
