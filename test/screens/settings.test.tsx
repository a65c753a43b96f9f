import { fireEvent, screen } from 'expo-router/testing-library';

import { EVENT_NAMES } from '@/data/analytics/eventCatalog';
import { settings as settingsText } from '@/i18n/en/settings';
import { createEntry } from '@/test/support/entryFactory';

import { fileContents, resetFileMocks, sharingMock } from './support/fileMocks';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressTestId,
  renderApp,
} from './support/renderApp';
import { renderSettings } from './support/renderSettings';

jest.mock('expo-file-system', () => jest.requireActual('./support/fileMocks').fileSystemMock);
jest.mock('expo-sharing', () => jest.requireActual('./support/fileMocks').sharingMock);

const { shareAsync } = sharingMock;
const entry = createEntry({ styleId: 'gose' });
const getUsageSwitch = () => screen.getByRole('switch', { name: /Share usage counts/ });
const getNoteSwitch = () => screen.getByRole('switch', { name: /Share note text/ });

beforeEach(resetFileMocks);

describe('preferences', () => {
  test('choosing °F selects it and writes it once', async () => {
    const { storage } = await renderSettings();
    await pressElement(screen.getByRole('radio', { name: /°F/ }));
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('°F');
    expect(storage.writes).toMatchObject([{ value: expect.stringContaining('"tempUnit":"F"') }]);
  });

  test('a failed write is shown', async () => {
    const { storage } = await renderSettings();
    storage.faults = { isFull: true };
    await pressElement(screen.getByRole('radio', { name: /°F/ }));
    expect(screen.getByText(/^That couldn’t be saved/)).toBeVisible();
  });

  test('usage counts start on and note text off', async () => {
    await renderSettings();
    expect(getUsageSwitch()).toBeChecked();
    expect(getNoteSwitch()).not.toBeChecked();
  });

  test('switching usage counts off also switches off and disables note text', async () => {
    await renderSettings({ settings: { contentAnalyticsEnabled: true } });
    await pressElement(getUsageSwitch());
    expect(getNoteSwitch()).not.toBeChecked();
    expect(getNoteSwitch()).toBeDisabled();
  });
});

describe('export', () => {
  test.each([
    ['export-backup', 'hopstamp-backup-2027-01-08.json', 'application/json'],
    ['export-csv', 'hopstamp-journal-2027-01-08.csv', 'text/csv'],
  ])('%s shares %s', async (testID, fileName, mimeType) => {
    await renderSettings({ entries: [entry] });
    await pressTestId(testID);
    const uri = `file:///app/cache/exports/${fileName}`;
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType }));
    expect(fileContents.get(uri)).toContain(entry.id);
  });

  test.each([
    ['export-backup', 'Last backup: Today'],
    ['export-csv', 'No backup yet'],
  ])('after %s the backup row reads "%s"', async (testID, expectedText) => {
    await renderSettings();
    await pressTestId(testID);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('a double tap opens one share sheet', async () => {
    await renderSettings();
    fireEvent.press(screen.getByTestId('export-backup'));
    await pressTestId('export-backup');
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('a failed share is shown and does not count as a backup', async () => {
    await renderSettings();
    shareAsync.mockRejectedValueOnce(new Error('Simulated share failure'));
    await pressTestId('export-backup');
    expect(screen.getByText(/^The file couldn’t be saved or shared/)).toBeVisible();
    expect(screen.getByText('No backup yet')).toBeVisible();
  });

  test.each(['export-backup', 'export-csv'])(
    '%s shares nothing when the journal cannot be loaded',
    async (testID) => {
      const { storage } = await renderSettings({ entries: [entry] });
      await storage.setItem('hopstamp/app/journal-marker-1', '{"version":2,"data":true}');
      await pressTestId(testID);
      expect(shareAsync).not.toHaveBeenCalled();
      expect(screen.getByText(/newer version of Hopstamp/)).toBeVisible();
    },
  );
});

describe('Clear journal', () => {
  async function openClearSheet() {
    const app = await renderSettings({ entries: [entry] });
    await pressTestId('clear-journal');
    await advanceTime(500);
    return app;
  }

  test('a tap right after the sheet opens does not confirm', async () => {
    const { storage } = await renderSettings({ entries: [entry] });
    await pressTestId('clear-journal');
    await pressTestId('clear-confirm');
    expect(storage.writes).toEqual([]);
  });

  test('Cancel writes nothing', async () => {
    const { storage } = await openClearSheet();
    await pressButton('Cancel');
    expect(storage.writes).toEqual([]);
  });

  test('confirming removes the entries', async () => {
    const { getStoredText } = await openClearSheet();
    await pressTestId('clear-confirm');
    expect(getStoredText()).not.toContain(entry.id);
  });

  test('Back up first clears nothing and keeps the sheet open', async () => {
    const { getStoredText } = await openClearSheet();
    await pressButton('Back up first');
    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect(getStoredText()).toContain(entry.id);
    expect(screen.getByTestId('clear-confirm')).toBeEnabled();
  });

  test('a failure is shown in the sheet', async () => {
    const { storage } = await openClearSheet();
    storage.faults = { remainingWriteCount: 0 };
    await pressTestId('clear-confirm');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be cleared/);
  });
});

describe('What leaves your phone', () => {
  const url = '/settings/privacy';

  test('lists every event of the catalog', async () => {
    await renderApp({ url });
    for (const name of EVENT_NAMES) {
      expect(screen.getByText(settingsText.privacy.events[name].title)).toBeVisible();
    }
  });

  test('states the retention periods and the Guide limits', async () => {
    await renderApp({ url });
    for (const figure of [/13 months/, /90 days/, /7 days/, /500 char/, /Up to 20,.* first 300/]) {
      expect(screen.getByText(figure)).toBeVisible();
    }
  });

  test('marks usage counts as not sent once they are switched off', async () => {
    await renderApp({ url });
    expect(screen.getAllByText('Off, not sent')).toHaveLength(1);
    await pressElement(getUsageSwitch());
    expect(screen.getAllByText('Off, not sent')).toHaveLength(2);
  });

  test('says that nothing is sent in a build without a server', async () => {
    await renderApp({ url, services: { analytics: null } });
    expect(screen.getByText('Nothing is sent')).toBeVisible();
    expect(screen.queryByText('You open the app')).toBeNull();
  });
});
