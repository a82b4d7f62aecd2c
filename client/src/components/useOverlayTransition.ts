import { useEffect, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { activateTouchGuard } from './touchGuardStore';

const ENTER_DURATION_MS = 260;
const EXIT_DURATION_MS = 160;

type OverlayTransition = {
  /** Stays true until the exit animation has ended. */
  isMounted: boolean;
  progress: SharedValue<number>;
};

export const useOverlayTransition = (isOpen: boolean): OverlayTransition => {
  const progress = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    const duration = isOpen ? ENTER_DURATION_MS : EXIT_DURATION_MS;
    progress.set(withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isOpen, progress]);

  // Both opening and closing put other controls under the finger.
  useEffect(() => {
    if (!isOpen) return undefined;
    activateTouchGuard();
    return activateTouchGuard;
  }, [isOpen]);

  useEffect(() => {
    if (isOpen || !isMounted) return undefined;
    const timeout = setTimeout(() => {
      setIsMounted(false);
    }, EXIT_DURATION_MS);
    return () => {
      clearTimeout(timeout);
    };
  }, [isOpen, isMounted]);

  return { isMounted, progress };
};
