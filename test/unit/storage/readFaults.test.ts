import { getShardKey } from '@/services/storage/shards';
import { createEntry } from '@/test/support/entryFactory';

import {
  createApp,
  createFields,
  createIdsInOneShard,
  getSortedIds,
  launchApp,
  launchAppWithEntries,
  relaunchApp,
} from './support/testApp';

const [storedId, newId] = createIdsInOneShard(2);

async function createUnloadedApp() {
  const entries = [createEntry({ id: storedId, styleId: 'gose' }), createEntry({ id: 'other' })];
  return createApp((await launchAppWithEntries(entries)).memory);
}

describe('a read that fails at launch', () => {
  it('reports every store as failed, not as empty', async () => {
    const app = await createUnloadedApp();
    app.storage.faults.failReads = true;
    await app.loadStores();

    for (const state of [app.journal, app.settings, app.bookmarks, app.draft]) {
      expect(state).toMatchObject({ status: 'failed', errorCode: 'read_failed' });
    }
    expect(app.events).toEqual([{ name: 'storage_fault', props: { kind: 'read_failed' } }]);
  });

  it('rejects a save and writes nothing while reads keep failing', async () => {
    const app = await createUnloadedApp();
    app.storage.faults.failReads = true;
    await app.loadStores();

    await expect(app.journal.saveEntry(newId, createFields())).rejects.toMatchObject({
      code: 'read_failed',
    });
    expect(app.storage.writes).toEqual([]);
  });

  it('keeps the stored entries and loads them when a later save succeeds', async () => {
    const app = await createUnloadedApp();
    app.storage.faults.failReads = true;
    await app.loadStores();
    app.storage.faults = {};
    await app.journal.saveEntry(newId, createFields());

    expect(app.journal).toMatchObject({ status: 'loaded', errorCode: null });
    expect(getSortedIds(app.journal)).toEqual([storedId, newId, 'other']);
    expect((await relaunchApp(app)).journal.entries).toEqual(app.journal.entries);
  });

  it('saves to a readable key even though the load still fails', async () => {
    const app = await createUnloadedApp();
    jest.spyOn(app.storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));
    await app.journal.saveEntry(newId, createFields());

    expect(app.journal.status).toBe('failed');
    expect(getSortedIds((await relaunchApp(app)).journal)).toEqual([storedId, newId, 'other']);
  });
});

describe('a slow read at launch', () => {
  it('defers a save until the load ends and never publishes a partial journal', async () => {
    const app = await createUnloadedApp();
    const publishedCounts: number[] = [];
    app.stores.journal.subscribe(({ entries }) => publishedCounts.push(entries.length));
    const resumeReads = app.storage.pauseReads();
    const pending = [app.loadStores(), app.journal.saveEntry(newId, createFields())];
    await new Promise(setImmediate);
    expect(app.journal.status).toBe('loading');
    expect(app.storage.writes).toEqual([]);

    resumeReads();
    await Promise.all(pending);
    expect(publishedCounts).toEqual([2, 3]);
    expect((await relaunchApp(app)).journal.entries).toHaveLength(3);
  });

  it('never publishes loaded settings without the stored age confirmation', async () => {
    const firstRun = await launchApp();
    await firstRun.settings.updateSettings({ ageConfirmed: true });
    const app = createApp(firstRun.memory);
    const published: unknown[] = [];
    app.stores.settings.subscribe((state) => published.push([state.status, state.ageConfirmed]));
    expect(app.settings.status).toBe('loading');

    await app.loadStores();
    expect(published).toEqual([['loaded', true]]);
  });
});

describe('one unreadable key', () => {
  async function launchWithUnreadableShard() {
    const app = await createUnloadedApp();
    app.storage.faults.unreadableKeys = [getShardKey(storedId)];
    await app.loadStores();
    return app;
  }

  it('opens the rest of the journal and counts the key as damaged', async () => {
    const { journal } = await launchWithUnreadableShard();
    expect(journal).toMatchObject({
      status: 'loaded',
      damagedCount: 1,
      entries: [{ id: 'other' }],
    });
  });

  it('is never written', async () => {
    const app = await launchWithUnreadableShard();
    await expect(app.journal.saveEntry(newId, createFields())).rejects.toMatchObject({
      code: 'read_failed',
    });
    expect(app.storage.writes).toEqual([]);
  });

  it('does not stop a merge into the other keys', async () => {
    const app = await launchWithUnreadableShard();
    const result = await app.journal.mergeEntries([
      createEntry({ id: newId }),
      createEntry({ id: 'last' }),
    ]);
    expect(result).toMatchObject({ addedCount: 1, errorCode: 'read_failed' });
  });

  it('keeps the stored date of the stamp that its entries earned', async () => {
    const app = await launchWithUnreadableShard();
    await app.journal.saveEntry('last', createFields({ styleId: 'tripel' }));

    const stored = JSON.parse(app.memory.getSnapshot()['hopstamp/journal/passport']!);
    expect(stored.data.stamps['sour-wild'].firstEntryId).toBe(storedId);
  });

  it('fails the load if no entry can be read', async () => {
    const app = await createUnloadedApp();
    app.storage.faults.unreadableKeys = [storedId, 'other'].map(getShardKey);
    await app.loadStores();
    expect(app.journal).toMatchObject({ status: 'failed', errorCode: 'read_failed' });
  });
});

describe('loading', () => {
  it('writes nothing', async () => {
    const app = await launchAppWithEntries([createEntry({ styleId: 'gose' })]);
    expect(app.storage.writes).toEqual([]);
  });

  it('keeps the identity of an unchanged list on a refresh', async () => {
    const app = await launchAppWithEntries([createEntry()]);
    const { entries } = app.journal;
    await app.journal.load();
    expect(app.journal.entries).toBe(entries);
  });

  it('keeps the loaded entries when a refresh fails', async () => {
    const entries = [createEntry()];
    const app = await launchAppWithEntries(entries);
    app.storage.faults.failReads = true;
    await app.journal.load();
    expect(app.journal).toMatchObject({ status: 'loaded', errorCode: 'read_failed', entries });
  });
});
