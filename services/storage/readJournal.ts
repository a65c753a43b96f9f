import type { TastingEntry } from '@/data/journal/types';

import type { StoredValues } from './driver';
import { parseEnvelope } from './envelope';
import type { StorageGateway } from './gateway';
import { JOURNAL_KEY_PREFIX } from './keys';
import { isShardKey, parseShard } from './shards';
import { StorageError } from './StorageError';

type DamagedItem = { key: string; content: unknown } | { key: string; isUnreadable: true };

type StoredJournal = {
  /** In no particular order. */
  entries: TastingEntry[];
  damagedItems: DamagedItem[];
};

function parseJournal({ textByKey, unreadableKeys }: StoredValues): StoredJournal {
  const entries: TastingEntry[] = [];
  const damagedItems: DamagedItem[] = unreadableKeys.map((key) => ({ key, isUnreadable: true }));

  for (const [key, text] of textByKey) {
    const shard = isShardKey(key) ? parseShard(key, text) : null;
    shard?.entriesById.forEach((entry) => entries.push(entry));
    const { damaged } = shard?.envelope ?? parseEnvelope(text);
    for (const content of damaged) damagedItems.push({ key, content });
  }
  // A failed read must never look like an empty journal.
  if (entries.length === 0 && unreadableKeys.some(isShardKey)) {
    throw new StorageError('read_failed', 'No shard of the journal could be read');
  }
  return { entries, damagedItems };
}

export function readJournal(gateway: StorageGateway): Promise<StoredJournal> {
  return gateway.readByPrefix(JOURNAL_KEY_PREFIX, parseJournal);
}
