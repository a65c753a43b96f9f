import { MAX_ENTRY_COUNT } from '@/data/journal/validation';
import { parseBackup } from '@/services/backup/parseBackup';
import { getShardKey } from '@/services/storage/shards';
import { createBackupText } from '@/stores/backup';
import { createEntry } from '@/test/support/entryFactory';

import {
  createEntries,
  createFields,
  createIdsInOneShard,
  launchApp,
  relaunchApp,
  type TestApp,
} from './support/testApp';

const MEGABYTE = 1024 * 1024;
const WEB_QUOTA = 5_242_880;

/** The defaults, without the config plugin that raises the total. */
const ANDROID_LIMITS = {
  maxTotalSize: 6 * MEGABYTE,
  maxReadableSize: 2 * MEGABYTE,
  measureSize: (text) => Buffer.byteLength(text),
};

it("holds 10,000 entries, 1,000 with full notes, within Android's limits", async () => {
  const app = await launchApp();
  app.storage.faults = ANDROID_LIMITS;
  const entries = createEntries(10_000, (index) => ({
    note: 'n'.repeat(index % 10 === 0 ? 2000 : 150),
  }));
  await app.journal.mergeEntries(entries);
  await app.journal.load();

  expect(app.journal).toMatchObject({ errorCode: null, damagedCount: 0 });
  expect(app.journal.entries).toEqual(entries.reverse());
});

describe('10,000 imported entries with 150-character notes', () => {
  let app: TestApp;

  beforeAll(async () => {
    app = await launchApp();
    app.storage.faults.maxTotalSize = WEB_QUOTA;
    await app.journal.mergeEntries(
      createEntries(10_000, () => ({
        beerName: 'b'.repeat(24),
        brewery: 'b'.repeat(24),
        rating: 3.5,
        styleId: 'imperial-stout',
        note: 'n'.repeat(150),
        imported: { rating: '3.25', styleText: 'Stout - Imperial / Double' },
      })),
    );
  });

  it("fit a browser's quota", async () => {
    expect((await relaunchApp(app)).journal.entries).toHaveLength(10_000);
  });

  it('cost one write of at most 32 KB per edit', async () => {
    app.storage.writes = [];
    const entry = app.journal.entries[0]!;
    await app.journal.saveEntry(entry.id, { ...entry, rating: 5 });

    expect(app.storage.writes).toHaveLength(1);
    const sizes = Object.values(app.memory.getSnapshot()).map((text) => Buffer.byteLength(text));
    expect(Math.max(...sizes)).toBeLessThan(32_000);
  });
});

describe('the size of one value', () => {
  it.each([
    ['counters', (index) => String(index)],
    ['a shared suffix', (index) => `${index}-from-my-old-notebook`],
    ['sequential UUIDs', () => createEntry().id],
  ])('stays readable with 50,000 of the largest entries whose ids are %s', async (_, createId) => {
    const idsByKey = new Map<string, string[]>();
    for (let index = 0; index < MAX_ENTRY_COUNT; index += 1) {
      const id = createId(index);
      idsByKey.set(getShardKey(id), [...(idsByKey.get(getShardKey(id)) ?? []), id]);
    }
    const [largestShardIds] = [...idsByKey.values()].sort(
      (first, second) => second.length - first.length,
    );
    const fields = {
      beerName: '🍺'.repeat(100),
      brewery: '🍺'.repeat(100),
      note: '🍺'.repeat(2000),
    };

    const app = await launchApp();
    const result = await app.journal.mergeEntries(
      largestShardIds!.map((id) => createEntry({ id, ...fields })),
    );
    expect(result.errorCode).toBeNull();
    expect(Buffer.byteLength(app.storage.writes.at(-1)!.value!)).toBeLessThan(1.3 * MEGABYTE);
  });

  it('is refused before Android could no longer read it', async () => {
    const [storedId, ...collidingIds] = createIdsInOneShard(300);
    const app = await launchApp();
    app.storage.faults = ANDROID_LIMITS;
    await app.journal.saveEntry(storedId, createFields());
    const result = await app.journal.mergeEntries(
      collidingIds.map((id) => createEntry({ id, note: '🍺'.repeat(2000) })),
    );
    await app.journal.load();

    expect(result).toMatchObject({ addedCount: 0, errorCode: 'write_failed' });
    expect(app.journal).toMatchObject({ errorCode: null, entries: [{ id: storedId }] });
  });
});

describe('a journal at the entry limit', () => {
  let app: TestApp;

  beforeAll(async () => {
    app = await launchApp();
    await app.journal.mergeEntries(createEntries(MAX_ENTRY_COUNT));
  });

  it('refuses a new entry', async () => {
    await expect(app.journal.saveEntry('extra', createFields())).rejects.toMatchObject({
      code: 'entry_limit',
    });
  });

  it('refuses a merge before writing anything', async () => {
    app.storage.writes = [];
    const result = await app.journal.mergeEntries([createEntry({ styleId: 'gose' })]);
    expect(result).toMatchObject({ addedCount: 0, errorCode: 'entry_limit' });
    expect(app.storage.writes).toEqual([]);
  });

  it('accepts an edit', async () => {
    const { entry } = await app.journal.saveEntry(
      app.journal.entries[0]!.id,
      createFields({ rating: 1 }),
    );
    expect(entry.rating).toBe(1);
  });

  it('makes a backup that parses whole', () => {
    expect(parseBackup(createBackupText(app.stores)).entries).toHaveLength(MAX_ENTRY_COUNT);
  });
});
