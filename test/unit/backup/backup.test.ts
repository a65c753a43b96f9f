import * as fc from 'fast-check';

import { parseBackup } from '@/services/backup/parseBackup';
import { createBackupText, restoreBackup } from '@/stores/backup';
import { createEntry } from '@/test/support/entryFactory';

import {
  completePassport,
  createApp,
  createFields,
  launchApp,
  relaunchApp,
  type TestApp,
} from '../storage/support/testApp';

async function launchFilledApp() {
  const app = await launchApp();
  await app.settings.updateSettings({ ageConfirmed: true, analyticsEnabled: false, tempUnit: 'F' });
  await app.bookmarks.toggleBookmark('gose');
  await completePassport(app);
  await app.journal.mergeEntries([
    createEntry({
      styleId: 'marzen',
      date: '2019-03-31',
      rating: null,
      imported: { styleText: 'Festbier' },
    }),
  ]);
  return app;
}

function getBackedUpState({ journal, bookmarks, settings }: TestApp) {
  return [journal.entries, journal.passport, bookmarks.bookmarks, settings.tempUnit];
}

function createBackup(app: TestApp) {
  return parseBackup(createBackupText(app.stores));
}

describe('createBackupText', () => {
  it('starts with the signature and the version', async () => {
    expect(createBackupText((await launchApp()).stores)).toMatch(
      /^\{"app":"hopstamp","version":1,/,
    );
  });

  it('holds no installId, age or consent', async () => {
    const app = await launchFilledApp();
    const text = createBackupText(app.stores);
    expect(Object.keys(JSON.parse(text))).toEqual([
      'app',
      'version',
      'tempUnit',
      'passport',
      'bookmarks',
      'entries',
    ]);
    expect(text).not.toContain(app.settings.installId);
  });

  it('refuses to write an empty file for a journal that failed to load', async () => {
    const app = createApp((await launchFilledApp()).memory);
    app.storage.faults.failReads = true;
    await app.loadStores();
    expect(() => createBackupText(app.stores)).toThrow(
      expect.objectContaining({ code: 'read_failed' }),
    );
  });
});

describe('restoreBackup', () => {
  it('moves entries, bookmarks, stamp and page dates and the unit to a new device', async () => {
    const source = await launchFilledApp();
    const target = await launchApp(undefined, '2027-01-01T00:00:00.000Z');
    const result = await restoreBackup(target.stores, createBackup(source));

    expect(result).toMatchObject({ addedCount: 9, errorCode: null });
    expect(getBackedUpState(await relaunchApp(target))).toEqual(getBackedUpState(source));
  });

  it('tracks backup_restored with its counts', async () => {
    const target = await launchApp();
    await restoreBackup(target.stores, createBackup(await launchFilledApp()));
    expect(target.events).toContainEqual({
      name: 'backup_restored',
      props: { addedCount: 9, updatedCount: 0 },
    });
  });

  it('changes nothing the second time', async () => {
    const backup = createBackup(await launchFilledApp());
    const target = await launchApp();
    await restoreBackup(target.stores, backup);
    target.storage.writes = [];

    expect(await restoreBackup(target.stores, backup)).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
      unchangedCount: 9,
    });
    expect(target.storage.writes).toEqual([]);
  });

  it('erases nothing that is newer than the backup', async () => {
    const app = await launchFilledApp();
    const backup = createBackup(app);
    app.advanceMinutes(60);
    await app.journal.saveEntry('ipa', createFields({ styleId: 'hazy-ipa', note: 'Edited' }));
    await app.journal.saveEntry('added', createFields());
    await app.bookmarks.toggleBookmark('tripel');
    const expectedState = getBackedUpState(app);

    await restoreBackup(app.stores, backup);
    expect(getBackedUpState(await relaunchApp(app))).toEqual(expectedState);
  });

  it('ignores age and consent that were added to the file', async () => {
    const app = await launchApp();
    const file = {
      app: 'hopstamp',
      version: 1,
      entries: [],
      tempUnit: 'F',
      ageConfirmed: true,
      contentAnalyticsEnabled: true,
    };
    await restoreBackup(app.stores, parseBackup(JSON.stringify(file)));
    expect(app.settings).toMatchObject({
      tempUnit: 'F',
      ageConfirmed: false,
      contentAnalyticsEnabled: false,
    });
  });

  it('reports a bookmark that could not be stored', async () => {
    const backup = { ...createBackup(await launchFilledApp()), entries: [] };
    const target = await launchApp();
    target.storage.faults.isFull = true;
    expect((await restoreBackup(target.stores, backup)).errorCode).toBe('write_failed');
  });

  it('restores any saved text from a UTF-8 file', async () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom('\ud83c', '\n', '"', '\\', '\0'),
    );
    await fc.assert(
      fc.asyncProperty(fc.string({ unit, maxLength: 50 }), async (text) => {
        const [source, target] = [await launchApp(), await launchApp()];
        await source.journal.saveEntry(
          'a',
          createFields({ beerName: `A${text}`, brewery: text, note: text }),
        );
        await restoreBackup(
          target.stores,
          parseBackup(Buffer.from(createBackupText(source.stores)).toString()),
        );
        expect((await relaunchApp(target)).journal.entries).toEqual(source.journal.entries);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
