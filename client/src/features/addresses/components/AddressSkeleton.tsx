import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../../../components/Skeleton';

export const AddressSkeleton = ({ label, rowCount }: { label: string; rowCount: number }): ReactElement => (
  <View accessible role="progressbar" aria-label={label}>
    {Array.from({ length: rowCount }, (_, index) => (
      <View key={index} className="min-h-[60px] flex-row items-center gap-3">
        <Skeleton width={40} height={40} radius={20} />
        <View className="flex-1 gap-2">
          <Skeleton width={index % 2 === 0 ? '60%' : '45%'} height={14} />
          <Skeleton width="30%" height={10} />
        </View>
      </View>
    ))}
  </View>
);
