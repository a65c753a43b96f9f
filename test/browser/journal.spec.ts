import { generateEntries } from '@/dev/generatedJournal';
import { createEntry } from '@/test/support/entryFactory';

import {
  getButton,
  getVisibleText,
  launchApp,
  openApp,
  saveEntryForm,
  selectStyleFilter,
  swipeLeft,
  tapStar,
} from './support/actions';
import { expect, test } from './support/fixtures';

/** Counts pointer presses, and each time that typing starts in a newly focused field. */
async function startCountingInput(page) {
  await page.evaluate(() => {
    window.inputCounts = { tapCount: 0, typedFieldCount: 0 };
    addEventListener('pointerdown', () => window.inputCounts.tapCount++, true);
    addEventListener(
      'input',
      ({ target }) => target.value.length === 1 && window.inputCounts.typedFieldCount++,
      true,
    );
  });
  return () => page.evaluate(() => window.inputCounts);
}

test('the core job: filter, read, log, restart, and the tasting is there', async ({ page }) => {
  await launchApp(page);
  await page.getByTestId('age-yes').click();
  await selectStyleFilter(page, 'Flavor', 'Dark fruit');
  await selectStyleFilter(page, 'Origin', 'Belgium');
  await page.getByTestId('style-card-dubbel').click();
  await getButton(page, 'Log a tasting').click();
  await saveEntryForm(page, 'Cloister Brown');

  await launchApp(page);
  await page.getByTestId('tab-journal').click();
  await expect(page.getByTestId('entry-row')).toHaveAccessibleName(
    'Cloister Brown, Dubbel, 4 out of 5 stars, Today',
  );
});

test('acceptance 2: an empty journal offers Log a tasting', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('tab-journal').click();
  await expect(getVisibleText(page, 'No tastings yet')).toBeVisible();
  await expect(getButton(page, 'Log a tasting')).toBeVisible();
});

test('acceptance 4: an empty name blocks Save and shows an error', async ({ page }) => {
  await openApp(page, { path: '/style/gose' });
  await getButton(page, 'Log a tasting').click();
  await tapStar(page, 4);
  await page.getByTestId('entry-save').click();
  await expect(getVisibleText(page, 'Beer name is required.')).toBeVisible();
  await expect(page.getByTestId('entry-name')).toHaveAttribute('aria-invalid', 'true');
});

test('a new entry takes 3 taps and the name', async ({ page }) => {
  await openApp(page, { path: '/journal' });
  const getInputCounts = await startCountingInput(page);
  await page.getByTestId('journal-add').click();
  await expect(page.getByTestId('entry-name')).toBeFocused();
  await page.keyboard.type('Low Tide');
  await tapStar(page, 4);
  await page.getByTestId('entry-save').click();
  await expect(page.getByTestId('entry-row')).toContainText('Low Tide');
  expect(await getInputCounts()).toEqual({ tapCount: 3, typedFieldCount: 1 });
});

test('a flight of four, offline, takes 14 taps and 5 typed fields', async ({ page, context }) => {
  const beerNames = ['Low Tide Gose', 'Night Ferry Dry Stout', 'Second Sun NEIPA', 'Dock Kölsch'];
  await openApp(page, { path: '/journal', settings: { analyticsEnabled: false } });
  await context.setOffline(true);
  const getInputCounts = await startCountingInput(page);
  await page.getByTestId('journal-add').click();

  for (const [index, beerName] of beerNames.entries()) {
    await expect(page.getByTestId('entry-name')).toBeFocused();
    await expect(page.getByTestId('entry-name')).toHaveValue('');
    await page.keyboard.type(beerName);
    if (index === 0) {
      await page.getByTestId('entry-brewery').click();
      await page.keyboard.type('Harbor Lane');
    }
    await page.getByTestId('style-suggestion').click();
    await tapStar(page, 4);
    await page.getByTestId(index === 3 ? 'entry-save' : 'entry-add-another').click();
  }

  for (const styleName of ['Gose', 'Irish Stout', 'Hazy IPA', 'Kölsch']) {
    await expect(getVisibleText(page, `Harbor Lane · ${styleName}`)).toBeVisible();
  }
  expect(await getInputCounts()).toEqual({ tapCount: 14, typedFieldCount: 5 });
});

test('a swiped entry is deleted after confirmation and returns with Undo', async ({ page }) => {
  await openApp(page, { path: '/journal', entries: [createEntry()] });
  await swipeLeft(page.getByTestId('entry-row'));
  await page.getByTestId('delete-confirm').click();
  await expect(getVisibleText(page, 'No tastings yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('entry-row')).toContainText('Low Tide');
});

test('a row still opens after a canceled swipe', async ({ page }) => {
  await openApp(page, { path: '/journal', entries: [createEntry()] });
  await swipeLeft(page.getByTestId('entry-row'));
  await getButton(page, 'Cancel').click();
  await page.getByTestId('entry-row').click();
  await expect(page.getByTestId('entry-name')).toHaveValue('Low Tide');
});

test('a half-written entry survives the app being killed', async ({ page }) => {
  await openApp(page, { path: '/entry/new' });
  await page.getByTestId('entry-note').fill('Lime and a pinch of');
  await launchApp(page, '/journal');
  await page.getByTestId('journal-add').click();
  await expect(page.getByTestId('entry-note')).toHaveValue('Lime and a pinch of');
});

test('two tabs that each save keep both entries', async ({ page, context }) => {
  await openApp(page, { path: '/entry/new' });
  const secondPage = await context.newPage();
  await launchApp(secondPage, '/entry/new');
  await saveEntryForm(page, 'First Tab');
  await saveEntryForm(secondPage, 'Second Tab');
  await launchApp(page, '/journal');
  await expect(page.getByTestId('entry-row')).toHaveCount(2);
});

test('the oldest of 200 entries is reached by scrolling, with few rows mounted', async ({
  page,
}) => {
  const oldestEntry = createEntry({ beerName: 'The Very First', date: '2001-01-01' });
  await openApp(page, { path: '/journal', entries: [...generateEntries(199), oldestEntry] });
  await page.getByTestId('entry-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(page.getByText('The Very First')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await page.getByTestId('entry-row').count()).toBeLessThan(80);
});

test('a double tap on "Save and add another" shows no error on the next form', async ({ page }) => {
  await openApp(page, { path: '/entry/new' });
  await page.getByTestId('entry-name').fill('Low Tide');
  await tapStar(page, 4);
  await page.getByTestId('entry-add-another').dblclick({ delay: 40 });
  await expect(page.getByTestId('entry-name')).toHaveValue('');
  await expect(page.getByRole('alert')).toHaveCount(0);
});
