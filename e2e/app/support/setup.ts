import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// Each of these is the mock that the library itself ships for Jest.
jest.mock('react-native-safe-area-context', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

setUpTests();

// Screens wait for a real server, which may be converting or sealing.
configure({ asyncUtilTimeout: Number(process.env.TEST_WAIT_MS ?? 30_000) });

// A real server answers when it does, and not inside a test's `act`, so React
// is told not to expect that. Testing Library's own calls still use `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React takes a stack trace for each element, and Jest makes those 100 deep.
Error.stackTraceLimit = 10;

const LIBRARY_WARNINGS = [
  // From every sheet, because Jest's views have no native handles.
  /^Couldn't find the scrollable node handle id/,
  // From react-native-draggable-flatlist.
  /^InteractionManager has been deprecated/,
  // From react-native-modal-datetime-picker.
  /^DateTimePicker: `onChange` is deprecated/,
];
const { warn } = console;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.some(warning => warning.test(message))) {
    warn(message, ...details);
  }
};
