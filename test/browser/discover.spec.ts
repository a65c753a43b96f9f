import { PAIRING_NOTES, WEEKLY_STORIES } from '@/content/stories';

import { openApp } from './support/actions';
import { expect, test } from './support/fixtures';

test.describe('offline', () => {
  test.use({ expectedConsoleError: /ERR_INTERNET_DISCONNECTED/ });

  test('the cover story opens with its illustration and leads to a style', async ({
    page,
    context,
  }) => {
    await page.clock.install({ time: '2026-10-12T12:00' });
    await openApp(page);
    await context.setOffline(true);
    await page.getByTestId('tab-discover').click();
    await page.getByTestId('cover-story').click();

    const article = page.getByTestId('story-article');
    await expect(article).toContainText(WEEKLY_STORIES[0].body.split('\n\n').at(-1)!);
    await expect(article.locator('img').first()).not.toHaveJSProperty('naturalWidth', 0);
    await article
      .getByTestId(/^story-card-/)
      .first()
      .click();
    await expect(page.getByTestId('style-detail')).toBeVisible();
  });
});

test('the Tab key reaches the last note and the oldest of 52 stories', async ({ page }) => {
  await page.clock.install({ time: `${WEEKLY_STORIES.at(-1)!.weekStart}T12:00` });
  await openApp(page, { path: '/discover' });
  const testIds = [
    ...PAIRING_NOTES.map(({ id }) => `note-card-${id}`),
    ...WEEKLY_STORIES.slice(0, -1)
      .map(({ id }) => `story-row-${id}`)
      .reverse(),
  ];
  await page.getByTestId(testIds[0]!).focus();
  for (const testId of testIds.slice(1)) {
    await page.getByTestId(testId).waitFor();
    await page.keyboard.press('Tab');
    await expect(page.getByTestId(testId)).toBeFocused();
  }
});
