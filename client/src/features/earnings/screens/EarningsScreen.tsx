import { useState, type ReactElement } from 'react';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { useEarnings } from '../api/earningsQueries';
import { EarningsSkeleton } from '../components/EarningsSkeleton';
import { WeekEarnings } from '../components/WeekEarnings';
import { WeekPicker } from '../components/WeekPicker';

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
