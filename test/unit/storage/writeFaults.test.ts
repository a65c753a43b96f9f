import { countEarnedStamps } from '@/data/passport/stamps';
import { parseBackup } from '@/services/backup/parseBackup';
import { isJournalKey } from '@/services/storage/keys';
import { createBackupText, restoreBackup } from '@/stores/backup';

import {
  completePassport,
  createEntries,
  createFields,
  FAMILY_STYLE_IDS,
  getSortedIds,
  launchApp,
  launchAppOnCopy,
  relaunchApp,
  type TestApp,
} from './support/testApp';

const importedEntries = createEntries(24, (index) => ({
  styleId: FAMILY_STYLE_IDS[index % 8],
  date: `2020-01-${31 - (index % 20)}`,
  imported: {},
}));

async function launchAppWithCompletePassport() {
  const app = await launchApp();
  await completePassport(app);
  await app.draft.saveDraft('ipa', { entryId: 'ipa', fields: createFields() });
  return app;
}

function getVisibleState({ journal, draft }: TestApp) {
  const { status, damagedCount, entries, passport } = journal;
  const stampDates = Object.values(passport.stamps).map((stamp) => stamp.earnedAt);
  return { status, damagedCount, entries, stampDates, page: passport.page, drafts: draft.drafts };
}

/** Runs `action` on copies of `app`: once to the end, and once stopped after each of its writes. */
async function interruptAfterEachWrite(app: TestApp, action: (app: TestApp) => Promise<unknown>) {
  const finishedApp = await launchAppOnCopy(app);
  await action(finishedApp);

  const stoppedApps: TestApp[] = [];
  for (let writeCount = 0; writeCount <= finishedApp.storage.writes.length; writeCount += 1) {
    const copy = await launchAppOnCopy(app);
    copy.storage.faults.remainingWriteCount = writeCount;
    await action(copy).catch(() => undefined);
    stoppedApps.push(copy);
  }
  expect(stoppedApps.length).toBeGreaterThan(2);
  return { finishedApp, stoppedApps };
}

describe('the process stopped after each single write', () => {
  it.each<[string, () => Promise<TestApp>, (app: TestApp) => Promise<unknown>]>([
    [
      'the first save',
      () => launchApp(),
      (app) => app.journal.saveEntry('a', createFields({ styleId: 'gose' })),
    ],
    [
      'an edit',
      launchAppWithCompletePassport,
      (app) => app.journal.saveEntry('ipa', createFields()),
    ],
    ['a delete', launchAppWithCompletePassport, (app) => app.journal.deleteEntry('lager')],
    ['a clear', launchAppWithCompletePassport, (app) => app.journal.clearJournal()],
  ])('leaves %s either done or not done, as the app reported', async (_, launch, action) => {
    const app = await launch();
    const { finishedApp, stoppedApps } = await interruptAfterEachWrite(app, action);

    for (const stoppedApp of stoppedApps) {
      const state = getVisibleState(await relaunchApp(stoppedApp));
      expect([getVisibleState(app), getVisibleState(finishedApp)]).toContainEqual(state);
      expect(state).toEqual(getVisibleState(stoppedApp));
    }
  });

  async function expectSecondRunToFinish(action: (app: TestApp) => Promise<unknown>) {
    const app = await launchApp();
    await app.journal.saveEntry('own', createFields());
    const { finishedApp, stoppedApps } = await interruptAfterEachWrite(app, action);

    for (const stoppedApp of stoppedApps) {
      const restarted = await relaunchApp(stoppedApp);
      expect(getSortedIds(restarted.journal)).toContain('own');
      await action(restarted);
      expect(getVisibleState(restarted)).toEqual(getVisibleState(finishedApp));
    }
  }

  it('lets an import be finished by running it again', async () => {
    await expectSecondRunToFinish((app) => app.journal.mergeEntries(importedEntries));
  });

  it('lets a restore be finished by running it again', async () => {
    const source = await launchAppWithCompletePassport();
    await source.journal.mergeEntries(importedEntries);
    const backup = parseBackup(createBackupText(source.stores));
    await expectSecondRunToFinish((app) => restoreBackup(app.stores, backup));
  });
});

describe('a clear that was committed but could not remove its keys', () => {
  async function interruptClear() {
    const app = await launchAppWithCompletePassport();
    app.storage.faults.remainingWriteCount = 3;
    await app.journal.clearJournal();
    app.storage.faults = {};
    expect(Object.keys(app.memory.getSnapshot()).filter(isJournalKey)).not.toEqual([]);
    return app;
  }

  it('does not come back with the next save', async () => {
    const app = await interruptClear();
    await app.journal.saveEntry('next', createFields());

    const restarted = await relaunchApp(app);
    expect(getSortedIds(restarted.journal)).toEqual(['next']);
    expect(restarted.draft.drafts).toEqual({});
  });

  it('is finished by the next launch', async () => {
    const restarted = await relaunchApp(await interruptClear());
    expect(restarted.memory.getSnapshot()).toEqual({});
  });
});

describe('full storage', () => {
  async function launchFullApp() {
    const app = await launchAppWithCompletePassport();
    app.storage.faults.isFull = true;
    return app;
  }

  it('rejects a save and changes nothing', async () => {
    const app = await launchFullApp();
    const stateBefore = app.journal;
    const snapshotBefore = app.memory.getSnapshot();

    await expect(app.journal.saveEntry('next', createFields())).rejects.toMatchObject({
      name: 'StorageError',
      code: 'write_failed',
    });
    expect(app.journal).toBe(stateBefore);
    expect(app.memory.getSnapshot()).toEqual(snapshotBefore);
  });

  it('tracks a rejected save as write_failed', async () => {
    const app = await launchFullApp();
    await app.journal.saveEntry('next', createFields()).catch(() => undefined);
    expect(app.events.at(-1)).toEqual({ name: 'storage_fault', props: { kind: 'write_failed' } });
  });

  it('accepts the same save once there is space', async () => {
    const app = await launchFullApp();
    await app.journal.saveEntry('next', createFields()).catch(() => undefined);
    app.storage.faults = {};
    await app.journal.saveEntry('next', createFields());
    expect((await relaunchApp(app)).journal.entries).toHaveLength(9);
  });

  it('still deletes an entry and locks its stamp', async () => {
    const app = await launchFullApp();
    await app.journal.deleteEntry('lager');
    expect(countEarnedStamps((await relaunchApp(app)).journal.passport)).toBe(7);
  });

  it('rejects an undo that can be repeated once there is space', async () => {
    const app = await launchFullApp();
    const expectedState = getVisibleState(app);
    const deletion = await app.journal.deleteEntry('lager');
    await expect(app.journal.undoDeletions([deletion])).rejects.toMatchObject({
      code: 'write_failed',
    });

    app.storage.faults = {};
    await app.journal.undoDeletions([deletion]);
    expect(getVisibleState(await relaunchApp(app))).toEqual(expectedState);
  });

  it('still clears the journal', async () => {
    const app = await launchFullApp();
    await app.journal.clearJournal();
    expect(app.memory.getSnapshot()).toEqual({});
  });

  it('reports how far an import got', async () => {
    const app = await launchApp();
    app.storage.faults.maxTotalSize = 4000;
    const result = await app.journal.mergeEntries(importedEntries);

    expect(result.errorCode).toBe('write_failed');
    expect(result.addedCount).toBeGreaterThan(0);
    expect(app.journal.entries).toHaveLength(result.addedCount);
    expect(getVisibleState(await relaunchApp(app))).toEqual(getVisibleState(app));
  });
});
