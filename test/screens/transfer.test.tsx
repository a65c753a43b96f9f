import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { EMPTY_PASSPORT } from '@/data/passport/stamps';
import { serializeBackup, type Backup } from '@/services/backup/backupFormat';
import { createEntry } from '@/test/support/entryFactory';

import {
  documentPickerMock,
  fileContents,
  mockPickedFile,
  PICKED_URI,
  readText,
  resetFileMocks,
} from './support/fileMocks';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressTestId,
  renderApp,
} from './support/renderApp';
import { renderSettings } from './support/renderSettings';

jest.mock('expo-file-system', () => jest.requireActual('./support/fileMocks').fileSystemMock);
jest.mock(
  'expo-document-picker',
  () => jest.requireActual('./support/fileMocks').documentPickerMock,
);

const { getDocumentAsync } = documentPickerMock;
const OVERSIZE_BYTE_COUNT = 26 * 1024 * 1024;
const SHEET = [
  'Beer,Brewery,Style,Rating,Date,Venue',
  'Low Tide,Harbor Lane,Gose,4,2024-03-04,The Quay',
  'Night Ferry,Old Mill,Irish Stout,5,2024-03-05,Home',
  'Field Day,Northfield,Saison,3,2024-02-31,Home',
].join('\n');
const AMBIGUOUS_SHEET = 'Beer,Date\nLow Tide,03/04/2025';

function createBackup(overrides: Partial<Backup>) {
  const empty = { tempUnit: null, passport: EMPTY_PASSPORT, bookmarks: [], entries: [] };
  return serializeBackup({ ...empty, ...overrides });
}

/** Runs pending time slices, and then those of the work that the resulting render starts. */
async function flushTimeSlices() {
  await advanceTime(100);
  await advanceTime(100);
}

async function chooseFile(text: string, { testID = 'import-file', size = text.length } = {}) {
  mockPickedFile(text, size);
  await pressTestId(testID);
  await flushTimeSlices();
}

async function confirmImport() {
  await pressTestId('import-confirm');
  await flushTimeSlices();
}

async function selectOption(name: string | RegExp) {
  await pressElement(screen.getByRole('radio', { name }));
  await flushTimeSlices();
}

beforeEach(resetFileMocks);

describe('choosing a file', () => {
  test('canceling stays in Settings', async () => {
    const { app } = await renderSettings();
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    await pressTestId('import-file');
    expect(app.getPathname()).toBe('/settings');
  });

  test('a picker failure is shown', async () => {
    await renderSettings();
    getDocumentAsync.mockRejectedValueOnce(new Error('Simulated picker failure'));
    await pressTestId('import-file');
    expect(screen.getByText(/^That file couldn’t be opened/)).toBeVisible();
  });

  test('a read failure is shown', async () => {
    await renderSettings();
    readText.mockRejectedValueOnce(new Error('Simulated read failure'));
    await chooseFile(SHEET);
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be read as text/);
  });

  test('the temporary copy is deleted on iOS, and the original is kept on Android', async () => {
    await renderSettings();
    await chooseFile(SHEET);
    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
    expect(fileContents.has(PICKED_URI)).toBe(Platform.OS === 'android');
  });

  test.each(['import-file', 'restore-file'])(
    '%s refuses an oversize file unread',
    async (testID) => {
      await renderSettings();
      await chooseFile(SHEET, { testID, size: OVERSIZE_BYTE_COUNT });
      expect(screen.getByRole('alert')).toHaveTextContent(/over 25 MB/);
      expect(readText).not.toHaveBeenCalled();
    },
  );

  test.each(['import-file', 'restore-file'])('%s accepts an oversize backup', async (testID) => {
    await renderSettings();
    await chooseFile(createBackup({ entries: [createEntry()] }), {
      testID,
      size: OVERSIZE_BYTE_COUNT,
    });
    await confirmImport();
    expect(screen.getByText('1 tasting was restored to your journal.')).toBeVisible();
  });

  test('Restore accepts a sheet', async () => {
    await renderSettings();
    await chooseFile(SHEET, { testID: 'restore-file' });
    expect(screen.getByText('2 tastings to import')).toBeVisible();
  });

  test('a deep link offers the picker', async () => {
    await renderApp({ url: '/settings/import' });
    mockPickedFile(SHEET);
    await pressButton('Choose a file');
    await flushTimeSlices();
    expect(screen.getByText('2 tastings to import')).toBeVisible();
  });

  test('a slow read does not replace a file chosen after it', async () => {
    await renderSettings();
    let finishRead;
    readText.mockReturnValueOnce(new Promise((resolve) => (finishRead = resolve)));
    await chooseFile(AMBIGUOUS_SHEET);
    await pressButton('Back');
    await chooseFile(SHEET);
    finishRead(AMBIGUOUS_SHEET);
    await flushTimeSlices();
    expect(screen.getByText('2 tastings to import')).toBeVisible();
  });
});

describe('the import preview', () => {
  test('writes nothing', async () => {
    const { storage } = await renderSettings();
    await chooseFile(SHEET);
    expect(storage.writes).toEqual([]);
  });

  test('accounts for every row', async () => {
    await renderSettings();
    await chooseFile(SHEET);
    expect(screen.getByText('3 rows in this file')).toBeVisible();
    expect(screen.getByTestId('import-count-new')).toHaveTextContent(/^2/);
    expect(screen.getByTestId('import-count-skipped')).toHaveTextContent(/^1/);
    expect(screen.getByText(/no such date as “2024-02-31”/)).toBeVisible();
  });

  test('stores the column that the user chose', async () => {
    const { getStoredText } = await renderSettings();
    await chooseFile(SHEET);
    await pressTestId('import-column-note');
    await selectOption(/Venue/);
    await confirmImport();
    expect(getStoredText()).toContain('"note":"The Quay"');
  });

  test('stores ratings on the scale that the user chose', async () => {
    const { getStoredText } = await renderSettings();
    await chooseFile(SHEET);
    await pressButton(/Rating scale/);
    await selectOption('Out of 10');
    await confirmImport();
    expect(getStoredText()).toContain('"rating":2.5');
  });

  test('stores nothing while a question is open', async () => {
    const { storage } = await renderSettings();
    await chooseFile(AMBIGUOUS_SHEET);
    await confirmImport();
    expect(screen.getByRole('alert')).toHaveTextContent('Choose an answer before you import.');
    expect(storage.writes).toEqual([]);
  });

  test.each([
    ['Day', '2025-04-03'],
    ['Month', '2025-03-04'],
  ])('the answer "%s" stores the date %s', async (answer, expectedDate) => {
    const { getStoredText } = await renderSettings();
    await chooseFile(AMBIGUOUS_SHEET);
    await selectOption(answer);
    await confirmImport();
    expect(getStoredText()).toContain(`"date":"${expectedDate}"`);
  });
});

describe('importing', () => {
  test('shows a progress bar until the entries are stored', async () => {
    const { storage } = await renderSettings();
    await chooseFile(SHEET);
    const resumeReads = storage.pauseReads();
    await confirmImport();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 0, max: 2 });

    resumeReads();
    await flushTimeSlices();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('shows the stamps earned', async () => {
    await renderSettings();
    await chooseFile(SHEET);
    await confirmImport();
    expect(screen.getByText('2 stamps earned')).toBeVisible();
    expect(screen.getByLabelText('Sour & Wild stamp')).toBeVisible();
  });

  test('tracks its counts', async () => {
    const { analytics } = await renderSettings();
    await chooseFile(SHEET);
    await confirmImport();
    expect(analytics.events).toContainEqual({
      name: 'import_finished',
      props: { outcome: 'complete', addedCount: 2, existingCount: 0, skippedCount: 1 },
    });
  });

  test('Retry completes an import that stopped early', async () => {
    const { storage } = await renderSettings();
    await chooseFile(SHEET);
    storage.faults = { isFull: true };
    await confirmImport();
    expect(screen.getByRole('alert')).toHaveTextContent(/^0 of 2 tastings saved/);

    storage.faults = {};
    await pressButton('Retry');
    await flushTimeSlices();
    expect(screen.getByText('2 tastings were added to your journal.')).toBeVisible();
  });

  test('a failure after Back is shown in Settings', async () => {
    const { storage } = await renderSettings();
    await chooseFile(SHEET);
    storage.faults = { isFull: true };
    const resumeReads = storage.pauseReads();
    await confirmImport();
    await pressButton('Back');
    resumeReads();
    await flushTimeSlices();
    expect(screen.getByTestId('snackbar')).toHaveTextContent(/^0 of 2 tastings saved/);
  });
});

describe('the restore preview', () => {
  test('counts new, updated, existing and damaged entries', async () => {
    const [outdated, editedLater, unchanged] = [createEntry(), createEntry(), createEntry()];
    await renderSettings({ entries: [outdated, editedLater, unchanged] });
    const entries = [
      createEntry(),
      { ...outdated, updatedAt: '2026-06-01T00:00:00.000Z' },
      { ...editedLater, updatedAt: '2026-01-01T00:00:00.000Z' },
      unchanged,
      createEntry({ beerName: '' }),
    ];
    await chooseFile(createBackup({ entries }));

    expect(screen.getByTestId('import-count-new')).toHaveTextContent(/^1/);
    expect(screen.getByTestId('import-count-updated')).toHaveTextContent(/^1/);
    expect(screen.getByTestId('import-count-existing')).toHaveTextContent(/^2/);
    expect(screen.getByTestId('import-count-skipped')).toHaveTextContent(/^1/);
  });

  test('offers to restore a backup that has only bookmarks', async () => {
    const { storage } = await renderSettings();
    const bookmark = { styleId: 'gose', createdAt: '2026-06-01T00:00:00.000Z' } as const;
    await chooseFile(createBackup({ bookmarks: [bookmark] }));
    await confirmImport();
    expect(await storage.getAllKeys()).toContain('hopstamp/app/bookmarks/gose');
  });

  test('names a truncated backup as damaged', async () => {
    await renderSettings();
    await chooseFile(createBackup({}).slice(0, -10));
    expect(screen.getByRole('alert')).toHaveTextContent(/^This backup is cut short or damaged/);
  });
});
