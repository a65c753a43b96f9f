import type { EventProps, TrackEvent } from '@/data/analytics/eventCatalog';
import type { KeyValueStorage } from '@/services/types';

import { createStorageDriver, type StoredValues } from './driver';
import { assertSupportedVersion, serializeEnvelope } from './envelope';
import { isJournalKey, JOURNAL_MARKER_KEYS } from './keys';
import {
  createStoredRecord,
  type RecordOptions,
  type StoredRecord,
  type ValueAccess,
} from './record';
import { StorageError } from './StorageError';
import { createTaskQueue } from './taskQueue';

const MARKER_TEXT = serializeEnvelope({ data: true, damaged: [] });

type FaultKind = EventProps<'storage_fault'>['kind'];

export type StorageGateway = ValueAccess & {
  createRecord<Value>(options: RecordOptions<Value>): StoredRecord<Value>;
  /** Reads every key that starts with `prefix` and resolves to the result of `parse`. */
  readByPrefix<Result>(prefix: string, parse: (values: StoredValues) => Result): Promise<Result>;
  /** Atomically drops every journal-scoped key. `onCleared` runs before any later write. */
  clearJournalScope(onCleared: () => void): Promise<void>;
  reportFault(kind: FaultKind): void;
};

function includesMarker(keys: readonly string[]): boolean {
  return JOURNAL_MARKER_KEYS.some((markerKey) => keys.includes(markerKey));
}

export function createStorageGateway(storage: KeyValueStorage, track: TrackEvent): StorageGateway {
  const driver = createStorageDriver(storage);
  const enqueueWrite = createTaskQueue();
  let lastFaultKind: FaultKind | null = null;

  /** A run of equal faults, such as a draft write per keystroke on a full device, is one event. */
  function reportFault(kind: FaultKind): void {
    if (kind !== lastFaultKind) track('storage_fault', { kind });
    lastFaultKind = kind;
  }

  function reportAndRethrow(error: unknown): never {
    if (error instanceof StorageError && error.code !== 'entry_limit') reportFault(error.code);
    throw error;
  }

  /** Reads `key` and, for a journal-scoped key, the markers that determine its validity. */
  async function readWithMarkers(key: string) {
    const markerKeys = isJournalKey(key) ? JOURNAL_MARKER_KEYS : [];
    const textByKey = await driver.readValues([key, ...markerKeys]);
    // The markers carry the version of the journal as a whole.
    for (const markerKey of markerKeys) assertSupportedVersion(textByKey.get(markerKey) ?? null);
    const isCleared = isJournalKey(key) && !includesMarker([...textByKey.keys()]);
    return {
      text: isCleared ? null : (textByKey.get(key) ?? null),
      isCleared,
      missingMarkerKeys: markerKeys.filter((markerKey) => !textByKey.has(markerKey)),
    };
  }

  /** Removes the keys of a cleared journal. Does nothing while a marker exists. */
  async function removeOrphanedKeys(): Promise<void> {
    const keys = await driver.listKeys();
    if (includesMarker(keys)) return;
    for (const key of keys.filter(isJournalKey)) await driver.removeValue(key);
  }

  const access: ValueAccess = {
    readValue: (key, parse) =>
      readWithMarkers(key)
        .then(({ text }) => parse(text))
        .catch(reportAndRethrow),

    removeValue: (key) =>
      access.updateValue(key, (text) => {
        assertSupportedVersion(text);
        return { text: null, result: undefined };
      }),

    updateValue: (key, transform) =>
      enqueueWrite(async () => {
        const stored = await readWithMarkers(key);
        const { text, result } = transform(stored.text);
        if (text === stored.text) return result;

        if (stored.isCleared) {
          // A new marker would make the orphaned keys of an interrupted clear valid again.
          await removeOrphanedKeys();
          for (const markerKey of JOURNAL_MARKER_KEYS) {
            await driver.writeValue(markerKey, MARKER_TEXT);
          }
        } else {
          // One marker is enough, so a failed repair must not block a delete on a full device.
          for (const markerKey of stored.missingMarkerKeys) {
            await driver.writeValue(markerKey, MARKER_TEXT).catch(() => undefined);
          }
        }
        await (text === null ? driver.removeValue(key) : driver.writeValue(key, text));
        lastFaultKind = null;
        return result;
      }).catch(reportAndRethrow),
  };

  async function readValuesByPrefix(prefix: string): Promise<StoredValues> {
    const allKeys = await driver.listKeys();
    const keys = allKeys.filter((key) => key.startsWith(prefix));
    if (!isJournalKey(prefix)) return driver.readAvailableValues(keys);

    if (!includesMarker(allKeys)) {
      if (keys.length > 0) await enqueueWrite(removeOrphanedKeys).catch(() => undefined);
      return { textByKey: new Map(), unreadableKeys: [] };
    }
    const markers = await driver.readValues(JOURNAL_MARKER_KEYS);
    for (const markerText of markers.values()) assertSupportedVersion(markerText);
    return driver.readAvailableValues(keys);
  }

  return {
    ...access,
    reportFault,
    createRecord: (options) => createStoredRecord(access, options),
    readByPrefix: (prefix, parse) => readValuesByPrefix(prefix).then(parse).catch(reportAndRethrow),
    clearJournalScope: (onCleared) =>
      enqueueWrite(async () => {
        for (const markerKey of JOURNAL_MARKER_KEYS) await driver.removeValue(markerKey);
        onCleared();
        // The clear is committed. The next load or write removes whatever this leaves.
        await removeOrphanedKeys().catch(() => undefined);
      }).catch(reportAndRethrow),
  };
}
