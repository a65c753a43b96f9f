import type { Page } from '@playwright/test';

import { CANNED_RECOMMENDATIONS } from '@/test/standIns/fakeGuideClient';

import { getVisibleText } from '../support/actions';
import { getGuideUrl, openGuide, sendGuideRequest, stubGuideReply } from '../support/guide';
import type { ScreenState } from './screenState';

const REQUEST_TEXT = 'Mushroom risotto tonight. Something dark, but not heavy.';

function createReplyState(
  name: string,
  expectedText: string | RegExp,
  preparePage?: (page: Page) => Promise<unknown>,
): ScreenState {
  return {
    name,
    async open(page) {
      await openGuide(page);
      await preparePage?.(page);
      await sendGuideRequest(page, REQUEST_TEXT);
      await getVisibleText(page, expectedText).waitFor();
    },
  };
}

export const guideStates: ScreenState[] = [
  { name: 'guide-empty', open: (page) => openGuide(page) },
  {
    name: 'guide-disclosure',
    async open(page) {
      await openGuide(page, { notesDisclosureSeen: false });
      await sendGuideRequest(page, REQUEST_TEXT);
      await getVisibleText(page, 'Send without').waitFor();
    },
  },
  createReplyState('guide-loading', 'Looking over the taps…', (page) =>
    page.route(getGuideUrl(), () => {}),
  ),
  createReplyState('guide-answer', /I’d pour for you$/),
  {
    name: 'guide-declined',
    async open(page) {
      await openGuide(page);
      const response = page.waitForResponse(getGuideUrl());
      await sendGuideRequest(page, 'How do I fix my printer?');
      const { message } = await (await response).json();
      await getVisibleText(page, message).waitFor();
    },
  },
  createReplyState('guide-no-match', /couldn't match a style/, (page) =>
    stubGuideReply(page, { recommendations: [], remaining: 10 }),
  ),
  createReplyState('guide-failed', 'Retry', (page) => stubGuideReply(page, {})),
  createReplyState('guide-limit-reached', 'Daily limit reached, back tomorrow', (page) =>
    stubGuideReply(page, { recommendations: CANNED_RECOMMENDATIONS, remaining: 0 }),
  ),
  createReplyState('guide-offline', "You're offline", async (page) => {
    // Unlike `setOffline`, this ends with the page and logs no failed analytics request.
    await page.evaluate(() => void Object.defineProperty(navigator, 'onLine', { value: false }));
    // The dev entry point always reports online, so there the request itself must fail.
    await page.route(getGuideUrl(), (route) => route.abort());
  }),
];
