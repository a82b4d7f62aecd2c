import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { CarArtwork } from '../../map/components/CarArtwork';

const BOX_SIZE_POINTS = 64;
const DRIVE_DISTANCE_POINTS = 96;

type SceneCarProps = { x: number; y: number; heading: number; durationMs: number };

/** A car that fades in, drives through (`x`, `y`) and fades out. With reduced motion it stands at that point. */
export const SceneCar = ({ x, y, heading, durationMs }: SceneCarProps): ReactElement => {
  // A whole number of cycles ends at the starting phase, which is where reduced motion leaves the value.
  const cycle = useSharedValue(0);
  const driveStyle = useAnimatedStyle(() => {
    const phase = (cycle.get() + 0.5) % 1;
    return {
      opacity: interpolate(phase, [0, 0.1, 0.9, 1], [0, 1, 1, 0]),
      transform: [{ rotate: `${heading}deg` }, { translateY: (0.5 - phase) * DRIVE_DISTANCE_POINTS }],
    };
  });

  useEffect(() => {
    cycle.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1));
  }, [cycle, durationMs]);

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          left: x - BOX_SIZE_POINTS / 2,
          top: y - BOX_SIZE_POINTS / 2,
          width: BOX_SIZE_POINTS,
          height: BOX_SIZE_POINTS,
          alignItems: 'center',
          justifyContent: 'center',
        },
        driveStyle,
      ]}
    >
      <CarArtwork appearance="default" />
    </Animated.View>
  );
};
