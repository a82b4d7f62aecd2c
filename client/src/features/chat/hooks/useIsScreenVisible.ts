import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const watchAppState = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

/** True while the calling screen is focused and the app is in the foreground. */
export const useIsScreenVisible = (): boolean => {
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  return isFocused && isForeground;
};
