import { isShardKey } from '@/services/storage/shards';
import { createEntry } from '@/test/support/entryFactory';

import {
  completePassport,
  createEntries,
  createFields,
  createIdsInOneShard,
  launchApp,
  launchAppWithEntries,
  relaunchApp,
  START_TIME,
} from '../storage/support/testApp';

describe('saveEntry', () => {
  it('trims the texts and sets both timestamps', async () => {
    const app = await launchApp();
    const { entry } = await app.journal.saveEntry(
      'a',
      createFields({ beerName: ' Fog ', brewery: ' ', note: 'Dry\n' }),
    );
    expect(entry).toEqual(
      createEntry({ id: 'a', beerName: 'Fog', brewery: '', note: 'Dry', createdAt: START_TIME }),
    );
  });

  it('makes one entry, one write and one event of a triple tap', async () => {
    const app = await launchApp();
    await Promise.all([1, 2, 3].map(() => app.journal.saveEntry('a', createFields())));

    expect(app.journal.entries).toHaveLength(1);
    expect(app.storage.writes.filter(({ key }) => isShardKey(key))).toHaveLength(1);
    expect(app.events).toHaveLength(1);
  });

  it('orders entries by date, then by createdAt', async () => {
    const app = await launchApp();
    for (const [id, overrides] of [
      ['first', {}],
      ['second', {}],
      ['backdated', { date: '2020-01-01' }],
    ] as const) {
      app.advanceMinutes(1);
      await app.journal.saveEntry(id, createFields(overrides));
    }
    expect(app.journal.entries.map(({ id }) => id)).toEqual(['second', 'first', 'backdated']);
  });

  it('keeps the order when a note is edited', async () => {
    const app = await launchAppWithEntries([
      createEntry({ id: 'first', createdAt: '2026-05-14T19:00:00.000Z' }),
      createEntry({ id: 'second', createdAt: '2026-05-14T20:00:00.000Z' }),
    ]);
    await app.journal.saveEntry('first', createFields({ note: 'Edited' }));
    expect(app.journal.entries.map(({ id }) => id)).toEqual(['second', 'first']);
  });

  it('keeps the identity of the other entries', async () => {
    const app = await launchAppWithEntries([createEntry()]);
    const [otherEntry] = app.journal.entries;
    await app.journal.saveEntry('a', createFields());
    expect(app.journal.entries[1]).toBe(otherEntry);
  });

  it('keeps createdAt and the imported values in an edit', async () => {
    const original = createEntry({ imported: { rating: '3.75' } });
    const app = await launchAppWithEntries([original]);
    const { entry } = await app.journal.saveEntry(original.id, createFields({ note: 'Edited' }));
    expect(entry).toEqual({ ...original, note: 'Edited', updatedAt: START_TIME });
  });

  it('lets an edit made with the clock set back win over the older version', async () => {
    const app = await launchApp();
    const { entry: original } = await app.journal.saveEntry('a', createFields());
    app.advanceMinutes(-60);
    await app.journal.saveEntry('a', createFields({ note: 'Edited' }));
    await app.journal.mergeEntries([original]);
    expect(app.journal.entries).toMatchObject([{ note: 'Edited' }]);
  });

  it('refuses an entry that a load would set aside', async () => {
    const app = await launchApp();
    await expect(app.journal.saveEntry('a', createFields({ date: 'today' }))).rejects.toThrow(
      TypeError,
    );
    expect(app.storage.writes).toEqual([]);
  });
});

describe('undoDeletions', () => {
  it('restores two quick deletes with their ids, stamp dates and page date', async () => {
    const app = await launchApp();
    await completePassport(app);
    await app.journal.markCompletionSeen();
    const { entries, passport } = app.journal;
    app.advanceMinutes(60);

    const deletions = await Promise.all([
      app.journal.deleteEntry('lager'),
      app.journal.deleteEntry('ipa'),
    ]);
    expect((await relaunchApp(app)).journal.entries).toHaveLength(6);
    await app.journal.undoDeletions(deletions);

    expect(app.journal).toMatchObject({ entries, passport });
    expect((await relaunchApp(app)).journal).toMatchObject({ entries, passport });
  });

  it('restores one entry after a double tap on Delete and on Undo', async () => {
    const entry = createEntry();
    const app = await launchAppWithEntries([entry]);
    const deletions = await Promise.all([1, 2].map(() => app.journal.deleteEntry(entry.id)));
    await Promise.all([1, 2].map(() => app.journal.undoDeletions(deletions)));
    expect(app.journal.entries).toEqual([entry]);
  });

  it('keeps the unknown fields of a stored entry', async () => {
    const firstRun = await launchApp();
    await firstRun.journal.saveEntry('a', createFields());
    const { key, value } = firstRun.storage.writes.at(-1)!;
    await firstRun.memory.setItem(key, value!.replace('"id"', '"venue":"The Anchor","id"'));

    const app = await relaunchApp(firstRun);
    await app.journal.undoDeletions([await app.journal.deleteEntry('a')]);
    expect((await relaunchApp(app)).journal.entries).toMatchObject([{ venue: 'The Anchor' }]);
  });

  it('does nothing after the journal was cleared', async () => {
    const app = await launchAppWithEntries([createEntry({ id: 'a' })]);
    const deletion = await app.journal.deleteEntry('a');
    await app.journal.clearJournal();
    await app.journal.undoDeletions([deletion]);
    expect(app.journal.entries).toEqual([]);
  });
});

describe('mergeEntries', () => {
  it('adds new ids and lets the newer updatedAt win', async () => {
    const app = await launchAppWithEntries(['a', 'b', 'c'].map((id) => createEntry({ id })));
    const result = await app.journal.mergeEntries([
      createEntry({ id: 'a', note: 'Newer', updatedAt: '2026-05-15T00:00:00.000Z' }),
      createEntry({ id: 'b', note: 'Older', updatedAt: '2026-05-13T00:00:00.000Z' }),
      createEntry({ id: 'c', note: 'Same time' }),
      createEntry({ id: 'd', note: 'Added' }),
    ]);

    expect(result).toEqual({
      addedCount: 1,
      updatedCount: 1,
      unchangedCount: 2,
      earnedFamilyIds: [],
      errorCode: null,
    });
    expect(app.journal.entries.map(({ note }) => note)).toEqual(['Added', '', '', 'Newer']);
  });

  it('writes each touched key once', async () => {
    const app = await launchAppWithEntries([createEntry()]);
    await app.journal.mergeEntries(createIdsInOneShard(5).map((id) => createEntry({ id })));
    expect(app.storage.writes).toHaveLength(1);
  });

  it('writes and changes nothing the second time', async () => {
    const incoming = createEntries(20, () => ({ styleId: 'gose' }));
    const app = await launchAppWithEntries(incoming);
    const { entries } = app.journal;

    expect(await app.journal.mergeEntries(incoming)).toMatchObject({
      addedCount: 0,
      unchangedCount: 20,
    });
    expect(app.journal.entries).toBe(entries);
    expect(app.storage.writes).toEqual([]);
  });

  it('reports progress and lets timers run between time slices', async () => {
    const app = await launchApp();
    let time = 0;
    jest.spyOn(app.clock, 'now').mockImplementation(() => new Date((time += 100)));
    const log: string[] = [];
    setTimeout(() => log.push('timer'), 0);
    await app.journal.mergeEntries([createEntry({ id: 'a' }), createEntry({ id: 'b' })], {
      onProgress: (doneCount, totalCount) => log.push(`${doneCount}/${totalCount}`),
    });
    expect([...new Set(log)]).toEqual(['1/2', 'timer', '2/2']);
  });

  it('bounds the imported values of an entry', async () => {
    const app = await launchAppWithEntries([
      createEntry({ imported: { note: 'n'.repeat(3_000_000) } }),
    ]);
    expect(app.journal.entries[0]?.imported?.note).toHaveLength(20_000);
  });
});

describe('clearJournal', () => {
  it('removes entries, stamps, drafts and damaged data, and keeps settings and bookmarks', async () => {
    const app = await launchApp();
    await app.settings.updateSettings({ ageConfirmed: true });
    await app.bookmarks.toggleBookmark('gose');
    const expectedSnapshot = app.memory.getSnapshot();
    const { passport } = app.journal;
    await completePassport(app);
    await app.draft.saveDraft('new:a', { entryId: 'a', fields: createFields() });
    await app.memory.setItem('hopstamp/journal/entries/0', 'damaged');
    await app.journal.load();

    await app.journal.clearJournal();
    expect(app.journal).toMatchObject({ entries: [], passport, damagedCount: 0, clearCount: 1 });
    expect(app.draft.drafts).toEqual({});
    expect(app.memory.getSnapshot()).toEqual(expectedSnapshot);
  });
});
