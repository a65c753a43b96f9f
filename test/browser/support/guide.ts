import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createSampleEntries } from '@/dev/sampleJournal';

import { openApp } from './actions';

/** Read at call time, because the global setup sets `SERVER_URL`. */
export function getGuideUrl() {
  return `${process.env.SERVER_URL}/guide`;
}

/** Each call uses a new `installId`, so tests do not share the server's daily limit. */
export async function openGuide(page: Page, { notesDisclosureSeen = true } = {}) {
  await openApp(page, {
    path: '/guide',
    entries: createSampleEntries(new Date()),
    settings: { installId: randomUUID(), notesDisclosureSeen },
  });
  await page.getByTestId('guide-input').waitFor();
}

export async function stubGuideReply(page: Page, json: object, status = 200) {
  await page.route(getGuideUrl(), (route) => route.fulfill({ status, json }));
}

export async function sendGuideRequest(page: Page, text: string) {
  await page.getByTestId('guide-input').fill(text);
  await page.getByTestId('guide-send').click();
}
