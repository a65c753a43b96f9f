import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

type Faults = {
  /** Every read rejects. */
  failReads?: boolean;
  /** A read that includes one of these keys rejects. */
  unreadableKeys?: readonly string[];
  /** `setItem` rejects and `removeItem` still works. */
  isFull?: boolean;
  /** After this many more writes and removals, all of them reject, as if the process had stopped. */
  remainingWriteCount?: number;
  /** `setItem` rejects if the keys and values would exceed this size in total. */
  maxTotalSize?: number;
  /** A larger value is written but cannot be read back, as on Android. */
  maxReadableSize?: number;
  /** The unit of both sizes. Defaults to UTF-16 code units, as in a browser. */
  measureSize?: (text: string) => number;
};

export type FaultyStorage = MemoryStorage & {
  /** The active faults. Assign to it at any time. */
  faults: Faults;
  /** Every successful write in order. `value` is null for a removal. */
  writes: { key: string; value: string | null }[];
  /** Blocks every read until the returned function is called. */
  pauseReads(): () => void;
};

/** Wraps `memory`, which two instances may share to act as two processes or browser tabs. */
export function createFaultyStorage(
  faults: Faults = {},
  memory: MemoryStorage = createMemoryStorage(),
): FaultyStorage {
  let readsResumed: Promise<void> = Promise.resolve();

  function measureSize(text: string): number {
    return storage.faults.measureSize?.(text) ?? text.length;
  }

  async function readPairs(keys: readonly string[]) {
    await readsResumed;
    const { failReads, unreadableKeys, maxReadableSize = Infinity } = storage.faults;
    if (failReads) throw new Error('Simulated read failure');
    const pairs = await memory.multiGet(keys);
    for (const [key, value] of pairs) {
      if (unreadableKeys?.includes(key)) throw new Error(`Simulated read failure of "${key}"`);
      if (measureSize(value ?? '') > maxReadableSize) {
        throw new Error(`Value of "${key}" exceeds maxReadableSize ${maxReadableSize}`);
      }
    }
    return pairs;
  }

  function exceedsTotalSize(key: string, value: string): boolean {
    const { maxTotalSize } = storage.faults;
    if (maxTotalSize === undefined) return false;
    const texts = Object.entries({ ...memory.getSnapshot(), [key]: value }).flat();
    return texts.reduce((total, text) => total + measureSize(text), 0) > maxTotalSize;
  }

  function recordWrite(key: string, value: string | null): void {
    if (storage.faults.remainingWriteCount !== undefined) {
      if (storage.faults.remainingWriteCount === 0) throw new Error('Simulated process stop');
      storage.faults.remainingWriteCount -= 1;
    }
    storage.writes.push({ key, value });
  }

  const storage: FaultyStorage = {
    faults: { ...faults },
    writes: [],
    getSnapshot: memory.getSnapshot,
    multiGet: readPairs,
    getItem: async (key) => (await readPairs([key]))[0]?.[1] ?? null,
    async getAllKeys() {
      await readPairs([]);
      return memory.getAllKeys();
    },
    async setItem(key, value) {
      if (storage.faults.isFull || exceedsTotalSize(key, value)) {
        throw new Error('Simulated full storage');
      }
      recordWrite(key, value);
      await memory.setItem(key, value);
    },
    async removeItem(key) {
      recordWrite(key, null);
      await memory.removeItem(key);
    },
    pauseReads() {
      let resumeReads = () => {};
      readsResumed = new Promise((resolve) => {
        resumeReads = resolve;
      });
      return resumeReads;
    },
  };
  return storage;
}
