import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// Importing the real module throws under the Android preset.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

// ReanimatedSwipeable logs this whenever the worklets runtime is mocked.
const MOCKED_WORKLETS_MESSAGE = 'Some of the callbacks in the gesture are worklets';
const logError = console.error;
console.error = (...args) => {
  if (!String(args[0]).includes(MOCKED_WORKLETS_MESSAGE)) logError(...args);
};
