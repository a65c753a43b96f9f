import type { KeyValueStorage } from '@/services/types';

import { StorageError } from './StorageError';

/** Android accepts a value above about 2 MB but can never read it back. */
const MAX_VALUE_BYTES = 1_500_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

export type StoredValues = {
  textByKey: Map<string, string>;
  /** Keys that exist but whose read failed. */
  unreadableKeys: string[];
};

function exceedsValueLimit(text: string): boolean {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return false;
  return new TextEncoder().encode(text).length > MAX_VALUE_BYTES;
}

async function wrapFailure<Result>(
  code: 'read_failed' | 'write_failed',
  description: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw new StorageError(code, `${description} failed`, { cause });
  }
}

/** Wraps `storage` so that every failure is a `StorageError`. */
export function createStorageDriver(storage: KeyValueStorage) {
  function listKeys(): Promise<readonly string[]> {
    return wrapFailure('read_failed', 'getAllKeys', () => storage.getAllKeys());
  }

  /** Missing keys are absent from the result. */
  async function readValues(keys: readonly string[]): Promise<Map<string, string>> {
    const textByKey = new Map<string, string>();
    if (keys.length === 0) return textByKey;
    const pairs = await wrapFailure('read_failed', `multiGet of ${keys.length} keys`, () =>
      storage.multiGet(keys),
    );
    for (const [key, text] of pairs) {
      if (typeof text === 'string') textByKey.set(key, text);
    }
    return textByKey;
  }

  /**
   * One unreadable key fails a whole `multiGet`, so a failure is retried key by key. Rejects only
   * if no key can be read.
   */
  async function readAvailableValues(keys: readonly string[]): Promise<StoredValues> {
    try {
      return { textByKey: await readValues(keys), unreadableKeys: [] };
    } catch (error) {
      const values: StoredValues = { textByKey: new Map(), unreadableKeys: [] };
      for (const key of keys) {
        try {
          const text = await storage.getItem(key);
          if (text !== null) values.textByKey.set(key, text);
        } catch {
          values.unreadableKeys.push(key);
        }
      }
      if (values.textByKey.size === 0) throw error;
      return values;
    }
  }

  async function writeValue(key: string, text: string): Promise<void> {
    if (exceedsValueLimit(text)) {
      throw new StorageError('write_failed', `Value of "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
    }
    await wrapFailure('write_failed', `setItem("${key}")`, () => storage.setItem(key, text));
  }

  function removeValue(key: string): Promise<void> {
    return wrapFailure('write_failed', `removeItem("${key}")`, () => storage.removeItem(key));
  }

  return { listKeys, readValues, readAvailableValues, writeValue, removeValue };
}
