import { useIsFocused } from 'expo-router';
import { useIsForeground } from '../../../runtime/useIsForeground';

/** True while the calling screen is focused and the app is in the foreground. */
export const useIsScreenVisible = (): boolean => {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
};
