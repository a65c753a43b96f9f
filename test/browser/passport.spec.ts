import { createSampleEntries } from '@/dev/sampleJournal';
import { FAMILY_ENTRIES } from '@/test/support/familyEntries';

import {
  getButton,
  getVisibleText,
  launchApp,
  openApp,
  saveEntryForm,
  tapStar,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function logLager(page) {
  await page.getByTestId('tab-styles').click();
  await page.getByTestId('style-card-american-lager').click();
  await getButton(page, 'Log a tasting').click();
  await saveEntryForm(page, 'Harbor Light');
  await getButton(page, 'Back').click();
}

test.describe('when the UTC date is ahead of the local date', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('acceptance 5: a first lager shows 1 of 8 and a stamp dated today', async ({ page }) => {
    await page.clock.install({ time: new Date('2027-01-08T22:00:00-08:00') });
    await openApp(page, { path: '/passport' });
    await expect(getVisibleText(page, '0 of 8 families')).toBeVisible();

    await logLager(page);
    await page.getByTestId('tab-passport').click();

    await expect(getVisibleText(page, '1 of 8 families')).toBeVisible();
    await expect(getButton(page, 'Lager stamp, earned Jan 8, 2027')).toContainText('JAN 8, 2027');
  });
});

test('acceptance 6: deleting the only entry of a family locks its stamp and clears the completion', async ({
  page,
}) => {
  await openApp(page, { path: '/passport', entries: FAMILY_ENTRIES });
  await expect(getVisibleText(page, 'Page 1 complete · May 18, 2026')).toBeVisible();

  await page.getByTestId('tab-journal').click();
  await page.getByTestId('entry-row').filter({ hasText: 'House Sour & Wild' }).click();
  await page.getByTestId('entry-delete').click();
  await page.getByTestId('delete-confirm').click();
  await page.getByTestId('tab-passport').click();

  await expect(getVisibleText(page, '7 of 8 families')).toBeVisible();
  await expect(getButton(page, 'Sour & Wild stamp, locked')).toBeVisible();
  await expect(page.getByText('Page 1 complete')).toHaveCount(0);
  await expect(page.getByTestId('page-seal')).toHaveCount(0);
});

test('the completion animation waits while the Passport is in the background', async ({ page }) => {
  await openApp(page, { path: '/passport', entries: FAMILY_ENTRIES.slice(1) });
  await logLager(page);
  await expect(page.getByTestId('completion-confetti')).toHaveCount(0);

  await page.getByTestId('tab-passport').click();
  await expect(page.getByTestId('completion-confetti')).toBeVisible();
});

test('the completion animation scrolls the page into view', async ({ page }) => {
  await openApp(page, { path: '/passport', entries: FAMILY_ENTRIES.slice(1) });
  await page.getByTestId('best-rated-entry').last().scrollIntoViewIfNeeded();
  await logLager(page);

  await page.getByTestId('tab-passport').click();
  await expect(page.getByTestId('page-seal')).toBeInViewport();
});

test('the completion animation does not replay after a relaunch', async ({ page }) => {
  await openApp(page, { entries: FAMILY_ENTRIES });
  await page.getByTestId('tab-passport').click();
  await expect(page.getByTestId('completion-confetti')).toBeVisible();

  await launchApp(page);
  await page.getByTestId('tab-passport').click();
  await expect(page.getByTestId('page-seal')).toBeVisible();
  expect(await page.getByTestId('completion-confetti').count()).toBe(0);
});

test('a landing stamp leaves the name field focused and uncovered', async ({ page }) => {
  await openApp(page, { path: '/entry/new?styleId=saison' });
  const nameField = page.getByTestId('entry-name');
  await nameField.fill('Hayloft');
  await tapStar(page, 4);
  await page.getByTestId('entry-add-another').click();

  const landing = page.getByTestId('stamp-landing');
  await expect(landing).toHaveCSS('opacity', '1');
  const { y, height } = (await landing.boundingBox())!;
  expect(y + height).toBeLessThanOrEqual((await nameField.boundingBox())!.y);
  await expect(nameField).toBeFocused();
});

test('a landing stamp is opaque from its first frame when motion is reduced', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { path: '/entry/new?styleId=saison' });
  const initialOpacity = page.waitForFunction(() => {
    const landing = document.querySelector('[data-testid=stamp-landing]');
    return landing && getComputedStyle(landing).opacity;
  });
  await saveEntryForm(page, 'Hayloft');
  expect(await (await initialOpacity).jsonValue()).toBe('1');
});

test.describe('offline', () => {
  // Chromium requests the favicon again when the URL changes.
  test.use({ expectedConsoleError: /ERR_INTERNET_DISCONNECTED/ });

  test('the Passport shows its stamps, suggestions, palate and family sheet', async ({
    page,
    context,
  }) => {
    await openApp(page, {
      entries: createSampleEntries(new Date()),
      settings: { analyticsEnabled: false },
    });
    await context.setOffline(true);

    await page.getByTestId('tab-passport').click();
    await expect(getVisibleText(page, '5 of 8 families')).toBeVisible();
    await expect(page.getByTestId(/^drink_next-card-/)).toHaveCount(3);
    await expect(getVisibleText(page, '11 of 50 styles tried')).toBeVisible();
    await page.getByTestId('stamp-wheat').click();
    await expect(getVisibleText(page, '3 of 4 tasted')).toBeVisible();
  });
});
