import { NEW_DRAFT_KEY_PREFIX } from '@/stores/draftStore';

import { createApp, createFields, launchApp, relaunchApp } from '../storage/support/testApp';

const NEW_KEY = `${NEW_DRAFT_KEY_PREFIX}drafted`;

function createDraft(beerName, entryId = 'drafted') {
  return { entryId, fields: createFields({ beerName, rating: null }) };
}

async function readStoredDrafts(app) {
  return Object.values((await relaunchApp(app)).draft.drafts);
}

describe('drafts', () => {
  it('apply before the write completes', async () => {
    const app = await launchApp();
    const draft = createDraft(' Low T');
    const write = app.draft.saveDraft(NEW_KEY, draft);
    expect(app.draft.drafts).toEqual({ [NEW_KEY]: draft });
    await write;
  });

  it('survive a restart untrimmed', async () => {
    const app = await launchApp();
    const draft = createDraft(' Low T');
    await app.draft.saveDraft(NEW_KEY, draft);
    expect((await readStoredDrafts(app))[0]?.fields).toEqual(draft.fields);
  });

  it('coalesce keystrokes made during a slow write and store the last one', async () => {
    const app = await launchApp();
    await app.draft.saveDraft(NEW_KEY, createDraft(''));
    app.storage.writes = [];
    const resumeReads = app.storage.pauseReads();
    const writes: Promise<void>[] = [];
    for (let length = 1; length <= 8; length += 1) {
      writes.push(app.draft.saveDraft(NEW_KEY, createDraft('Low Tide'.slice(0, length))));
      await new Promise(setImmediate);
    }
    resumeReads();
    await Promise.all(writes);

    expect(app.storage.writes).toHaveLength(1);
    expect((await readStoredDrafts(app))[0]?.fields.beerName).toBe('Low Tide');
  });

  it('stay one draft when resumed after a restart and a refresh', async () => {
    const firstRun = await launchApp();
    await firstRun.draft.saveDraft(NEW_KEY, createDraft('Low'));
    const app = await relaunchApp(firstRun);
    await app.draft.load();
    const { entryId } = Object.values(app.draft.drafts)[0]!;
    await app.draft.saveDraft(NEW_DRAFT_KEY_PREFIX + entryId, createDraft('Low Tide', entryId));

    const expected = [{ fields: { beerName: 'Low Tide' } }];
    expect(Object.values(app.draft.drafts)).toMatchObject(expected);
    expect(await readStoredDrafts(app)).toMatchObject(expected);
  });

  it('are discarded one at a time', async () => {
    const app = await launchApp();
    await app.draft.saveDraft(NEW_KEY, createDraft('New'));
    await app.draft.saveDraft('edited', createDraft('Edit', 'edited'));
    await app.draft.discardDraft(NEW_KEY);
    expect(await readStoredDrafts(app)).toEqual([createDraft('Edit', 'edited')]);
  });

  it('keep what was typed while they were loading', async () => {
    const firstRun = await launchApp();
    await firstRun.draft.saveDraft(NEW_KEY, createDraft('Old'));
    const app = createApp(firstRun.memory);
    await Promise.all([app.loadStores(), app.draft.saveDraft(NEW_KEY, createDraft('Typed'))]);
    expect(app.draft.drafts).toEqual({ [NEW_KEY]: createDraft('Typed') });
  });

  it('store a draft whose write failed with the next write', async () => {
    const app = await launchApp();
    app.storage.faults.isFull = true;
    await expect(app.draft.saveDraft(NEW_KEY, createDraft('New'))).rejects.toMatchObject({
      code: 'write_failed',
    });
    app.storage.faults = {};
    await app.draft.saveDraft('edited', createDraft('Edit', 'edited'));
    expect(await readStoredDrafts(app)).toHaveLength(2);
  });

  it('drop a new draft whose entry was saved just before the process stopped', async () => {
    const app = await launchApp();
    await app.draft.saveDraft(NEW_KEY, createDraft('Low Tide'));
    await app.journal.saveEntry('drafted', createFields());
    expect(await readStoredDrafts(app)).toEqual([]);
  });

  it('do not write an unsaved draft back after a clear', async () => {
    const app = await launchApp();
    app.storage.faults.isFull = true;
    await app.draft.saveDraft(NEW_KEY, createDraft('New')).catch(() => undefined);
    await app.journal.clearJournal();
    app.storage.faults = {};
    await app.draft.discardDraft('edited');

    expect(app.draft.drafts).toEqual({});
    expect(await readStoredDrafts(app)).toEqual([]);
  });
});
