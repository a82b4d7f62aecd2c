import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '../../../components/Screen';
import { DriverRideScreen } from '../../driver/screens/DriverRideScreen';
import { SearchingScreen } from '../../request/screens/SearchingScreen';
import { useRide } from '../../ride/rideQueries';
import { RideLoadFailure } from '../components/RideLoadFailure';
import { RideSkeleton } from '../components/RideSkeleton';
import { useRideHaptics } from '../hooks/useRideHaptics';
import { ActiveRideScreen } from './ActiveRideScreen';
import { RideEndingScreen } from './RideEndingScreen';

/** Selects the screen for the ride's status and the viewer's role. A cached ride outlasts any error. */
export const LiveRideScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: ride, error, refetch } = useRide(id);
  useRideHaptics(ride);

  if (ride === undefined) {
    return error ? (
      <Screen title="Your ride">
        <RideLoadFailure error={error} onRetry={() => void refetch()} />
      </Screen>
    ) : (
      <RideSkeleton />
    );
  }

  switch (ride.status) {
    case 'searching':
    case 'expired':
      return <SearchingScreen ride={ride} />;
    case 'accepted':
    case 'arrived':
    case 'in_progress':
      return ride.viewerRole === 'driver' ? (
        <DriverRideScreen ride={ride} />
      ) : (
        <ActiveRideScreen ride={ride} />
      );
    case 'cancelled':
    case 'completed':
      return <RideEndingScreen ride={ride} />;
  }
};
