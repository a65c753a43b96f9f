import { parseEnvelope, serializeEnvelope } from './envelope';
import { createKey, type StorageScope } from './keys';
import { createTaskQueue } from './taskQueue';

export type RecordOptions<Value> = {
  /** Unique within `scope`. */
  name: string;
  scope: StorageScope;
  /** Returns null when the stored `data` is not a valid value. */
  parse(data: unknown): Value | null;
};

/** One JSON value under one key. Calls run in order and reject with a `StorageError`. */
export type StoredRecord<Value> = {
  /** Resolves to null when the record is missing or damaged. */
  read(): Promise<Value | null>;
  /** Re-reads the record, then stores and resolves to the result of `getNextValue`. */
  update(getNextValue: (current: Value | null) => Value): Promise<Value>;
  remove(): Promise<void>;
};

export type ValueAccess = {
  /** Resolves to the result of `parse`, whose `text` is null for a missing key. */
  readValue<Result>(key: string, parse: (text: string | null) => Result): Promise<Result>;
  /**
   * Queues a read-modify-write of `key` and resolves to the `result` of `transform`. A null `text`
   * removes the key and an unchanged one writes nothing. Nothing is written if the read fails.
   */
  updateValue<Result>(
    key: string,
    transform: (text: string | null) => { text: string | null; result: Result },
  ): Promise<Result>;
  /** Queues the removal of `key`, unless it holds a newer format version. */
  removeValue(key: string): Promise<void>;
};

export function createStoredRecord<Value>(
  { readValue, updateValue, removeValue }: ValueAccess,
  { name, scope, parse }: RecordOptions<Value>,
): StoredRecord<Value> {
  const key = createKey(scope, name);
  const enqueue = createTaskQueue();

  function parseRecord(text: string | null) {
    const envelope = parseEnvelope(text);
    if (envelope.data === undefined) return { envelope, value: null };
    const value = parse(envelope.data);
    if (value === null) envelope.damaged.push(envelope.data);
    return { envelope, value };
  }

  return {
    read: () => enqueue(() => readValue(key, (text) => parseRecord(text).value)),
    update: (getNextValue) =>
      enqueue(() =>
        updateValue(key, (text) => {
          const { envelope, value } = parseRecord(text);
          const data = getNextValue(value);
          return { text: serializeEnvelope({ ...envelope, data }), result: data };
        }),
      ),
    remove: () => enqueue(() => removeValue(key)),
  };
}
