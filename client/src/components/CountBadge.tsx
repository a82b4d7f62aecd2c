import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 9;

/** Overlaps the top right corner of its parent. Renders nothing for a `count` of 0. */
export const CountBadge = ({ count }: { count: number }): ReactElement | null => {
  if (count === 0) return null;
  return (
    <View className="absolute -right-2.5 -top-2 h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1">
      <Text variant="micro" tone="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
};
