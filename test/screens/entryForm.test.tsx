import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createEntry } from '@/test/support/entryFactory';

import { fireStarTouch, getRowLabels, saveEntryForm, tapStar } from './support/entryForm';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressTestId,
  renderApp,
  typeText,
} from './support/renderApp';

async function openNewEntry(options = {}) {
  const rendered = await renderApp({ url: '/journal', ...options });
  await pressTestId('journal-add');
  return rendered;
}

async function pickDate(date: Date) {
  await pressButton('Pick a date');
  if (Platform.OS === 'android') {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  } else {
    fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, date);
    await pressButton('Done');
  }
}

async function showKeyboard() {
  const event = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };
  act(() =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', event),
  );
  await advanceTime();
}

describe('validation', () => {
  test('an empty form shows every error at once', async () => {
    await openNewEntry();
    await typeText('entry-name', '   ');
    await pressButton('Save');
    expect(screen.getByText('Beer name is required.')).toBeVisible();
    expect(screen.getByText('Rating is required.')).toBeVisible();
  });

  test('100 emoji are a valid name', async () => {
    await openNewEntry();
    await saveEntryForm('🍺'.repeat(100));
    expect(getRowLabels()).toHaveLength(1);
  });

  test('an overlong note is refused and kept whole', async () => {
    await openNewEntry();
    await typeText('entry-note', 'a'.repeat(2001));
    await saveEntryForm('Low Tide');
    expect(screen.getByText('Use at most 2,000 characters.')).toBeVisible();
    expect(screen.getByTestId('entry-note')).toHaveDisplayValue('a'.repeat(2001));
  });

  test('a future date is refused', async () => {
    await openNewEntry();
    await pickDate(new Date(2027, 0, 9));
    await saveEntryForm('Low Tide');
    expect(screen.getByText('The date can’t be in the future.')).toBeVisible();
  });
});

describe('saving', () => {
  test('a triple tap on Save makes one entry', async () => {
    await openNewEntry();
    await typeText('entry-name', 'Low Tide');
    tapStar(4);
    const saveButton = screen.getByTestId('entry-save');
    for (let tapIndex = 0; tapIndex < 3; tapIndex++) fireEvent.press(saveButton);
    await advanceTime();
    expect(getRowLabels()).toEqual(['Low Tide, 4 out of 5 stars, Today']);
  });

  test('the system date picker sets the tasting date', async () => {
    await openNewEntry();
    await pickDate(new Date(2026, 11, 24, 23, 30));
    await saveEntryForm('Low Tide');
    expect(getRowLabels()).toEqual(['Low Tide, 4 out of 5 stars, Dec 24, 2026']);
  });

  test('"Save and add another" keeps only the brewery and the date', async () => {
    await openNewEntry();
    await typeText('entry-name', 'Low Tide Gose');
    await typeText('entry-brewery', 'Harbor Lane');
    await typeText('entry-note', 'Salty');
    await pressButton('Looks like Gose');
    await pressElement(screen.getByRole('radio', { name: 'Yesterday' }));
    tapStar(5);
    await pressButton('Save and add another');
    await saveEntryForm('Second Pour');
    expect(getRowLabels()).toContain('Second Pour, Harbor Lane, 4 out of 5 stars, Yesterday');
  });

  test('editing replaces the entry', async () => {
    await renderApp({ url: '/journal', entries: [createEntry({ brewery: '' })] });
    await pressTestId('entry-row');
    await saveEntryForm('High Tide');
    expect(getRowLabels()).toEqual(['High Tide, 4 out of 5 stars, May 14, 2026']);
  });

  test('"Log again" adds the same beer with today’s date', async () => {
    await renderApp({
      url: '/journal',
      entries: [createEntry({ styleId: 'gose', note: 'Old note' })],
    });
    await pressTestId('entry-row');
    await pressButton('Log again');
    tapStar(2);
    await pressButton('Save');
    expect(getRowLabels()).toContain('Low Tide, Harbor Works, Gose, 2 out of 5 stars, Today');
    expect(getRowLabels()).toHaveLength(2);
  });
});

describe('suggestions', () => {
  test('a suggested style is not saved unless it is tapped', async () => {
    await openNewEntry();
    await saveEntryForm('Low Tide Gose');
    expect(getRowLabels()).toEqual(['Low Tide Gose, 4 out of 5 stars, Today']);
  });

  test('picking a past beer fills its brewery and style and recalls the rating', async () => {
    await openNewEntry({ entries: [createEntry({ styleId: 'gose' })] });
    await typeText('entry-name', 'low');
    await pressTestId('beer-suggestion');
    expect(screen.getByTestId('entry-brewery')).toHaveDisplayValue('Harbor Works');
    expect(screen.getByRole('button', { name: 'Remove style: Gose' })).toBeVisible();
    expect(screen.getByText('You gave this 4 in May')).toBeVisible();
  });

  test('the style picker uses the catalog search', async () => {
    await openNewEntry();
    await pressButton('Choose…');
    await typeText('style-picker-search', 'Guinness');
    await pressElement(screen.getAllByTestId(/^style-option-/)[0]);
    expect(screen.getByRole('button', { name: 'Remove style: Irish Stout' })).toBeVisible();
  });
});

describe('drafts', () => {
  async function abandonEntry(beerName: string) {
    await typeText('entry-name', beerName);
    await pressButton('Close');
  }

  test('a half-written entry survives closing the form', async () => {
    await openNewEntry();
    await abandonEntry('Low Ti');
    await pressTestId('journal-add');
    expect(screen.getByTestId('entry-name')).toHaveDisplayValue('Low Ti');
  });

  test('a half-written entry survives a restart', async () => {
    const { storage } = await openNewEntry();
    await typeText('entry-name', 'Low Ti');
    screen.unmount();
    await openNewEntry({ services: { storage } });
    expect(screen.getByTestId('entry-name')).toHaveDisplayValue('Low Ti');
  });

  test('logging from a style does not overwrite another draft', async () => {
    await openNewEntry();
    await abandonEntry('Low Ti');
    await pressTestId('tab-styles');
    await pressTestId('style-card-german-pils');
    await pressButton('Log a tasting');
    await saveEntryForm('Keller Pils');
    await pressButton('Back');
    await pressTestId('tab-journal');
    await pressTestId('journal-add');
    expect(screen.getByTestId('entry-name')).toHaveDisplayValue('Low Ti');
  });

  test('a draft resumes at its style even after the style was removed from it', async () => {
    await renderApp({ url: '/style/gose' });
    await pressButton('Log a tasting');
    await pressButton('Remove style: Gose');
    await abandonEntry('Low Ti');
    await pressButton('Log a tasting');
    expect(screen.getByTestId('entry-name')).toHaveDisplayValue('Low Ti');
  });

  test('a changed date alone is not kept as a draft', async () => {
    await openNewEntry();
    await pressElement(screen.getByRole('radio', { name: 'Yesterday' }));
    await pressButton('Close');
    await pressTestId('journal-add');
    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
  });

  test('Discard empties a restored draft', async () => {
    await openNewEntry();
    await abandonEntry('Low Ti');
    await pressTestId('journal-add');
    await pressButton('Discard');
    expect(screen.getByTestId('entry-name')).toHaveDisplayValue('');
  });

  test('a text change delivered after the save cannot overwrite that entry later', async () => {
    await openNewEntry();
    await typeText('entry-name', 'Low Tide');
    tapStar(4);
    // A keyboard commits a pending autocorrection on blur, which can precede the next render.
    const { onChangeText } = screen.getByTestId('entry-note').props;
    await pressButton('Save and add another');
    act(() => onChangeText('Salty'));
    await pressButton('Close');
    await pressTestId('journal-add');
    await saveEntryForm('Night Ferry');
    expect(getRowLabels()).toContain('Low Tide, 4 out of 5 stars, Today');
  });

  test('a saved entry leaves no draft', async () => {
    await openNewEntry();
    await saveEntryForm('Low Tide');
    await pressTestId('journal-add');
    expect(screen.getByTestId('entry-name')).toHaveDisplayValue('');
  });
});

describe('stars', () => {
  function expectRatingText(expectedText: string) {
    expect(screen.getByTestId('entry-rating')).toHaveAccessibilityValue({ text: expectedText });
  }

  test('a horizontal scrub selects half stars', async () => {
    await openNewEntry();
    fireStarTouch('Grant', 1);
    fireStarTouch('Move', 3.2);
    fireStarTouch('Release', 3.2);
    expectRatingText('3.5 out of 5 stars');
  });

  test('a vertical drag leaves the rating unset', async () => {
    await openNewEntry();
    fireStarTouch('Grant', 2);
    fireStarTouch('Move', 2, 60);
    fireStarTouch('Release', 2, 60);
    expectRatingText('Not rated');
  });

  test('the screen reader action steps by half a star', async () => {
    await openNewEntry();
    tapStar(3);
    fireEvent(screen.getByTestId('entry-rating'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expectRatingText('2.5 out of 5 stars');
  });
});

describe('keyboard', () => {
  test('the stars appear above the open keyboard', async () => {
    await openNewEntry();
    await showKeyboard();
    expect(screen.getByTestId('keyboard-rating')).toBeVisible();
  });

  test('the tab bar hides while the keyboard is open', async () => {
    await renderApp();
    await showKeyboard();
    expect(screen.queryByTestId('tab-journal')).toBeNull();
  });
});
