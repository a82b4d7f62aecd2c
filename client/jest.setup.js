// These packages need native code, so tests use the mocks that each one publishes.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The sheet's CommonJS build captures all of react-native in its worklets, which throws on the first frame.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

// A console error or warning, such as React's about an update outside act(), fails the test.
require('jest-fail-on-console')();
