import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from './ListGroup';
import { ROW_CLASS } from './RowContent';
import { Skeleton } from './Skeleton';

type ListRowsSkeletonProps = { label: string; rowCount: number };

export const ListRowsSkeleton = ({ label, rowCount }: ListRowsSkeletonProps): ReactElement => (
  <View accessible role="progressbar" aria-label={label}>
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className={ROW_CLASS}>
          <Skeleton width={40} height={40} radius={20} />
          <View className="flex-1 gap-2">
            <Skeleton width="60%" height={14} />
            <Skeleton width="35%" height={10} />
          </View>
        </View>
      ))}
    </ListGroup>
  </View>
);
