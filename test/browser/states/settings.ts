import type { Page } from '@playwright/test';

import { createEntry } from '@/test/support/entryFactory';

import { getButton, getVisibleText, openApp } from '../support/actions';
import {
  chooseFile,
  confirmImport,
  createCheckInUpload,
  createOverQuotaUpload,
  createUpload,
  downloadFile,
  readFixtureUpload,
} from '../support/transfer';
import type { ScreenState } from './screenState';

const SHEET_WITH_BAD_ROWS = [
  'Beer,Brewery,Style,Rating,Date',
  'Low Tide,Harbor Lane,Gose,4,2024-03-04',
  ',Old Mill,Irish Stout,4,2024-03-05',
  'Night Ferry,Old Mill,Irish Stout,great,2024-03-06',
  'Second Sun,Northfield,Hazy IPA,3.5,2024-02-31',
  'Field Day,Northfield,Saison,4,last summer',
].join('\n');

function createState(name: string, path: string, open: ScreenState['open']): ScreenState {
  return {
    name,
    async open(page) {
      // Entries without a style leave every stamp for an import to earn.
      await openApp(page, { path, entries: Array.from({ length: 12 }, () => createEntry()) });
      await open(page);
    },
  };
}

async function openPreview(page: Page, file = readFixtureUpload('untappd.csv')) {
  await chooseFile(page, file);
  await page.getByTestId('import-count-new').waitFor();
}

function openBackupPreview(page: Page) {
  return openPreview(page, readFixtureUpload('backup.json', 'test/fixtures/format-1'));
}

export const settingsStates: ScreenState[] = [
  createState('settings', '/settings', (page) => page.getByTestId('export-backup').waitFor()),
  createState('settings-usage-counts-off', '/settings', async (page) => {
    await page.getByRole('switch', { name: /^Share usage counts/ }).click();
    await getVisibleText(page, /^Please drink responsibly/).scrollIntoViewIfNeeded();
  }),
  createState('settings-backed-up', '/settings', async (page) => {
    await downloadFile(page);
    await getVisibleText(page, 'Last backup: Today').waitFor();
  }),
  createState('settings-appearance', '/settings', async (page) => {
    await getButton(page, /^Appearance/).click();
    await page.getByRole('radio', { name: 'Dark' }).waitFor();
  }),
  createState('settings-clear-journal', '/settings', async (page) => {
    await page.getByTestId('clear-journal').click();
    await page.getByTestId('clear-confirm').waitFor();
  }),
  createState('privacy', '/settings/privacy', (page) => page.getByRole('switch').last().waitFor()),
  createState('privacy-events', '/settings/privacy', (page) =>
    getVisibleText(page, 'You search the styles').scrollIntoViewIfNeeded(),
  ),
  createState('about', '/settings/about', (page) => getVisibleText(page, 'Credits').waitFor()),
  createState('import-no-file', '/settings/import', (page) =>
    getButton(page, 'Choose a file').waitFor(),
  ),
  createState('import-reading', '/settings', async (page) => {
    await page.evaluate('void (Blob.prototype.text = () => new Promise(() => {}))');
    await chooseFile(page, readFixtureUpload('untappd.csv'));
    await getVisibleText(page, 'Reading your file').waitFor();
  }),
  createState('import-unreadable', '/settings', async (page) => {
    await chooseFile(page, createUpload('beers.xlsx', 'PK\x03\x04'));
    await getButton(page, 'Choose another file').waitFor();
  }),
  createState('import-preview', '/settings', (page) => openPreview(page)),
  createState('import-skipped-rows', '/settings', (page) =>
    openPreview(page, createUpload('beers.csv', SHEET_WITH_BAD_ROWS)),
  ),
  createState('import-questions', '/settings', (page) =>
    openPreview(page, readFixtureUpload('own-sheet-out-of-ten.csv')),
  ),
  createState('import-unanswered-question', '/settings', async (page) => {
    await openPreview(page, readFixtureUpload('own-sheet-out-of-ten.csv'));
    await page.getByRole('radio', { name: 'Day', exact: true }).click();
    await page.getByTestId('import-confirm').click();
    await page.getByRole('alert').waitFor();
  }),
  createState('import-columns', '/settings', async (page) => {
    await openPreview(page);
    await getButton(page, /^Rating scale/).scrollIntoViewIfNeeded();
  }),
  createState('import-column-sheet', '/settings', async (page) => {
    await openPreview(page, readFixtureUpload('own-sheet-out-of-ten.csv'));
    await page.getByTestId('import-column-rating').click();
    await page.getByRole('radio', { name: 'None' }).waitFor();
  }),
  createState('import-progress', '/settings', async (page) => {
    await openPreview(page, createCheckInUpload(3000));
    // The merge resumes on a zero-delay timer. Dropping those timers suspends it once it has begun.
    await page.evaluate(`{
      window.setRealTimeout = setTimeout;
      const hasProgress = () => document.querySelector('[role=progressbar]')?.ariaValueNow > 0;
      void (window.setTimeout = (callback, delay) =>
        delay === 0 && hasProgress() ? 0 : setRealTimeout(callback, delay));
    }`);
    await page.getByTestId('import-confirm').click();
    await getVisibleText(page, /^[1-9][\d,]* of 3,000$/).waitFor();
    // axe needs zero-delay timers too.
    await page.waitForTimeout(500);
    await page.evaluate('void (window.setTimeout = setRealTimeout)');
  }),
  createState('import-done', '/settings', async (page) => {
    await openPreview(page);
    await confirmImport(page);
  }),
  createState('import-storage-full', '/settings', async (page) => {
    await openPreview(page, createOverQuotaUpload());
    await confirmImport(page);
  }),
  createState('import-nothing-new', '/settings', async (page) => {
    await openPreview(page);
    await confirmImport(page);
    await getButton(page, 'Back').click();
    await openPreview(page);
  }),
  createState('restore-preview', '/settings', openBackupPreview),
  createState('restore-done', '/settings', async (page) => {
    await openBackupPreview(page);
    await confirmImport(page);
  }),
];
