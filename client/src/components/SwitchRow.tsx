import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ROW_CLASS, RowContent, type RowContentProps } from './RowContent';

const THUMB_TRAVEL_POINTS = 20;
const TOGGLE_DURATION_MS = 160;

type SwitchRowProps = RowContentProps & {
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the switch, which gives it one accessible element and a large target. */
export const SwitchRow = ({
  value,
  onValueChange,
  isDisabled = false,
  ...contentProps
}: SwitchRowProps): ReactElement => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL_POINTS : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => {
        onValueChange(!value);
      }}
      className={clsx(ROW_CLASS, 'active:bg-fill', isDisabled && 'opacity-50')}
    >
      <RowContent {...contentProps} />
      <View
        className={clsx('w-[50px] items-start rounded-full p-0.5', value ? 'bg-primary' : 'bg-border-strong')}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[26px] w-[26px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
};
