import { createSampleEntries } from '@/dev/sampleJournal';

import {
  getButton,
  getVisibleText,
  launchApp,
  longPress,
  openApp,
  selectStyleFilter,
} from '../support/actions';
import type { ScreenState } from './screenState';

const entries = createSampleEntries(new Date());

export const shellStates: ScreenState[] = [
  { name: 'age-gate', open: (page) => launchApp(page) },
  {
    name: 'age-gate-blocked',
    async open(page) {
      await launchApp(page);
      await page.getByTestId('age-no').click();
    },
  },
  { name: 'not-found', open: (page) => openApp(page, { path: '/unknown-route' }) },
  {
    name: 'launch-failed',
    async open(page) {
      await page.addInitScript(
        'Storage.prototype.getItem = () => { throw new Error("Simulated read failure"); }',
      );
      await launchApp(page);
    },
  },
];

export const styleStates: ScreenState[] = [
  { name: 'styles', open: (page) => openApp(page, { entries }) },
  {
    name: 'styles-filtered',
    async open(page) {
      await openApp(page, { entries });
      await selectStyleFilter(page, 'Flavor', 'Caramel');
      await getButton(page, 'Origin').click();
      await page.getByRole('checkbox', { name: /^Belgium/ }).click();
      await page.getByRole('checkbox', { name: /^Germany/ }).click();
      await page.getByTestId('show-styles').click();
    },
  },
  {
    name: 'styles-search',
    async open(page) {
      await openApp(page);
      await page.getByTestId('style-search').fill('maibock');
      await page.getByText('Closest to Maibock').first().waitFor();
    },
  },
  {
    name: 'styles-no-match',
    async open(page) {
      await openApp(page);
      await selectStyleFilter(page, 'Flavor', 'Tropical');
      await selectStyleFilter(page, 'Origin', 'Belgium');
    },
  },
  {
    name: 'styles-compare-tray',
    async open(page) {
      await openApp(page);
      await longPress(page.getByTestId('style-card-american-lager'));
      await page.getByTestId('compare-tray').waitFor();
    },
  },
  ...['Flavor', 'Origin', 'Sort'].map((sheetName): ScreenState => ({
    name: `styles-${sheetName.toLowerCase()}-sheet`,
    async open(page) {
      await openApp(page);
      await getButton(page, new RegExp(`^${sheetName}`)).click();
    },
  })),
  { name: 'filters', open: (page) => openApp(page, { path: '/filters' }) },
  {
    name: 'filters-ranges',
    async open(page) {
      await openApp(page, { path: '/filters' });
      await page.getByRole('checkbox', { name: /^5–7%/ }).click();
      await page.getByRole('slider').last().scrollIntoViewIfNeeded();
    },
  },
  { name: 'style-detail', open: (page) => openApp(page, { path: '/style/dubbel' }) },
  {
    name: 'style-detail-long-name',
    open: (page) => openApp(page, { path: '/style/international-pale-lager' }),
  },
  ...['The story', 'Nearby styles'].map((heading): ScreenState => ({
    name: `style-detail-${heading.toLowerCase().replace(' ', '-')}`,
    async open(page) {
      await openApp(page, { path: '/style/hefeweizen', entries });
      await getVisibleText(page, heading).evaluate((element) => element.scrollIntoView());
    },
  })),
  {
    name: 'style-metrics-sheet',
    async open(page) {
      await openApp(page, { path: '/style/dubbel' });
      await getButton(page, 'What are IBU, ABV and SRM?').click();
    },
  },
];
