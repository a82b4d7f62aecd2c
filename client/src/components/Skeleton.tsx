import { useEffect, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useThemeColors } from '../theme/colors';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.45;

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: number; className?: string };

export const Skeleton = ({
  width = '100%',
  height = 16,
  radius = 8,
  className,
}: SkeletonProps): ReactElement => {
  const colors = useThemeColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View aria-hidden className={className} style={{ width }}>
      <Animated.View style={[{ height, borderRadius: radius, backgroundColor: colors.border }, pulseStyle]} />
    </View>
  );
};
