import type { LocalDate } from '@/data/dates';

/** Identifies one Guide request. A retry has the same `fingerprint`. */
export type QuotaKey = { installId: string; quotaDate: LocalDate; fingerprint: string };

export type QuotaUsage = {
  /** Requests charged on `quotaDate`. */
  usedCount: number;
  /** Whether `fingerprint` was charged on any date, since a retry may follow midnight. */
  isCharged: boolean;
};

export type QuotaStore = {
  getUsage(key: QuotaKey): Promise<QuotaUsage>;
  /**
   * Atomically charges `key`, at most once. Resolves to the date's used count, or to null if
   * `limit` other requests have already been charged.
   */
  chargeRequest(key: QuotaKey, limit: number): Promise<number | null>;
  deleteUsageBefore(cutoff: LocalDate): Promise<void>;
};
