import { createEntry } from '@/test/support/entryFactory';

import { getButton, getVisibleText, launchApp, openApp } from './support/actions';
import { expect, test } from './support/fixtures';

const MAX_TAB_COUNT = 120;

/** Presses Tab until `locator` has focus, then presses `key`. */
async function pressKeyOn(locator, key = 'Enter') {
  const { keyboard } = locator.page();
  await locator.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await locator.evaluateAll((elements) => elements.includes(document.activeElement)))
      return keyboard.press(key);
    await keyboard.press('Tab');
  }
  throw new Error(`${locator} did not receive focus within ${MAX_TAB_COUNT} Tab presses`);
}

test('the gate and a filter work by keyboard', async ({ page }) => {
  await launchApp(page);
  await pressKeyOn(page.getByTestId('age-yes'));
  await pressKeyOn(getButton(page, 'Origin'));
  await pressKeyOn(page.getByRole('checkbox', { name: /^Poland/ }), 'Space');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, '1 of 50 styles')).toBeVisible();
});

test('a slider works by keyboard', async ({ page }) => {
  await openApp(page, { path: '/filters' });
  await pressKeyOn(page.getByRole('slider', { name: 'Minimum ABV' }), 'End');
  await expect(getButton(page, 'Show 3 styles')).toBeVisible();
});

test('logging a tasting works by keyboard', async ({ page }) => {
  await openApp(page, { path: '/journal' });
  await pressKeyOn(page.getByTestId('journal-add'));
  await expect(page.getByTestId('entry-name')).toBeFocused();
  await page.keyboard.type('Low Tide');
  for (let step = 0; step < 3; step++)
    await pressKeyOn(page.getByTestId('entry-rating'), 'ArrowRight');
  await pressKeyOn(page.getByTestId('entry-save'));
  await expect(page.getByTestId('entry-row')).toHaveAccessibleName(
    'Low Tide, 1.5 out of 5 stars, Today',
  );
});

test('deleting a tasting works by keyboard', async ({ page }) => {
  await openApp(page, { path: '/journal', entries: [createEntry()] });
  await pressKeyOn(page.getByTestId('entry-row'));
  await pressKeyOn(page.getByTestId('entry-delete'));
  await pressKeyOn(page.getByTestId('delete-confirm'));
  await expect(getVisibleText(page, 'No tastings yet')).toBeVisible();
});

test('Compare is reached by keyboard', async ({ page }) => {
  await openApp(page, { path: '/style/gose' });
  await pressKeyOn(getButton(page, 'Add to compare'));
  await pressKeyOn(page.getByTestId('open-compare').filter({ visible: true }));
  await expect(page.getByRole('heading', { name: 'Compare', exact: true })).toBeVisible();
});

test('asking the Guide works by keyboard', async ({ page }) => {
  await openApp(page, { path: '/journal', settings: { notesDisclosureSeen: true } });
  await pressKeyOn(page.getByTestId('tab-guide'));
  await pressKeyOn(page.getByTestId('guide-input'), 'End');
  await page.keyboard.type('oysters');
  await pressKeyOn(page.getByTestId('guide-send'));
  await expect(page.getByTestId(/^guide-card-/).first()).toBeVisible();
});

test('backing up works by keyboard', async ({ page }) => {
  await openApp(page, { path: '/passport', entries: [createEntry()] });
  await pressKeyOn(page.getByTestId('open-settings'));
  const download = page.waitForEvent('download');
  await pressKeyOn(page.getByTestId('export-backup'));
  expect((await download).suggestedFilename()).toMatch(/\.json$/);
});
