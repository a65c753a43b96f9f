import { addDays } from 'date-fns/addDays';

import { CANNED_RECOMMENDATIONS } from '@/test/standIns/fakeGuideClient';

import { getButton, getVisibleText, launchApp } from './support/actions';
import { expect, test } from './support/fixtures';
import { openGuide, sendGuideRequest, stubGuideReply } from './support/guide';

test.describe('offline', () => {
  test.use({ expectedConsoleError: /ERR_INTERNET_DISCONNECTED/ });

  test('acceptance 9: a send shows the message and keeps the draft and counter', async ({
    page,
    context,
  }) => {
    await openGuide(page);
    await context.setOffline(true);
    await sendGuideRequest(page, 'Something for mussels');

    await expect(getVisibleText(page, "You're offline")).toBeVisible();
    await expect(page.getByTestId('guide-input')).toHaveValue('Something for mussels');
    await expect(getVisibleText(page, '10 of 10 left today')).toBeVisible();
  });

  test('the kept draft is answered after reconnecting', async ({ page, context }) => {
    await openGuide(page);
    await context.setOffline(true);
    await sendGuideRequest(page, 'Something for mussels');
    await getVisibleText(page, "You're offline").waitFor();

    await context.setOffline(false);
    await page.getByTestId('guide-send').click();
    await expect(getVisibleText(page, '9 of 10 left today')).toBeVisible();
  });
});

test('acceptance 10: the last request disables Send until the next day', async ({ page }) => {
  await page.clock.install();
  await openGuide(page);
  for (const remaining of [1, 0]) {
    await stubGuideReply(page, { recommendations: CANNED_RECOMMENDATIONS, remaining });
    await sendGuideRequest(page, 'Something for mussels');
    await expect(getVisibleText(page, `${remaining} of 10 left today`)).toBeVisible();
  }
  await page.getByTestId('guide-input').fill('One more');
  await expect(getVisibleText(page, 'Daily limit reached, back tomorrow')).toBeVisible();
  await expect(page.getByTestId('guide-send')).toBeDisabled();

  await page.clock.setSystemTime(addDays(new Date(), 1));
  await expect(getVisibleText(page, '10 of 10 left today')).toBeVisible();
  await expect(page.getByTestId('guide-send')).toBeEnabled();
});

test('acceptance 11: an unknown styleId is dropped and the valid one is shown', async ({
  page,
}) => {
  await openGuide(page);
  await stubGuideReply(page, { recommendations: CANNED_RECOMMENDATIONS, remaining: 9 });
  await sendGuideRequest(page, 'Something for mussels');
  await expect(page.getByTestId(/^guide-card-/)).toHaveText([/Witbier/]);
});

test('the real server answers a request with notes, and the answer survives a relaunch', async ({
  page,
}) => {
  await openGuide(page, { notesDisclosureSeen: false });
  await getButton(page, 'Mushroom risotto tonight').click();
  await page.getByTestId('guide-input').press('Enter');
  await getButton(page, 'Send with notes').click();
  await expect(page.getByTestId(/^guide-card-/)).toHaveCount(3);

  await launchApp(page, '/guide');
  await expect(getVisibleText(page, '9 of 10 left today')).toBeVisible();
  await page
    .getByTestId(/^guide-card-/)
    .first()
    .click();
  await expect(page.getByTestId('style-detail')).toBeVisible();
});

test('the thread scrolls to the latest question', async ({ page }) => {
  await openGuide(page);
  for (const [index, text] of ['Mussels', 'Beef stew', 'Chocolate cake'].entries()) {
    await sendGuideRequest(page, text);
    await getVisibleText(page, `${9 - index} of 10 left today`).waitFor();
  }
  await expect(getVisibleText(page, 'Chocolate cake')).toBeInViewport();

  await launchApp(page, '/guide');
  await expect(getVisibleText(page, 'Chocolate cake')).toBeInViewport();
});
