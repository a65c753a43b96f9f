import type { Page } from '@playwright/test';

import { createSampleEntries } from '@/dev/sampleJournal';
import { createStorageSnapshot } from '@/dev/storageSnapshot';
import { seedLocalStorage } from '@/scripts/support/chromium';
import { getShardKey } from '@/services/storage/shards';
import { createEntry } from '@/test/support/entryFactory';

import {
  getButton,
  getVisibleText,
  launchApp,
  openApp,
  swipeLeft,
  tapStar,
} from '../support/actions';
import type { ScreenState } from './screenState';

const entries = createSampleEntries(new Date());
const longEntry = createEntry({
  beerName:
    'The Extraordinarily Long Anniversary Blend Aged In Rye, Rum And Port Barrels With Vanilla And Cacao!',
  brewery: 'Klosterbrauereigenossenschaftsverwaltungsgesellschaft',
  styleId: 'barley-wine',
  note: 'Fig, toffee and old leather. '.repeat(70).slice(0, 2000),
});
const extremeEntries = [
  longEntry,
  createEntry({
    beerName: 'בירה שחורה מהגליל',
    brewery: 'مصنع الجعة',
    note: 'طعم القهوة والشوكولاتة',
  }),
  createEntry({ beerName: '🍺🍒 Kriek 🍒🍺', rating: null, imported: {}, styleId: 'fruit-lambic' }),
];

function openJournal(page: Page) {
  return openApp(page, { path: '/journal', entries });
}

async function openJournalWithShard(page: Page, shardText: string) {
  await seedLocalStorage(page, {
    ...(await createStorageSnapshot({ entries })),
    [getShardKey('any')]: shardText,
  });
  await launchApp(page, '/journal');
}

async function openFilledForm(page: Page) {
  await openApp(page, { path: '/entry/new', entries });
  await page.getByTestId('entry-name').fill('Sea Wall Gose');
  await getButton(page, 'Harbor Lane').click();
  await tapStar(page, 4);
}

export const journalStates: ScreenState[] = [
  { name: 'journal', open: openJournal },
  { name: 'journal-empty', open: (page) => openApp(page, { path: '/journal' }) },
  {
    name: 'journal-extreme-text',
    open: (page) => openApp(page, { path: '/journal', entries: extremeEntries }),
  },
  { name: 'journal-damaged', open: (page) => openJournalWithShard(page, '{"version":1,"da') },
  { name: 'journal-newer-version', open: (page) => openJournalWithShard(page, '{"version":2}') },
  {
    name: 'journal-no-match',
    async open(page) {
      await openJournal(page);
      await page.getByTestId('journal-search').fill('mead');
      await getVisibleText(page, 'No tastings match').waitFor();
    },
  },
  ...['Family', 'Rating', 'Newest first'].map((chipName): ScreenState => ({
    name: `journal-${chipName.toLowerCase().replace(' ', '-')}-sheet`,
    async open(page) {
      await openJournal(page);
      await getButton(page, chipName).click();
    },
  })),
  {
    name: 'journal-delete-dialog',
    async open(page) {
      await openJournal(page);
      await swipeLeft(page.getByTestId('entry-row').first());
      await page.getByTestId('delete-confirm').waitFor();
    },
  },
  {
    name: 'journal-undo',
    async open(page) {
      await openJournal(page);
      await swipeLeft(page.getByTestId('entry-row').first());
      await page.getByTestId('delete-confirm').click();
      await getButton(page, 'Undo').waitFor();
    },
  },
  { name: 'entry-form', open: openFilledForm },
  {
    name: 'entry-edit-extreme-text',
    open: (page) => openApp(page, { path: `/entry/${longEntry.id}`, entries: extremeEntries }),
  },
  {
    name: 'entry-edit-actions',
    async open(page) {
      await openJournal(page);
      await page.getByTestId('entry-row').first().click();
      await page.getByTestId('entry-delete').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'entry-errors',
    async open(page) {
      await openApp(page, { path: '/entry/new' });
      await page.getByTestId('entry-save').click();
    },
  },
  {
    name: 'entry-past-beer',
    async open(page) {
      await openApp(page, { path: '/entry/new', entries });
      await page.getByTestId('entry-name').fill('somm');
      await page.getByTestId('beer-suggestion').click();
    },
  },
  {
    name: 'entry-draft',
    async open(page) {
      await openFilledForm(page);
      await launchApp(page, '/entry/new');
    },
  },
  {
    name: 'entry-save-failed',
    async open(page) {
      await openFilledForm(page);
      await page.evaluate(
        'void (Storage.prototype.setItem = () => { throw new Error("Simulated full device"); })',
      );
      await page.getByTestId('entry-save').click();
      await page.getByText(/That couldn’t be saved/).waitFor();
    },
  },
  {
    name: 'entry-style-picker',
    async open(page) {
      await openApp(page, { path: '/entry/new' });
      await page.getByTestId('choose-style').click();
    },
  },
];
