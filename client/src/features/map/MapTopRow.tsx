import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Controls at either edge of MapScreen's `top`. The map stays touchable between them. */
export const MapTopRow = ({ start, end }: { start?: ReactNode; end?: ReactNode }): ReactElement => (
  <View pointerEvents="box-none" className="flex-row items-start justify-between gap-2">
    <View className="shrink">{start}</View>
    <View className="shrink">{end}</View>
  </View>
);
