import type { KeyValueStorage } from '@/services/types';

export type MemoryStorage = KeyValueStorage & {
  /** Returns a copy of the contents, in the form that `createMemoryStorage` takes. */
  getSnapshot(): Record<string, string>;
};

export function createMemoryStorage(initial: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(initial));
  return {
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getSnapshot: () => Object.fromEntries(values),
  };
}
