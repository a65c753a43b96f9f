import { isTastingEntry } from '@/data/journal/entrySchema';
import type { TastingEntry } from '@/data/journal/types';

import { parseEnvelope, recoverArrayItems, serializeEnvelope } from './envelope';
import type { StorageGateway } from './gateway';
import { createKey } from './keys';

/** Part of the storage format, like the hash: changing either needs a new format version. */
const SHARD_COUNT = 512;
const SHARD_KEY_PREFIX = createKey('journal', 'entries/');
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Hashes `entryId` with 32-bit FNV-1a, so that ids which are not UUIDs also spread evenly. */
export function getShardKey(entryId: string): string {
  return SHARD_KEY_PREFIX + getShardIndex(entryId);
}

function getShardIndex(entryId: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < entryId.length; index += 1) {
    hash = Math.imul(hash ^ entryId.charCodeAt(index), FNV_PRIME);
  }
  // The low bits of FNV ignore the high bits of the input, so fold the upper half in.
  return ((hash ^ (hash >>> 16)) >>> 0) % SHARD_COUNT;
}

export function isShardKey(key: string): boolean {
  return key.startsWith(SHARD_KEY_PREFIX);
}

/** Splits a shard into its usable entries and an envelope whose `damaged` holds all the rest. */
export function parseShard(key: string, text: string | null) {
  const envelope = parseEnvelope(text);
  const entriesById = new Map<string, TastingEntry>();
  const shardIndex = Number(key.slice(SHARD_KEY_PREFIX.length));

  // A misplaced or repeated id could not be edited or deleted, so it counts as damaged.
  function isUsableEntry(item: unknown): item is TastingEntry {
    return (
      isTastingEntry(item) && getShardIndex(item.id) === shardIndex && !entriesById.has(item.id)
    );
  }

  if (Array.isArray(envelope.data)) {
    for (const item of envelope.data) {
      if (isUsableEntry(item)) entriesById.set(item.id, item);
      else envelope.damaged.push(item);
    }
  } else if (envelope.data !== undefined) {
    envelope.damaged.push(envelope.data);
  } else if (text !== null) {
    for (const item of recoverArrayItems(text)) {
      if (isUsableEntry(item)) entriesById.set(item.id, item);
    }
  }
  return { envelope, entriesById };
}

/** Re-reads the shard at `key`, lets `mutate` change its entries, and stores it in one write. */
export function updateShard<Result>(
  gateway: StorageGateway,
  key: string,
  mutate: (entriesById: Map<string, TastingEntry>) => Result,
): Promise<Result> {
  return gateway.updateValue(key, (text) => {
    const { envelope, entriesById } = parseShard(key, text);
    const result = mutate(entriesById);
    const data = [...entriesById.values()];
    const isEmpty = data.length === 0 && envelope.damaged.length === 0;
    return { text: isEmpty ? null : serializeEnvelope({ ...envelope, data }), result };
  });
}
