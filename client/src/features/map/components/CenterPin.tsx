import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { StopKind } from '../../../components/StopMarker';
import { StopArtwork } from './StopArtwork';

const HEAD_SIZE = 36;
const STEM_HEIGHT = 18;
const LIFT_DISTANCE = 10;

/** A pin whose tip marks the centre of its parent. It lifts while the map moves under it. */
export const CenterPin = ({ kind, isLifted }: { kind: StopKind; isLifted: boolean }): ReactElement => {
  const isMotionReduced = useReducedMotion();

  return (
    <View accessible role="img" aria-label="Map pin" className="items-center justify-center">
      <View className="absolute h-1.5 w-3 rounded-full bg-foreground opacity-30" />
      <Animated.View
        style={{
          alignItems: 'center',
          paddingBottom: HEAD_SIZE + STEM_HEIGHT,
          transform: [{ translateY: isLifted ? -LIFT_DISTANCE : 0 }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : 150,
        }}
      >
        <StopArtwork kind={kind} size={HEAD_SIZE} />
        <View className="w-[3px] rounded-b-full bg-foreground" style={{ height: STEM_HEIGHT }} />
      </Animated.View>
    </View>
  );
};
