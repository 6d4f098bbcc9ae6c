import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// @gorhom/bottom-sheet passes dependency lists to Reanimated, and looks for a native view handle.
const BOTTOM_SHEET_WARNING = /Dependencies should only be used on the web|scrollable node handle/;
const logWarning = console.warn;
console.warn = (...messages) => {
  if (!BOTTOM_SHEET_WARNING.test(String(messages[0]))) logWarning(...messages);
};

setUpTests();
configure({ asyncUtilTimeout: 20_000 });
