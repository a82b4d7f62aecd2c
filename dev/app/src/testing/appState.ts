import { AppState, type AppStateStatus } from 'react-native';

// React Native's AppState mock has no state and emits no events.
beforeEach(() => {
  AppState.currentState = 'active';
});

/** Changes the state and calls the listeners that the current test has added. */
export const setAppState = (appState: AppStateStatus): void => {
  AppState.currentState = appState;
  for (const [eventName, listener] of jest.mocked(AppState).addEventListener.mock.calls) {
    if (eventName === 'change') listener(appState);
  }
};
