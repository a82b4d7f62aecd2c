import { isRideActive, type Ride } from '@sameway/contracts';
import { Redirect, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { getErrorMessage, hasErrorCode } from '../../connectivity/errorMessages';
import { goBack } from '../../navigation/navigationActions';
import { useRide } from '../../ride/rideQueries';

const RideSkeleton = (): ReactElement => (
  <View accessible role="progressbar" aria-label="Loading the ride" className="gap-4">
    <Skeleton height={208} radius={24} />
    <Skeleton width="60%" height={24} />
    <Skeleton width="35%" />
    <Skeleton height={112} radius={24} />
    <Skeleton height={144} radius={24} />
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
