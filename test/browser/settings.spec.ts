import { createEntry } from '@/test/support/entryFactory';

import { getButton, getVisibleText, launchApp, openApp } from './support/actions';
import { expect, test } from './support/fixtures';
import { downloadFile } from './support/transfer';

test('acceptance 12: °F in Settings shows the serving temperature in °F', async ({ page }) => {
  await openApp(page, { path: '/passport' });
  await page.getByTestId('open-settings').click();
  await getVisibleText(page, '°F').click();
  await getButton(page, 'Back').click();
  await page.getByTestId('tab-styles').click();
  await page.getByTestId('style-card-german-pils').click();

  await expect(getVisibleText(page, /^[34]\d–[45]\d °F$/)).toBeVisible();
  await expect(getVisibleText(page, /°C/)).toHaveCount(0);
});

test('the unit selector keeps keyboard focus on the selected unit', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await page.getByRole('radio', { name: '°F' }).press('Space');
  await expect(page.getByRole('radio', { name: '°F', checked: true })).toBeFocused();

  await page.keyboard.press('ArrowLeft');
  await expect(page.getByRole('radio', { name: '°C', checked: true })).toBeFocused();
});

test('the appearance survives a relaunch', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await getButton(page, /^Appearance/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await launchApp(page, '/settings');

  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(21, 19, 15)');
});

test('About shows the version', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await getButton(page, 'About Hopstamp').click();
  await expect(getVisibleText(page, /^Version \d+\.\d+\.\d+/)).toBeVisible();
});

test.describe('Clear journal', () => {
  const entry = createEntry({ styleId: 'gose' });

  test.beforeEach(async ({ page }) => {
    await openApp(page, { path: '/settings', entries: [entry], settings: { tempUnit: 'F' } });
    await page.getByTestId('clear-journal').click();
  });

  test('offers a backup first', async ({ page }) => {
    const { buffer } = await downloadFile(page, getButton(page, 'Back up first'));
    expect(JSON.parse(buffer.toString()).entries).toEqual([entry]);
    await expect(page.getByTestId('clear-confirm')).toBeEnabled();
  });

  test('removes tastings and stamps, and keeps settings', async ({ page }) => {
    await page.getByTestId('clear-confirm').click();
    await expect(getVisibleText(page, 'Journal cleared')).toBeVisible();

    await launchApp(page, '/journal');
    await expect(getVisibleText(page, 'No tastings yet')).toBeVisible();
    await page.getByTestId('tab-passport').click();
    await expect(getVisibleText(page, '0 of 8 families')).toBeVisible();
    await page.getByTestId('open-settings').click();
    await expect(page.getByRole('radio', { name: '°F' })).toBeChecked();
  });
});
