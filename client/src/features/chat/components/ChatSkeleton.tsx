import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../../../components/Skeleton';

const BUBBLE_RADIUS_POINTS = 20;

export const ChatSkeleton = (): ReactElement => (
  <View
    accessible
    role="progressbar"
    aria-label="Loading messages"
    className="flex-1 justify-end gap-2 overflow-hidden px-5 pb-1"
  >
    <Skeleton width="72%" height={58} radius={BUBBLE_RADIUS_POINTS} />
    <Skeleton width="64%" height={78} radius={BUBBLE_RADIUS_POINTS} className="self-end" />
    <Skeleton width="36%" height={58} radius={BUBBLE_RADIUS_POINTS} />
  </View>
);
