import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from '../../../components/ListGroup';
import { ROW_CLASS } from '../../../components/RowContent';
import { Skeleton } from '../../../components/Skeleton';

type PaymentRowsSkeletonProps = { label: string; rowCount: number };

export const PaymentRowsSkeleton = ({ label, rowCount }: PaymentRowsSkeletonProps): ReactElement => (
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
