import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { useThemeColors } from '../../../theme/colors';

const PULSE_KEYFRAMES = {
  from: { opacity: 0.4, transform: [{ scale: 0.05 }] },
  to: { opacity: 0, transform: [{ scale: 1 }] },
};

/** A view above the map instead of a map circle, which iOS would remove and re-add on every frame. */
export const SearchPulse = ({ radius }: { radius: number }): ReactElement => {
  const colors = useThemeColors();

  return (
    <Animated.View
      testID="search-pulse"
      style={{
        position: 'absolute',
        width: 2 * radius,
        height: 2 * radius,
        borderRadius: radius,
        backgroundColor: colors.primary,
        animationName: PULSE_KEYFRAMES,
        animationDuration: '2400ms',
        animationTimingFunction: 'ease-out',
        animationIterationCount: 'infinite',
      }}
    />
  );
};
