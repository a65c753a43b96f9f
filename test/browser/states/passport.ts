import type { Page } from '@playwright/test';

import { STYLES } from '@/content/styles';
import type { TastingEntry } from '@/data/journal/types';
import { createSampleEntries } from '@/dev/sampleJournal';
import { createStorageSnapshot } from '@/dev/storageSnapshot';
import { seedLocalStorage } from '@/scripts/support/chromium';
import { getShardKey } from '@/services/storage/shards';
import { createEntry } from '@/test/support/entryFactory';
import { FAMILY_ENTRIES } from '@/test/support/familyEntries';

import { getVisibleText, launchApp, openApp, tapStar } from '../support/actions';
import type { ScreenState } from './screenState';

const sampleEntries = createSampleEntries(new Date());
const allStyleEntries = STYLES.map(({ id, name }, index) =>
  createEntry({ beerName: `House ${name}`, styleId: id, rating: 3 + (index % 5) / 2 }),
);

async function scrollToHeading(page: Page, text: string) {
  await getVisibleText(page, text).evaluate((heading) => heading.scrollIntoView());
}

function createScrolledState(name: string, entries: TastingEntry[], heading: string): ScreenState {
  return {
    name,
    async open(page) {
      await openApp(page, { path: '/passport', entries });
      await getVisibleText(page, 'Your palate').waitFor();
      await scrollToHeading(page, heading);
    },
  };
}

function createSheetState(name: string, familyId: string): ScreenState {
  return {
    name,
    async open(page) {
      await openApp(page, { path: '/passport', entries: sampleEntries });
      await page.getByTestId(`stamp-${familyId}`).click();
    },
  };
}

export const passportStates: ScreenState[] = [
  {
    name: 'passport',
    open: (page) => openApp(page, { path: '/passport', entries: sampleEntries }),
  },
  { name: 'passport-empty', open: (page) => openApp(page, { path: '/passport' }) },
  {
    name: 'passport-complete',
    async open(page) {
      await openApp(page, { path: '/passport', entries: FAMILY_ENTRIES });
      await page.getByTestId('page-seal').waitFor();
      await page.getByTestId('completion-confetti').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'passport-load-failed',
    async open(page) {
      const snapshot = await createStorageSnapshot({ entries: sampleEntries });
      await seedLocalStorage(page, { ...snapshot, [getShardKey('any')]: '{"version":2}' });
      await launchApp(page, '/passport');
    },
  },
  createSheetState('passport-family-earned', 'wheat'),
  createSheetState('passport-family-locked', 'abbey-farmhouse'),
  createScrolledState('passport-first-styles', [], 'Drink next'),
  createScrolledState('passport-drink-next', sampleEntries, 'Drink next'),
  createScrolledState('passport-palate', sampleEntries, 'Your palate'),
  createScrolledState('passport-favorites', sampleEntries, 'Favorite flavors'),
  createScrolledState('passport-all-tasted', allStyleEntries, 'Drink next'),
  {
    name: 'style-drink-next',
    async open(page) {
      await openApp(page, { path: '/style/dubbel', entries: sampleEntries });
      await scrollToHeading(page, 'Drink next');
    },
  },
  {
    name: 'stamp-landing',
    async open(page) {
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await openApp(page, { path: '/entry/new?styleId=saison' });
      await page.getByTestId('entry-name').fill('Hayloft');
      await tapStar(page, 4);
      // Drops the dismiss timer, so that the card stays on screen for as long as the checks take.
      await page.evaluate(`{
        const setNativeTimeout = setTimeout;
        window.setTimeout = (callback, delayMs) => delayMs > 2000 ? 0 : setNativeTimeout(callback, delayMs);
        void 0;
      }`);
      await page.getByTestId('entry-add-another').click();
      await page.getByTestId('stamp-landing').waitFor();
    },
  },
];
