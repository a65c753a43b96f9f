import { impactAsync } from 'expo-haptics';
import { fireEvent, screen, within } from 'expo-router/testing-library';

import { createEntry } from '@/test/support/entryFactory';

import {
  advanceTime,
  pressButton,
  pressElement,
  pressTestId,
  renderApp,
  typeText,
} from './support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

function getListedStyleIds() {
  return screen
    .queryAllByTestId(/^style-card-/)
    .map(({ props }) => props.testID.replace('style-card-', ''))
    .sort();
}

async function selectOption(name: string) {
  await pressElement(screen.getByRole('checkbox', { name: new RegExp(`^${name},`) }));
}

async function selectFromChip(groupName: string, optionName: string) {
  await pressButton(groupName);
  await selectOption(optionName);
  await pressTestId('show-styles');
}

describe('style list', () => {
  test('flavor and origin chips narrow the list together', async () => {
    await renderApp();
    await selectFromChip('Flavor', 'Tart');
    await selectFromChip('Origin', 'Germany');
    expect(getListedStyleIds()).toEqual(['berliner-weisse', 'gose']);
  });

  test('an option counts the styles left by the other groups', async () => {
    await renderApp();
    await selectFromChip('Flavor', 'Tart');
    await pressButton('Origin');
    expect(screen.getByRole('checkbox', { name: 'Germany, 2 styles' })).toBeOnTheScreen();
  });

  test('a chip removes its filter', async () => {
    await renderApp();
    await selectFromChip('Origin', 'Poland');
    await pressButton('Remove filter: Poland');
    expect(screen.getByText('50 of 50 styles')).toBeVisible();
  });

  test('with no match, dropping the suggested filter gives the promised count', async () => {
    await renderApp();
    await selectFromChip('Origin', 'Poland');
    await selectFromChip('Family', 'IPA');
    expect(screen.getByText('Without “Poland” there are 6 styles.')).toBeVisible();
    await pressButton('Drop “Poland”');
    expect(screen.getByText('6 of 50 styles')).toBeVisible();
  });

  test('a style outside the catalog is labeled as the closest match', async () => {
    await renderApp();
    await typeText('style-search', 'maibock');
    expect(
      within(screen.getByTestId('style-card-doppelbock')).getByText('Closest to Maibock'),
    ).toBeVisible();
  });

  test('a logged style carries the tasted mark', async () => {
    await renderApp({ entries: [createEntry({ styleId: 'german-pils' })] });
    expect(within(screen.getByTestId('style-card-german-pils')).getByText('tasted')).toBeVisible();
  });

  test('bookmarking plays a haptic', async () => {
    await renderApp();
    await pressElement(screen.getByRole('checkbox', { name: 'Bookmark German Pils' }));
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('the screen reader action adds a style to the compare tray', async () => {
    await renderApp();
    fireEvent(screen.getByTestId('style-card-german-pils'), 'accessibilityAction', {
      nativeEvent: { actionName: 'compare' },
    });
    expect(screen.getByText('Compare 1')).toBeVisible();
  });

  test('a typed word is tracked once, as a count', async () => {
    const { analytics } = await renderApp();
    for (const text of ['N', 'NE', 'NEIPA']) await typeText('style-search', text);
    await advanceTime(1000);
    expect(analytics.events.filter(({ name }) => name === 'style_searched')).toEqual([
      { name: 'style_searched', props: { resultCount: getListedStyleIds().length } },
    ]);
  });
});

describe('filter screen', () => {
  test('the native slider sets a range', async () => {
    await renderApp({ url: '/filters' });
    fireEvent(screen.getByLabelText('Minimum ABV'), 'valueChange', 11);
    expect(screen.getByText('Show 3 styles')).toBeVisible();
  });

  test('a minimum above the maximum raises the maximum', async () => {
    await renderApp({ url: '/filters' });
    await selectOption('Up to 5%');
    fireEvent(screen.getByLabelText('Minimum ABV'), 'valueChange', 9);
    expect(screen.getByLabelText('Maximum ABV')).toHaveAccessibilityValue({ text: '9%' });
  });
});

describe('style detail', () => {
  test('figures come with plain words', async () => {
    await renderApp({ url: '/style/dubbel' });
    expect(screen.getByText('Gentle · 15–25 IBU')).toBeVisible();
    expect(screen.getByText('Strong · 6–7.6% ABV')).toBeVisible();
    expect(screen.getByText('Copper · 10–17 SRM')).toBeVisible();
  });

  test('tapping the origin lists the styles from there', async () => {
    await renderApp({ url: '/style/irish-stout' });
    await pressButton('Find more styles: Ireland');
    expect(getListedStyleIds()).toEqual(['irish-red-ale', 'irish-stout']);
  });

  test('"Show all" opens the journal filtered to the style', async () => {
    const entries = [
      createEntry(),
      ...Array.from({ length: 4 }, () => createEntry({ styleId: 'gose' })),
    ];
    await renderApp({ url: '/style/gose', entries });
    await pressButton('Show all 4 in the Journal');
    expect(screen.getByText('4 of 5 tastings')).toBeVisible();
  });

  test('"Log a tasting" prefills the style', async () => {
    await renderApp({ url: '/style/gose' });
    await pressButton('Log a tasting');
    expect(screen.getByRole('button', { name: 'Remove style: Gose' })).toBeVisible();
  });

  test('an unknown style id shows the not-found screen', async () => {
    await renderApp({ url: '/style/unknown' });
    expect(screen.getByText('Nothing on this tap')).toBeVisible();
  });
});
