import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { RecordList } from '../../../components/RecordList';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { VehicleArtwork } from '../../../components/VehicleArtwork';
import { formatDayHeading } from '../../../format/time';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { useServerNow } from '../../connectivity/useServerNow';
import { goHome } from '../../navigation/navigationActions';
import { useCurrentUser } from '../../session/sessionHooks';
import { useRideHistory } from '../api/historyQueries';
import { HistorySkeleton } from '../components/HistorySkeleton';
import { RideCard } from '../components/RideCard';
import { buildHistoryRows } from '../core/historyRows';

const CLOCK_INTERVAL_MS = 60_000;

const DayHeader = ({ instant }: { instant: string }): ReactElement => (
  <SectionHeader title={formatDayHeading(instant, useServerNow(CLOCK_INTERVAL_MS))} />
);

const EmptyHistory = ({ isDriver }: { isDriver: boolean }): ReactElement => (
  <EmptyState
    title="No rides yet"
    message={
      isDriver
        ? 'Every ride you drive will be listed here, with its route and fare.'
        : 'Every ride you take will be listed here, with its route and receipt.'
    }
    artwork={
      <View className="h-44 w-44 items-center justify-center rounded-full bg-accent-fill">
        <VehicleArtwork vehicleClass="economy" width={144} />
      </View>
    }
    action={{ label: isDriver ? 'Start driving' : 'Request a ride', onPress: goHome }}
  />
);

export const HistoryScreen = (): ReactElement => {
  const { role } = useCurrentUser();
  const historyQuery = useRideHistory();
  const { data: rides, error, refetch } = historyQuery;
  const refreshControl = useRefreshControl(refetch);

  if (!rides?.length) {
    return (
      <Screen header="tab" title="History" refreshControl={refreshControl}>
        {rides && <EmptyHistory isDriver={role === 'driver'} />}
        {!rides && error && <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />}
        {!rides && !error && <HistorySkeleton />}
      </Screen>
    );
  }
  return (
    <Screen header="tab" title="History" isScrollable={false}>
      <RecordList
        data={buildHistoryRows(rides)}
        pagedQuery={historyQuery}
        refreshControl={refreshControl}
        renderItem={({ item: { ride, isFirstOfDay } }) => (
          <View className={isFirstOfDay ? 'pt-0' : 'pt-3'}>
            {isFirstOfDay && <DayHeader instant={ride.requestedAt} />}
            <RideCard ride={ride} currentRole={role} />
          </View>
        )}
      />
    </Screen>
  );
};
