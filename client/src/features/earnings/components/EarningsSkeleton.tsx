import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Skeleton } from '../../../components/Skeleton';

const BAR_HEIGHTS = [48, 76, 36, 64, 112, 88, 56];

const FigureSkeleton = (): ReactElement => (
  <View className="flex-1 gap-2">
    <Skeleton width="45%" height={12} />
    <Skeleton width="75%" height={22} />
  </View>
);

export const EarningsSkeleton = (): ReactElement => (
  <View accessible role="progressbar" aria-label="Loading your earnings" className="gap-3">
    <Card className="h-[92px] flex-row items-center gap-3">
      <FigureSkeleton />
      <FigureSkeleton />
    </Card>
    <Card className="gap-5">
      <Skeleton width="40%" />
      <View className="flex-row items-end justify-between px-1">
        {BAR_HEIGHTS.map((height) => (
          <Skeleton key={height} width={24} height={height} radius={8} />
        ))}
      </View>
      <Divider />
      <View className="flex-row gap-3">
        <FigureSkeleton />
        <FigureSkeleton />
        <FigureSkeleton />
      </View>
    </Card>
  </View>
);
