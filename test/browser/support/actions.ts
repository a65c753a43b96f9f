import type { Locator, Page } from '@playwright/test';

import { createStorageSnapshot, type SnapshotContents } from '@/dev/storageSnapshot';
import { seedLocalStorage } from '@/scripts/support/chromium';

/** Opens `path` in an install that has passed the age gate. */
export async function openApp(
  page: Page,
  { path = '/', ...contents }: SnapshotContents & { path?: string } = {},
) {
  await seedLocalStorage(page, await createStorageSnapshot(contents));
  await launchApp(page, path);
}

/** Starts the app on what is already stored, and waits until its deferred code has loaded. */
export async function launchApp(page: Page, path = '/') {
  // The dev server puts everything in one .bundle response.
  const deferredCode = page.waitForResponse(/deferredComponents|\.bundle\?/, { timeout: 60_000 });
  await page.goto(path);
  await (await deferredCode).finished();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Covered screens stay in the DOM, so text lookups must ignore hidden matches. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Taps the center of the nth star, which selects `starCount` whole stars. */
export async function tapStar(page: Page, starCount: number) {
  const stars = page.getByTestId('entry-rating');
  const { width, height } = (await stars.boundingBox())!;
  await stars.click({ position: { x: (width * (starCount - 0.5)) / 5, y: height / 2 } });
}

/** Fills in the open entry form's required fields and saves it. */
export async function saveEntryForm(page: Page, beerName: string, starCount = 4) {
  await page.getByTestId('entry-name').fill(beerName);
  await tapStar(page, starCount);
  await page.getByTestId('entry-save').click();
  await page.getByTestId('entry-save').waitFor({ state: 'hidden' });
}

export async function longPress(locator: Locator) {
  await locator.click({ delay: 900 });
}

export async function swipeLeft(locator: Locator) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, height } = (await locator.boundingBox())!;
  await mouse.down();
  await mouse.move(x + 10, y + height / 2, { steps: 10 });
  await mouse.up();
}

/** Selects one option from a filter chip's sheet on the Styles tab. */
export async function selectStyleFilter(page: Page, groupName: string, optionName: string) {
  await getButton(page, groupName).click();
  await page.getByRole('checkbox', { name: new RegExp(`^${optionName},`) }).click();
  await page.getByTestId('show-styles').click();
}
