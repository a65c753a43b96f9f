import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createStorageSnapshot } from '@/dev/storageSnapshot';
import { getShardKey } from '@/services/storage/shards';
import { createFaultyStorage } from '@/test/standIns/faultyStorage';
import { createMemoryStorage } from '@/test/standIns/memoryStorage';
import { createEntry } from '@/test/support/entryFactory';

import { getRowLabels, saveEntryForm } from './support/entryForm';
import {
  advanceTime,
  NOW,
  pressButton,
  pressElement,
  pressTestId,
  renderApp,
  typeText,
} from './support/renderApp';

const gose = createEntry({
  beerName: 'Low Tide',
  styleId: 'gose',
  rating: 4.5,
  date: '2027-01-08',
});
const stout = createEntry({
  beerName: 'Night Ferry',
  styleId: 'irish-stout',
  rating: 3,
  date: '2026-12-20',
});

function openJournal(options = {}) {
  return renderApp({ url: '/journal', entries: [gose, stout], ...options });
}

function getBeerNames() {
  return getRowLabels()
    .map((label) => label.split(',')[0])
    .sort();
}

function requestDelete() {
  fireEvent(screen.getAllByTestId('entry-row')[0], 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

async function swipeRow(translationX: number) {
  act(() => fireGestureHandler(getByGestureTestId('swipe-to-delete'), [{ translationX }]));
  await advanceTime();
}

async function deleteFirstRow() {
  requestDelete();
  await pressTestId('delete-confirm');
}

describe('list', () => {
  test('entries appear under month headings', async () => {
    await openJournal();
    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeVisible();
  });

  test('the family filter narrows the list', async () => {
    await openJournal();
    await pressButton('Family');
    await pressElement(screen.getByRole('checkbox', { name: 'Porter & Stout' }));
    await pressButton('Show 1 tasting');
    expect(getBeerNames()).toEqual(['Night Ferry']);
  });

  test('the minimum rating narrows the list', async () => {
    await openJournal();
    await pressButton('Rating');
    await pressElement(screen.getByRole('radio', { name: '4 stars and up' }));
    expect(getBeerNames()).toEqual(['Low Tide']);
  });

  test('a search without results has its own empty state', async () => {
    await openJournal();
    await typeText('journal-search', 'lambic');
    expect(screen.getByText('No tastings match')).toBeVisible();
  });

  test('an entry with an unknown style id shows without a style', async () => {
    await openJournal({ entries: [createEntry({ styleId: 'from-a-newer-catalog' })] });
    expect(getRowLabels()).toEqual(['Low Tide, Harbor Works, 4 out of 5 stars, May 14, 2026']);
  });

  test('"Today" becomes "Yesterday" after midnight', async () => {
    let now = NOW;
    await openJournal({ services: { clock: { now: () => now } } });
    now = new Date(2027, 0, 9, 0, 0, 1);
    await advanceTime(2000);
    expect(screen.getByText('Yesterday')).toBeVisible();
  });
});

describe('deleting', () => {
  test('a swipe asks before it deletes', async () => {
    await openJournal();
    await swipeRow(-120);
    expect(screen.getByText('Delete this tasting?')).toBeOnTheScreen();
    expect(getBeerNames()).toHaveLength(2);
  });

  test('a short swipe does nothing', async () => {
    await openJournal();
    await swipeRow(-30);
    expect(screen.queryByText('Delete this tasting?')).toBeNull();
  });

  test('the system Back action cancels the confirmation', async () => {
    await openJournal();
    requestDelete();
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByText('Delete this tasting?')).toBeNull();
    expect(getBeerNames()).toHaveLength(2);
  });

  test('one Undo restores two quick deletes', async () => {
    await openJournal();
    await deleteFirstRow();
    await deleteFirstRow();
    expect(screen.getByText('2 tastings deleted')).toBeVisible();
    await pressButton('Undo');
    expect(getBeerNames()).toEqual(['Low Tide', 'Night Ferry']);
  });

  test('Undo is offered for five seconds', async () => {
    await openJournal();
    await deleteFirstRow();
    await advanceTime(4999);
    expect(screen.getByText('Undo')).toBeVisible();
    await advanceTime(1);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('a delete from the edit view can be undone in the list', async () => {
    await openJournal({ entries: [gose] });
    await pressTestId('entry-row');
    await pressButton('Delete tasting');
    await pressTestId('delete-confirm');
    await pressButton('Undo');
    expect(getBeerNames()).toEqual(['Low Tide']);
  });
});

describe('storage faults', () => {
  async function createStorage(transformGoseShard = (text: string) => text) {
    const snapshot = await createStorageSnapshot({ entries: [gose, stout] });
    const shardKey = getShardKey(gose.id);
    return createFaultyStorage(
      {},
      createMemoryStorage({ ...snapshot, [shardKey]: transformGoseShard(snapshot[shardKey]) }),
    );
  }

  const unreadableKeys = [getShardKey(gose.id), getShardKey(stout.id)];
  const truncateText = (text: string) => text.slice(0, 60);

  test('a failed read is not shown as an empty journal', async () => {
    const storage = await createStorage();
    storage.faults = { unreadableKeys };
    await openJournal({ services: { storage } });
    expect(screen.getByText('Your journal didn’t open')).toBeVisible();
    expect(screen.queryByText('No tastings yet')).toBeNull();
  });

  test('a save after a failed read keeps the stored entries', async () => {
    const storage = await createStorage();
    storage.faults = { unreadableKeys };
    await openJournal({ services: { storage } });
    storage.faults = {};
    await pressTestId('journal-add');
    await saveEntryForm('New Pour');
    expect(getBeerNames()).toEqual(['Low Tide', 'New Pour', 'Night Ferry']);
  });

  test('a slow read shows a loading state instead of the empty state', async () => {
    const storage = await createStorage();
    const multiGet = (keys) =>
      keys.includes(getShardKey(gose.id)) ? new Promise(() => {}) : storage.multiGet(keys);
    await openJournal({ services: { storage: { ...storage, multiGet } } });
    expect(screen.getByLabelText('Loading')).toBeVisible();
    expect(screen.queryByText('No tastings yet')).toBeNull();
  });

  test('a save on a full device says so and keeps the form', async () => {
    const storage = await createStorage();
    await openJournal({ services: { storage } });
    storage.faults = { isFull: true };
    await pressTestId('journal-add');
    await saveEntryForm('New Pour');
    expect(screen.getByText(/That couldn’t be saved/)).toBeVisible();
    expect(screen.getByTestId('entry-name')).toHaveDisplayValue('New Pour');
  });

  test('a truncated value is reported while the rest opens', async () => {
    await openJournal({ services: { storage: await createStorage(truncateText) } });
    expect(screen.getByText('Export damaged data')).toBeVisible();
    expect(getBeerNames()).toEqual(['Night Ferry']);
  });

  test('a dismissed damage notice stays dismissed after a restart', async () => {
    const storage = await createStorage(truncateText);
    await openJournal({ services: { storage } });
    await pressButton('Dismiss');
    screen.unmount();
    await openJournal({ services: { storage } });
    expect(getBeerNames()).toEqual(['Night Ferry']);
    expect(screen.queryByText('Export damaged data')).toBeNull();
  });

  test('data from a newer version is explained', async () => {
    const storage = await createStorage((text) =>
      JSON.stringify({ ...JSON.parse(text), version: 2 }),
    );
    await openJournal({ services: { storage } });
    expect(screen.getByText(/saved by a newer version/)).toBeVisible();
  });
});
