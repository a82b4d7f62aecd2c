import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Skeleton } from '../../../components/Skeleton';

const CARD_COUNT = 4;

export const HistorySkeleton = (): ReactElement => (
  <View accessible role="progressbar" aria-label="Loading your rides" className="gap-3 pt-3">
    <Skeleton width={72} height={14} className="ml-1" />
    {Array.from({ length: CARD_COUNT }, (_, index) => (
      <Card key={index} className="gap-4">
        <View className="flex-row items-center gap-3">
          <Skeleton width={56} height={32} radius={12} />
          <View className="flex-1 gap-2">
            <Skeleton width="70%" />
            <Skeleton width="45%" />
          </View>
          <Skeleton width={56} height={20} />
        </View>
        <Skeleton width="60%" height={14} />
        <Skeleton width="50%" height={14} />
      </Card>
    ))}
  </View>
);
