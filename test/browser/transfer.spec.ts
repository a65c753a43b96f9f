import { readdirSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { createSampleEntries } from '@/dev/sampleJournal';
import { createEntry } from '@/test/support/entryFactory';

import { getButton, getVisibleText, launchApp, openApp } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  chooseFile,
  confirmImport,
  createCheckInUpload,
  createOverQuotaUpload,
  createUpload,
  downloadFile,
  IMPORT_FIXTURE_DIRECTORY,
  readFixtureUpload,
} from './support/transfer';

const OVERSIZE_BYTE_COUNT = 25 * 1024 * 1024 + 1;
const entries = [
  ...createSampleEntries(new Date()),
  createEntry({ beerName: 'Nøkken 🍺', note: '=1+1, "quoted"\nsecond line' }),
];

/** Relaunches first, so the result holds only what was stored. */
async function readStoredData(page: Page) {
  await launchApp(page, '/settings');
  return JSON.parse((await downloadFile(page)).buffer.toString());
}

async function readCount(page: Page, kind: 'new' | 'existing' | 'skipped') {
  const text = await page.getByTestId(`import-count-${kind}`).innerText();
  return Number(text.replace(/\D/g, ''));
}

test('a backup restores everything into a fresh install', async ({ page }) => {
  await openApp(page, { path: '/style/gose', entries, settings: { tempUnit: 'F' } });
  await page
    .getByRole('checkbox', { name: /bookmark/i })
    .first()
    .click();
  await launchApp(page, '/settings');
  const backup = await downloadFile(page);

  await page.evaluate(() => localStorage.clear());
  await launchApp(page);
  await page.getByTestId('age-yes').click();
  await page.getByTestId('tab-passport').click();
  await page.getByTestId('open-settings').click();
  await chooseFile(page, backup, page.getByTestId('restore-file'));
  await confirmImport(page);

  const restored = await readStoredData(page);
  expect(restored).toEqual(JSON.parse(backup.buffer.toString()));
  expect(restored).toMatchObject({ tempUnit: 'F', bookmarks: [{ styleId: 'gose' }] });
  expect(restored.entries).toHaveLength(entries.length);
});

test('a backup that was just restored has nothing left to restore', async ({ page }) => {
  const backup = readFixtureUpload('backup.json', 'test/fixtures/format-1');
  await openApp(page, { path: '/settings' });
  await chooseFile(page, backup);
  await confirmImport(page);
  await getButton(page, 'Back').click();
  await chooseFile(page, backup, page.getByTestId('restore-file'));

  await expect(getVisibleText(page, /^Restoring this backup would change nothing/)).toBeVisible();
  await expect(page.getByTestId('import-confirm')).toHaveCount(0);
});

test('a CSV export imports back equal', async ({ page }) => {
  await openApp(page, { path: '/settings', entries });
  const csv = await downloadFile(page, page.getByTestId('export-csv'));
  await page.getByTestId('clear-journal').click();
  await page.getByTestId('clear-confirm').click();
  await chooseFile(page, csv);
  await confirmImport(page);

  expect(new Set((await readStoredData(page)).entries)).toEqual(new Set(entries));
});

for (const fileName of readdirSync(IMPORT_FIXTURE_DIRECTORY).filter((name) => name[0] !== '.')) {
  test(`${fileName} stores the entries that its preview counts`, async ({ page }) => {
    await openApp(page, { path: '/settings' });
    await chooseFile(page, readFixtureUpload(fileName));
    await page.getByTestId('import-confirm').waitFor();
    for (const question of await page.getByRole('radiogroup').all()) {
      await question.getByRole('radio').last().click();
    }
    await expect(page.getByTestId('import-confirm')).toBeEnabled();
    const newCount = await readCount(page, 'new');
    await confirmImport(page);

    expect(newCount).toBeGreaterThan(0);
    expect((await readStoredData(page)).entries).toHaveLength(newCount);
  });
}

test('3,000 check-ins earn every stamp and open in the journal', async ({ page }) => {
  await openApp(page, { path: '/passport' });
  await page.getByTestId('open-settings').click();
  await chooseFile(page, createCheckInUpload(3000));
  await confirmImport(page);
  await expect(getVisibleText(page, '3,000 tastings were added to your journal.')).toBeVisible();
  await expect(getVisibleText(page, '8 stamps earned')).toBeVisible();

  await page.getByTestId('import-done').click();
  await expect(page.getByTestId('entry-row').first()).toContainText('Batch 3000');
});

test('the same file again has nothing new', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await chooseFile(page, readFixtureUpload('untappd.csv'));
  await confirmImport(page);
  await getButton(page, 'Back').click();
  await chooseFile(page, readFixtureUpload('untappd.csv'));

  expect([await readCount(page, 'new'), await readCount(page, 'existing')]).toEqual([0, 6]);
  await expect(page.getByTestId('import-confirm')).toHaveCount(0);
});

test('confirming with an open question scrolls to it', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await chooseFile(page, readFixtureUpload('own-sheet-out-of-ten.csv'));
  await getButton(page, /^Rating scale/).scrollIntoViewIfNeeded();
  const question = page.getByRole('radiogroup', { name: /^Which comes first/ });
  await expect(question).not.toBeInViewport();

  await page.getByTestId('import-confirm').click();
  await expect(question).toBeInViewport({ ratio: 1 });
});

test('an oversize file is refused, and another can be chosen', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await chooseFile(page, createUpload('large.csv', Buffer.alloc(OVERSIZE_BYTE_COUNT, 'Beer\n')));
  await expect(page.getByRole('alert')).toContainText('This file is over 25 MB.');

  await chooseFile(page, readFixtureUpload('untappd.csv'), getButton(page, 'Choose another file'));
  await expect(page.getByTestId('import-confirm')).toHaveText('Import 6 tastings');
});

test('an import that fills the storage reports how many entries it stored', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await chooseFile(page, createOverQuotaUpload());
  await confirmImport(page);
  const message = await page.getByRole('alert').innerText();

  const storedCount = (await readStoredData(page)).entries.length;
  expect(storedCount).toBeGreaterThan(0);
  expect(storedCount).toBeLessThan(3000);
  expect(message).toContain(`${storedCount.toLocaleString('en')} of 3,000 tastings saved.`);
});
