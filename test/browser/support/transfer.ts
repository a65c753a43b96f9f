import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { unparse } from 'papaparse';

import { STYLES } from '@/content/styles';
import { addLocalDays } from '@/data/dates';

type UploadFile = { name: string; mimeType: string; buffer: Buffer };

export const IMPORT_FIXTURE_DIRECTORY = 'test/fixtures/import';

export function createUpload(name: string, contents: string | Buffer): UploadFile {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) };
}

export function readFixtureUpload(name: string, directory = IMPORT_FIXTURE_DIRECTORY): UploadFile {
  return createUpload(name, readFileSync(`${directory}/${name}`));
}

/** Returns an Untappd CSV export that cycles through the catalog's styles. */
export function createCheckInUpload(checkInCount: number, comment = 'Crisp and dry'): UploadFile {
  const checkIns = Array.from({ length: checkInCount }, (_, index) => ({
    beer_name: `Batch ${index + 1}`,
    brewery_name: 'Harbor Lane',
    beer_type: STYLES[index % STYLES.length]!.name,
    comment,
    rating_score: 3 + (index % 5) / 2,
    created_at: `${addLocalDays('2015-01-01', Math.floor(index / 2))} 20:00:00`,
    checkin_id: 100_000 + index,
  }));
  return createUpload('check-ins.csv', unparse(checkIns));
}

/** Its entries need more than the 5,242,880 characters that Chromium's localStorage holds. */
export function createOverQuotaUpload(): UploadFile {
  return createCheckInUpload(3000, 'Crisp and dry. '.repeat(130));
}

export async function chooseFile(
  page: Page,
  file: UploadFile,
  trigger = page.getByTestId('import-file'),
) {
  const fileChooser = page.waitForEvent('filechooser');
  await trigger.click();
  await (await fileChooser).setFiles(file, { timeout: 60_000 });
}

export async function confirmImport(page: Page) {
  await page.getByTestId('import-confirm').click();
  await page.getByTestId('import-done').waitFor({ timeout: 60_000 });
}

export async function downloadFile(
  page: Page,
  trigger = page.getByTestId('export-backup'),
): Promise<UploadFile> {
  const pendingDownload = page.waitForEvent('download');
  await trigger.click();
  const download = await pendingDownload;
  return createUpload(download.suggestedFilename(), readFileSync(await download.path()));
}
