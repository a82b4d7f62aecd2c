import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const watchAppState = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

export const useIsForeground = (): boolean =>
  useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
