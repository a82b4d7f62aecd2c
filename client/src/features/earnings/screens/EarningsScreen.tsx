import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { useEarnings } from '../api/earningsQueries';
import { WeekEarnings } from '../components/WeekEarnings';
import { WeekPicker } from '../components/WeekPicker';

const EarningsSkeleton = (): ReactElement => (
  <View accessible role="progressbar" aria-label="Loading your earnings" className="gap-3">
    <Skeleton height={92} radius={20} />
    <Skeleton height={276} radius={24} />
    <Skeleton width={120} height={14} className="ml-1 mt-2" />
    <Skeleton height={144} radius={24} />
  </View>
);

export const EarningsScreen = (): ReactElement => {
  const [weekOffset, setWeekOffset] = useState(0);
  const { data: earnings, error, refetch } = useEarnings(weekOffset);
  const refreshControl = useRefreshControl(refetch);

  return (
    <Screen
      header="tab"
      title="Earnings"
      headerRight={<WeekPicker weekOffset={weekOffset} onChange={setWeekOffset} />}
      isScrollable={earnings === undefined}
    >
      {earnings && (
        <WeekEarnings
          // The key discards the selected day and currency when another week is shown.
          key={earnings.days[0]?.date}
          earnings={earnings}
          weekOffset={weekOffset}
          refreshControl={refreshControl}
        />
      )}
      {!earnings && error && <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />}
      {!earnings && !error && <EarningsSkeleton />}
    </Screen>
  );
};
