import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { Details, Region } from 'react-native-maps';

type GestureDetection = {
  begin: () => void;
  reset: () => void;
  isActive: () => boolean;
  handleTouchStart: (event: GestureResponderEvent) => void;
  handleRegionChange: (region: Region, details: Details) => void;
};

/**
 * Apple Maps never sets `isGesture`, so a pan, double tap or pinch marks the region changes that follow it.
 * `onGesture` runs only when the region changes, which guarantees a later onRegionChangeComplete.
 */
export const useGestureDetection = (onGesture: (() => void) | undefined): GestureDetection => {
  const isActiveRef = useRef(false);

  return {
    begin: () => {
      isActiveRef.current = true;
    },
    reset: () => {
      isActiveRef.current = false;
    },
    isActive: () => isActiveRef.current,
    handleTouchStart: ({ nativeEvent }) => {
      if (nativeEvent.touches.length > 1) isActiveRef.current = true;
    },
    handleRegionChange: (_region, { isGesture }) => {
      if (isGesture) isActiveRef.current = true;
      if (isActiveRef.current) onGesture?.();
    },
  };
};
