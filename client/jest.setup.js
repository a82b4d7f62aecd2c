// These packages need native code, so tests use the mocks that each one publishes.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The sheet's CommonJS build captures all of react-native in its worklets, which throws on the first frame.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

// The default of 1 s makes a test's result depend on the speed of the machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });
