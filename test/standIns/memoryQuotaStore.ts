import type { QuotaKey, QuotaStore, QuotaUsage } from '@/server/quota/types';

export function createMemoryQuotaStore(): QuotaStore {
  let charges: QuotaKey[] = [];

  function computeUsage(key: QuotaKey): QuotaUsage {
    const installCharges = charges.filter(({ installId }) => installId === key.installId);
    return {
      usedCount: installCharges.filter(({ quotaDate }) => quotaDate === key.quotaDate).length,
      isCharged: installCharges.some(({ fingerprint }) => fingerprint === key.fingerprint),
    };
  }

  return {
    getUsage: async (key) => computeUsage(key),
    async chargeRequest(key, limit) {
      const { usedCount, isCharged } = computeUsage(key);
      if (isCharged) return usedCount;
      if (usedCount >= limit) return null;
      charges.push(key);
      return usedCount + 1;
    },
    async deleteUsageBefore(cutoff) {
      charges = charges.filter(({ quotaDate }) => quotaDate >= cutoff);
    },
  };
}
