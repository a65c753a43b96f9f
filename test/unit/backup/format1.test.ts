// Every release must open these files. Never regenerate them; add a directory for a new format.
import { parseBackup } from '@/services/backup/parseBackup';
import { restoreBackup } from '@/stores/backup';
import backupFile from '@/test/fixtures/format-1/backup.json';
import storedValues from '@/test/fixtures/format-1/storage.json';
import { createMemoryStorage } from '@/test/standIns/memoryStorage';

import { launchApp, type TestApp } from '../storage/support/testApp';

function expectFixtureContent({ journal, bookmarks, settings }: TestApp) {
  expect(journal.entries).toHaveLength(12);
  expect(journal.entries).toEqual(backupFile.entries);
  expect(journal.passport).toEqual(backupFile.passport);
  expect(bookmarks.bookmarks).toEqual(backupFile.bookmarks);
  expect(settings.tempUnit).toBe('F');
}

describe('format 1', () => {
  it('opens from storage', async () => {
    const app = await launchApp(createMemoryStorage(storedValues));

    expectFixtureContent(app);
    expect(app.journal.damagedCount).toBe(1);
    expect(app.settings).toMatchObject({
      ageConfirmed: true,
      analyticsEnabled: false,
      appearance: 'dark',
    });
    expect(Object.values(app.draft.drafts)[0]?.fields).toMatchObject({
      beerName: 'Half writ',
      rating: null,
    });
  });

  it('restores from a backup file', async () => {
    const app = await launchApp();
    await restoreBackup(app.stores, parseBackup(JSON.stringify(backupFile)));
    expectFixtureContent(app);
  });
});
