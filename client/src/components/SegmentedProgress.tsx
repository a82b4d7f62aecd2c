import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FontScaleLimit } from './FontScaleLimit';
import { Text } from './Text';

const FILL_DURATION_MS = 500;

const Segment = ({ fillRatio }: { fillRatio: number }): ReactElement => {
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fillRatio * 100}%` as const, { duration: FILL_DURATION_MS }),
  }));
  return (
    <View className="h-[5px] overflow-hidden rounded-full bg-border">
      <Animated.View style={fillStyle}>
        <View className="h-[5px] rounded-full bg-primary" />
      </Animated.View>
    </View>
  );
};

type SegmentedProgressProps = {
  /** Read by screen readers. */
  label: string;
  segmentCount: number;
  /** From 0 to `segmentCount`: 1.5 fills the first segment and half of the second. */
  progress: number;
  captions?: string[];
};

export const SegmentedProgress = ({
  label,
  segmentCount,
  progress,
  captions,
}: SegmentedProgressProps): ReactElement => {
  const activeIndex = Math.min(Math.floor(progress), segmentCount - 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((progress / segmentCount) * 100)}
      className="flex-row gap-1.5"
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} className="flex-1 gap-1.5">
          <Segment fillRatio={Math.min(Math.max(progress - index, 0), 1)} />
          {captions && (
            <FontScaleLimit>
              <Text
                variant="caption"
                weight={index === activeIndex ? 'bold' : 'medium'}
                tone={index === activeIndex ? 'accent' : 'muted'}
              >
                {captions[index]}
              </Text>
            </FontScaleLimit>
          )}
        </View>
      ))}
    </View>
  );
};
