import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useThemeColors } from '../../../../theme/colors';

const SWEEP_DURATION_MS = 1_600;
const SEGMENT_PERCENT = 36;
// A percentage translation is relative to the segment's own width.
const TRAVEL_PERCENT = ((100 - SEGMENT_PERCENT) / SEGMENT_PERCENT) * 100;

/** Sweeps back and forth to show that the app is waiting for an offer. */
export const ListeningBar = (): ReactElement => {
  const colors = useThemeColors();
  const sweep = useSharedValue(useReducedMotion() ? 0.5 : 0);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${sweep.get() * TRAVEL_PERCENT}%` }],
  }));

  useEffect(() => {
    const timing = withTiming(1, { duration: SWEEP_DURATION_MS, easing: Easing.inOut(Easing.quad) });
    sweep.set(withRepeat(timing, -1, true));
  }, [sweep]);

  return (
    <View aria-hidden className="h-1 overflow-hidden rounded-full bg-accent-fill">
      <Animated.View
        style={[
          { width: `${SEGMENT_PERCENT}%`, height: '100%', borderRadius: 2, backgroundColor: colors.primary },
          sweepStyle,
        ]}
      />
    </View>
  );
};
