import { JOURNAL_MARKER_KEYS } from '@/services/storage/keys';
import { getShardKey } from '@/services/storage/shards';
import { createMemoryStorage } from '@/test/standIns/memoryStorage';
import { createEntry } from '@/test/support/entryFactory';

import {
  completePassport,
  createFields,
  createIdsInOneShard,
  getSortedIds,
  launchApp,
  launchAppWithEntries,
  relaunchApp,
} from './support/testApp';

const [firstId, secondId, newId] = createIdsInOneShard(3);
const shardKey = getShardKey(firstId);

async function launchWithChangedText(key, changeText) {
  const app = await launchAppWithEntries(
    [firstId, secondId, 'other'].map((id) => createEntry({ id })),
  );
  await app.memory.setItem(key, changeText(await app.memory.getItem(key)));
  return relaunchApp(app);
}

function launchWithChangedEnvelope(key, mutateEnvelope) {
  return launchWithChangedText(key, (text) => {
    const envelope = JSON.parse(text);
    mutateEnvelope(envelope);
    return JSON.stringify(envelope);
  });
}

async function exportDamagedItems(app) {
  return JSON.parse(await app.journal.exportDamagedData()).damagedItems;
}

describe('a truncated value', () => {
  const truncateText = (text) => text.slice(0, -40);

  it('loads its complete entries and the other keys without a write', async () => {
    const app = await launchWithChangedText(shardKey, truncateText);

    expect(getSortedIds(app.journal)).toEqual([firstId, 'other']);
    expect(app.journal).toMatchObject({ status: 'loaded', damagedCount: 1 });
    expect(app.storage.writes).toEqual([]);
  });

  it('is tracked as damaged_data', async () => {
    const app = await launchWithChangedText(shardKey, truncateText);
    expect(app.events).toEqual([{ name: 'storage_fault', props: { kind: 'damaged_data' } }]);
  });

  it('can be exported unchanged after a later save to its key', async () => {
    const app = await launchWithChangedText(shardKey, truncateText);
    const content = await app.memory.getItem(shardKey);
    await app.journal.saveEntry(newId, createFields());

    const restarted = await relaunchApp(app);
    expect(getSortedIds(restarted.journal)).toEqual([firstId, newId, 'other']);
    expect(await exportDamagedItems(restarted)).toEqual([{ key: shardKey, content }]);
  });

  it('stays set aside, without restoring the entry, when its last entry is deleted', async () => {
    const app = await launchWithChangedText(shardKey, truncateText);
    await app.journal.deleteEntry(firstId);
    expect((await relaunchApp(app)).journal).toMatchObject({
      damagedCount: 1,
      entries: [{ id: 'other' }],
    });
  });

  it('is detected at every length', async () => {
    const snapshot = (await launchWithChangedText(shardKey, String)).memory.getSnapshot();
    const text = snapshot[shardKey]!;
    for (let length = 0; length < text.length; length += 1) {
      const app = await launchApp(
        createMemoryStorage({ ...snapshot, [shardKey]: text.slice(0, length) }),
      );
      expect(app.journal).toMatchObject({ status: 'loaded', damagedCount: 1 });
    }
  });

  it.each([...JOURNAL_MARKER_KEYS, 'hopstamp/journal/passport'])(
    'at %s loses no entry and no stamp',
    async (key) => {
      const app = await launchApp();
      await completePassport(app);
      await app.memory.setItem(key, '{"vers');

      const { entries, passport } = app.journal;
      expect((await relaunchApp(app)).journal).toMatchObject({ entries, passport });
    },
  );
});

it.each(['null', '[]', '{}', '{"version":1}', '{"version":1,"data":7}'])(
  'sets aside the value %s',
  async (text) => {
    const { journal } = await launchWithChangedText(shardKey, () => text);
    expect(journal).toMatchObject({ damagedCount: 1, entries: [{ id: 'other' }] });
  },
);

it.each(JOURNAL_MARKER_KEYS)('does not mistake the loss of %s for a clear', async (key) => {
  const app = await launchAppWithEntries([createEntry({ id: firstId })]);
  await app.memory.removeItem(key);
  await (await relaunchApp(app)).journal.saveEntry(newId, createFields());

  expect(getSortedIds((await relaunchApp(app)).journal)).toEqual([firstId, newId]);
  expect(await app.memory.getItem(key)).not.toBeNull();
});

describe('an entry with a bad field', () => {
  it.each([
    { rating: 'four' },
    { rating: 7 },
    { date: '2026-02-30' },
    { beerName: null },
    { note: undefined },
    { createdAt: 'yesterday' },
    { imported: { rating: 4 } },
    { id: 'in-another-shard' },
    { id: firstId },
  ])('%p is set aside alone and survives a save to its key', async (badFields) => {
    const app = await launchWithChangedEnvelope(shardKey, ({ data }) =>
      Object.assign(data[1], badFields),
    );
    expect(app.journal.damagedCount).toBe(1);
    await app.journal.saveEntry(newId, createFields());

    const restarted = await relaunchApp(app);
    expect(getSortedIds(restarted.journal)).toEqual([firstId, newId, 'other']);
    expect(await exportDamagedItems(restarted)).toEqual([
      { key: shardKey, content: { ...createEntry({ id: secondId }), ...badFields } },
    ]);
  });
});

describe('data from a newer version', () => {
  it('keeps unknown entry fields and an unknown style through an edit', async () => {
    const unknownFields = { venue: 'The Anchor', styleId: 'cold-ipa' };
    const app = await launchWithChangedEnvelope(shardKey, ({ data }) =>
      Object.assign(data[0], unknownFields),
    );
    await app.journal.saveEntry(firstId, createFields({ styleId: 'cold-ipa', note: 'Edited' }));

    const { entries } = (await relaunchApp(app)).journal;
    expect(entries.find(({ id }) => id === firstId)).toMatchObject({
      ...unknownFields,
      note: 'Edited',
    });
  });

  it('keeps unknown envelope fields through a save', async () => {
    const app = await launchWithChangedEnvelope(shardKey, (envelope) =>
      Object.assign(envelope, { origin: 'tablet' }),
    );
    await app.journal.saveEntry(newId, createFields());
    expect(JSON.parse(app.memory.getSnapshot()[shardKey]!).origin).toBe('tablet');
  });

  it.each([shardKey, ...JOURNAL_MARKER_KEYS])(
    'at %s is reported and never written',
    async (key) => {
      const { journal, storage } = await launchWithChangedEnvelope(key, (envelope) =>
        Object.assign(envelope, { version: 2 }),
      );
      const expectedError = { code: 'newer_version' };

      expect(journal).toMatchObject({ status: 'failed', errorCode: 'newer_version' });
      await expect(journal.saveEntry('last', createFields())).rejects.toMatchObject(expectedError);
      await expect(journal.deleteEntry('other')).rejects.toMatchObject(expectedError);
      await expect(journal.clearJournal()).rejects.toMatchObject(expectedError);
      expect((await journal.mergeEntries([createEntry()])).errorCode).toBe('newer_version');
      expect(storage.writes).toEqual([]);
    },
  );
});
