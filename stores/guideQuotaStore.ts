import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDate } from '@/data/dates';
import { createQuota, parseQuota, type GuideQuota } from '@/data/guide/quota';
import type { StorageGateway } from '@/services/storage/gateway';

type GuideQuotaState = {
  quota: GuideQuota | null;
  load(): Promise<void>;
  setRemainingCount(date: LocalDate, remainingCount: number): void;
};

export type GuideQuotaStore = StoreApi<GuideQuotaState>;

/** A cache of the server's count. Storage errors are ignored, since the next reply corrects it. */
export function createGuideQuotaStore(gateway: StorageGateway): GuideQuotaStore {
  const record = gateway.createRecord({ name: 'guide-quota', scope: 'app', parse: parseQuota });

  return createStore<GuideQuotaState>((set) => ({
    quota: null,
    async load() {
      const storedQuota = await record.read().catch(() => null);
      set(({ quota }) => ({ quota: quota ?? storedQuota }));
    },
    setRemainingCount(date, remainingCount) {
      const quota = createQuota(date, remainingCount);
      set({ quota });
      record.update(() => quota).catch(() => undefined);
    },
  }));
}
