import { getFirstName, type Ride } from '@sameway/contracts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getRideHeadline } from '../liveRide/core/rideStage';
import { useActiveRide, useRide, useUserState } from '../ride/rideQueries';
import { openRide, openRideCompletion } from './navigationActions';

const describeProgress = (ride: Ride): string => {
  const { status, viewerRole, rider, driver, dropoff } = ride;
  if (status === 'in_progress') return `To ${dropoff.label}`;
  if (viewerRole === 'driver') {
    return `${status === 'arrived' ? 'Waiting for' : 'Pick up'} ${getFirstName(rider.displayName)}`;
  }
  return driver ? getRideHeadline(ride) : 'Finding you a driver';
};

type RideBarProps = { title: string; detail: string; onPress: () => void };

const RideBar = ({ title, detail, onPress }: RideBarProps): ReactElement => (
  <Pressable
    role="button"
    aria-label={`${title}: ${detail}`}
    onPress={onPress}
    className="min-h-12 flex-row items-center gap-3 bg-guidance px-5 py-2 active:opacity-80"
  >
    <View className="h-2.5 w-2.5 rounded-full bg-primary" />
    <FontScaleLimit>
      <Text variant="caption" tone="white" numberOfLines={1} className="flex-1">
        <Text variant="caption" tone="white" weight="bold">
          {title}
        </Text>
        {` · ${detail}`}
      </Text>
    </FontScaleLimit>
    <Icon icon={ChevronRight} size={18} color="white" />
  </Pressable>
);

/** Leads from the tabs back to a ride that needs the user. */
export const CurrentRideBar = (): ReactElement | null => {
  const activeRide = useActiveRide();
  const { data: completedRide } = useRide(useUserState().data?.completedRideId ?? null);

  if (activeRide) {
    return (
      <RideBar
        title="Ride in progress"
        detail={describeProgress(activeRide)}
        onPress={() => openRide(activeRide.id)}
      />
    );
  }
  if (completedRide?.viewerRole === 'driver' && completedRide.payment?.status === 'pending') {
    return (
      <RideBar
        title="Confirm payment"
        detail={getFirstName(completedRide.rider.displayName)}
        onPress={() => openRideCompletion(completedRide.id)}
      />
    );
  }
  return null;
};
