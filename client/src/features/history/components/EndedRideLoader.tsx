import { isRideActive, type Ride } from '@sameway/contracts';
import { Redirect, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListRowsSkeleton } from '../../../components/ListRowsSkeleton';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { getErrorMessage, hasErrorCode } from '../../connectivity/errorMessages';
import { goBack } from '../../navigation/navigationActions';
import { useRide } from '../../ride/rideQueries';

const RideSkeleton = (): ReactElement => (
  <View className="gap-4">
    <Skeleton height={208} radius={24} />
    <View className="flex-row justify-between px-1">
      <Skeleton width="40%" height={24} />
      <Skeleton width="22%" height={24} />
    </View>
    <Skeleton width="55%" height={12} className="-mt-1 px-1" />
    <ListRowsSkeleton label="Loading the ride" rowCount={4} />
  </View>
);

type EndedRideLoaderProps = { title: string; renderRide: (ride: Ride) => ReactElement };

/** Renders the route's ride once it has loaded. An active ride is redirected to its live screen. */
export const EndedRideLoader = ({ title, renderRide }: EndedRideLoaderProps): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: ride, error, refetch } = useRide(id);

  if (ride) return isRideActive(ride.status) ? <Redirect href={`/ride/${id}`} /> : renderRide(ride);

  if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_request')) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={SearchX}
          title="Ride not found"
          message="This ride isn’t in your history."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
      ) : (
        <RideSkeleton />
      )}
    </Screen>
  );
};
