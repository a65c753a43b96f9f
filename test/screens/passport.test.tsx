import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { STYLE_IDS } from '@/content/styleIds';
import { createEntry } from '@/test/support/entryFactory';
import { FAMILY_ENTRIES } from '@/test/support/familyEntries';

import { advanceTime, pressTestId, renderApp, typeText } from './support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

function queryConfetti() {
  return screen.queryByTestId('completion-confetti', { includeHiddenElements: true });
}

describe('the page', () => {
  test('starts with eight locked slots', async () => {
    await renderApp({ url: '/passport' });
    expect(screen.getByText('0 of 8 families')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /stamp, locked$/ })).toHaveLength(8);
  });

  test('labels an earned slot with its date', async () => {
    await renderApp({ url: '/passport', entries: [createEntry({ styleId: 'marzen' })] });
    expect(screen.getByLabelText('Lager stamp, earned May 14, 2026')).toBeVisible();
  });

  test('tracks one view per focus', async () => {
    const { analytics } = await renderApp({
      url: '/passport',
      entries: FAMILY_ENTRIES.slice(0, 2),
    });
    await pressTestId('tab-journal');
    await pressTestId('tab-passport');
    const expectedEvent = { name: 'passport_viewed', props: { stampCount: 2 } };
    expect(analytics.events.filter(({ name }) => name === 'passport_viewed')).toEqual([
      expectedEvent,
      expectedEvent,
    ]);
  });

  test('opens Settings from the banner', async () => {
    const { app } = await renderApp({ url: '/passport' });
    await pressTestId('open-settings');
    expect(app.getPathname()).toBe('/settings');
  });
});

describe('the family sheet', () => {
  async function openWheatSheet() {
    const entries = [createEntry({ styleId: 'witbier' })];
    const { app } = await renderApp({ url: '/passport', entries });
    await pressTestId('stamp-wheat');
    return app;
  }

  test('marks the tasted styles', async () => {
    await openWheatSheet();
    expect(screen.getByTestId('passport-card-witbier')).toHaveTextContent(/tasted/);
    expect(screen.getByTestId('passport-card-hefeweizen')).not.toHaveTextContent(/tasted/);
  });

  test('closes when one of its styles opens', async () => {
    const app = await openWheatSheet();
    await pressTestId('passport-card-hefeweizen');
    expect(app.getPathname()).toBe('/style/hefeweizen');
    expect(
      screen.queryByTestId('passport-card-hefeweizen', { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe('the completion animation', () => {
  test('plays at the first view of a complete page', async () => {
    await renderApp({ url: '/journal', entries: FAMILY_ENTRIES });
    await advanceTime(5000);
    await pressTestId('tab-passport');
    expect(queryConfetti()).not.toBeNull();
  });

  test('ends with the page marked complete', async () => {
    await renderApp({ url: '/passport', entries: FAMILY_ENTRIES });
    await advanceTime(3500);
    expect(queryConfetti()).toBeNull();
    expect(screen.getByText('Page 1 complete · May 18, 2026')).toBeVisible();
  });

  test('does not play at the second view', async () => {
    await renderApp({ url: '/passport', entries: FAMILY_ENTRIES });
    await pressTestId('tab-journal');
    await pressTestId('tab-passport');
    expect(screen.getByTestId('page-seal')).toBeVisible();
    expect(queryConfetti()).toBeNull();
  });
});

describe('the stamp landing', () => {
  async function saveAndAddAnother(...existingEntries) {
    await renderApp({ url: '/entry/new?styleId=marzen', entries: existingEntries });
    await typeText('entry-name', 'Herbstfest');
    fireEvent(screen.getByTestId('entry-rating'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressTestId('entry-add-another');
  }

  test('is announced', async () => {
    await saveAndAddAnother();
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Lager stamp earned',
      { queue: true },
    );
    expect(screen.getByText('Lager stamp earned')).toHaveProp('aria-live', 'polite');
  });

  test('plays a heavy haptic on impact', async () => {
    await saveAndAddAnother();
    await advanceTime(500);
    expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Heavy);
  });

  test('takes no touches', async () => {
    await saveAndAddAnother();
    expect(screen.getByTestId('stamp-landing')).toHaveStyle({ pointerEvents: 'none' });
  });

  test('uses a non-modal window overlay on iOS only', async () => {
    await saveAndAddAnother();
    const modalFlags = screen
      .UNSAFE_queryAllByType(FullWindowOverlay)
      .map(({ props }) => props.unstable_accessibilityContainerViewIsModal);
    expect(modalFlags).toEqual(Platform.OS === 'ios' ? [false] : []);
  });

  test('dismisses itself', async () => {
    await saveAndAddAnother();
    const landing = screen.getByTestId('stamp-landing');
    await advanceTime(3000);
    expect(landing).not.toBeOnTheScreen();
  });

  test('does not appear for a family that already has its stamp', async () => {
    await saveAndAddAnother(createEntry({ styleId: 'german-pils' }));
    expect(within(screen.getByTestId('snackbar')).getByText('Tasting saved')).toBeVisible();
    expect(screen.queryByTestId('stamp-landing')).toBeNull();
  });
});

describe('Drink next', () => {
  test('on Style detail leads with the neighbor from the best-rated family', async () => {
    const entries = [createEntry({ styleId: 'tripel', rating: 5 })];
    await renderApp({ url: '/style/hefeweizen', entries });
    expect(screen.getAllByTestId(/^drink_next-card-/)[0]).toHaveTextContent(/Saison.*5 stars/);
  });

  test('on the Passport says so when every style is tasted', async () => {
    const entries = STYLE_IDS.map((styleId) => createEntry({ styleId }));
    await renderApp({ url: '/passport', entries });
    expect(screen.getByText(/tasted all 50 styles/)).toBeVisible();
  });
});

describe('Your palate', () => {
  test('draws only the styles tried from one entry', async () => {
    await renderApp({ url: '/passport', entries: [createEntry({ styleId: 'gose', rating: 5 })] });
    expect(screen.getByText('1 of 50 styles tried')).toBeVisible();
    expect(screen.queryByText(/^(Average rating|Favorite|Best-rated)/)).toBeNull();
  });

  test('gives each family bar a spoken value', async () => {
    const entries = [4, 5].map((rating) => createEntry({ styleId: 'witbier', rating }));
    await renderApp({ url: '/passport', entries });
    expect(
      screen.getByLabelText('Wheat: 4.5 out of 5 stars on average, from 2 ratings'),
    ).toBeVisible();
  });
});
