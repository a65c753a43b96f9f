import type { Page } from '@playwright/test';

import { getButton, getVisibleText, openApp } from '../support/actions';
import { addComparedStyles } from '../support/compare';
import type { ScreenState } from './screenState';

async function openCompare(page: Page, styleIds: string[]) {
  await openApp(page, { path: '/compare' });
  await getVisibleText(page, 'Nothing to compare yet').waitFor();
  await addComparedStyles(page, styleIds);
}

export const compareStates: ScreenState[] = [
  { name: 'compare-empty', open: (page) => openCompare(page, []) },
  { name: 'compare-one', open: (page) => openCompare(page, ['dubbel']) },
  { name: 'compare-two', open: (page) => openCompare(page, ['dubbel', 'tripel']) },
  {
    name: 'compare-three',
    open: (page) => openCompare(page, ['dunkelweizen', 'hazy-ipa', 'international-pale-lager']),
  },
  {
    name: 'compare-picker',
    async open(page) {
      await openCompare(page, ['dubbel']);
      await getButton(page, 'Add another style').click();
      await page.getByTestId('style-picker-search').waitFor();
    },
  },
];
