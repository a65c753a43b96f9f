import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { KeyboardAvoidingContainer } from '@/components/ui/KeyboardAvoidingContainer';
import { LiveText } from '@/components/ui/LiveText';
import { Slider } from '@/components/ui/Slider';
import { StarInput } from '@/components/ui/StarInput';
import { subscribeToAppState } from '@/services/device/appState';

const IS_ANDROID = Platform.OS === 'android';

describe('KeyboardAvoidingContainer', () => {
  const insets = { top: 24, bottom: 48, left: 0, right: 0 };
  // Android reports the height above the navigation bar, and iOS the height above the window edge.
  const keyboardEvent = { endCoordinates: { height: IS_ANDROID ? 252 : 300 } };

  function emitKeyboardEvent(name) {
    act(() => DeviceEventEmitter.emit(name, keyboardEvent));
  }

  function renderContainer() {
    render(
      <SafeAreaInsetsContext value={insets}>
        <KeyboardAvoidingContainer testID="container" />
      </SafeAreaInsetsContext>,
    );
  }

  beforeEach(() => {
    renderContainer();
    emitKeyboardEvent('keyboardDidShow');
  });
  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  test('pads its content to the top of the keyboard', () => {
    expect(screen.getByTestId('container')).toHaveStyle({ paddingBottom: 300 });
  });

  test('pads for a keyboard that was open before it mounted', () => {
    renderContainer();
    expect(screen.getByTestId('container')).toHaveStyle({ paddingBottom: 300 });
  });

  test('removes the padding when the keyboard hides', () => {
    emitKeyboardEvent('keyboardDidHide');
    expect(screen.getByTestId('container')).toHaveStyle({ paddingBottom: 0 });
  });
});

test('LiveText announces its text', () => {
  render(<LiveText>Tasting deleted</LiveText>);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Tasting deleted',
    { queue: true },
  );
});

test('plurals resolve without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  jest.isolateModules(() => {
    const { t } = jest.requireActual('@/i18n');
    expect([1, 1200].map((count) => t('settings.clear.tastings', { count }))).toEqual([
      expect.stringMatching(/^1 tasting /),
      expect.stringMatching(/^1,200 tastings /),
    ]);
  });
  pluralRules.mockRestore();
});

test.each([
  [['inactive', 'active'], 0],
  [['inactive', 'background', 'inactive', 'active'], 1],
])('the app states %j count as %i returns to the app', (states, expectedCount) => {
  const listener = jest.fn();
  subscribeToAppState('active', listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  states.forEach((state) => emitState(state));
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

if (IS_ANDROID) {
  test.each([
    ['blocks scrolling during a horizontal drag', { pageX: 60, pageY: 4 }, true],
    ['allows scrolling during a vertical drag', { pageX: 4, pageY: 60 }, false],
  ])('StarInput %s', (_description, position, isScrollBlocked) => {
    render(<StarInput rating={null} onChange={jest.fn()} testID="stars" />);
    const stars = screen.getByTestId('stars');
    fireEvent(stars, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0, locationX: 0 } });
    fireEvent(stars, 'responderMove', { nativeEvent: position });
    const { onMoveShouldSetResponder, onResponderGrant } = screen.root.props;
    expect(onMoveShouldSetResponder() && onResponderGrant()).toBe(isScrollBlocked);
  });
} else {
  test.each([
    ['increment', 5, [[5.5]]],
    ['decrement', 5, [[4.5]]],
    ['increment', 12, []],
  ])('a VoiceOver %s on a slider at %d emits %j', (actionName, value, expectedCalls) => {
    const onChange = jest.fn();
    const scale = { min: 2, max: 12, step: 0.5 };
    render(<Slider label="ABV" scale={scale} value={value} valueText="" onChange={onChange} />);
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    expect(onChange.mock.calls).toEqual(expectedCalls);
  });
}
