import { getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 1: No blocks the app, and a relaunch asks again', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('age-no').click();
  await expect(getVisibleText(page, 'Not just yet')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);

  await page.reload();
  await expect(page.getByTestId('age-yes')).toBeVisible();
});

test('a deep link renders nothing from behind the gate', async ({ page }) => {
  await page.addInitScript(() => {
    window.renderedTitles = new Set();
    new MutationObserver(() => {
      document
        .querySelectorAll('h1')
        .forEach((title) => window.renderedTitles.add(title.textContent));
    }).observe(document, { childList: true, subtree: true });
  });
  await page.goto('/style/gose');
  await expect(page.getByTestId('age-yes')).toBeVisible();
  expect(await page.evaluate(() => [...window.renderedTitles])).toEqual(['Hopstamp']);
});

test('Yes is remembered after a relaunch', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('age-yes').click();
  await expect(page.getByTestId('style-search')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('style-search')).toBeVisible();
});
