import type { RideStatus } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../format/duration';
import { formatVehicle } from '../../../format/vehicle';
import { useRouteProgress } from '../../liveRide/hooks/useRouteProgress';
import { getCounterpart, type ChatRide } from '../core/chatRide';

const STATUS_LABELS: Record<RideStatus, string> = {
  searching: 'Searching',
  accepted: 'On the way',
  arrived: 'Arrived',
  in_progress: 'On trip',
  completed: 'Completed',
  cancelled: 'Cancelled',
  expired: 'Expired',
};

/** A component of its own, because it re-renders with every position. */
const StatusPill = ({ ride }: { ride: ChatRide }): ReactElement => {
  const { remainingMin } = useRouteProgress(ride);
  const getLabel = (): string => {
    if (remainingMin === null) return STATUS_LABELS[ride.status];
    if (ride.status === 'accepted') return formatDuration(remainingMin);
    if (ride.status === 'in_progress') return `${formatDuration(remainingMin)} left`;
    return STATUS_LABELS[ride.status];
  };
  return (
    <Pill label={getLabel()} tone={ride.endedAt === null ? 'accent' : 'neutral'} className="max-w-[40%]" />
  );
};

const Subtitle = ({ ride }: { ride: ChatRide }): ReactElement => {
  const { viewerRole, vehicle, startedAt, pickup, dropoff } = ride;
  if (viewerRole === 'rider' && vehicle && startedAt === null) {
    // The plate identifies the car, so a long model name is cut first.
    return (
      <View className="flex-row">
        <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
          {formatVehicle(vehicle)}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1} className="max-w-full shrink-0">
          {`\u00a0· ${vehicle.plate}`}
        </Text>
      </View>
    );
  }
  return (
    <Text variant="caption" tone="muted" numberOfLines={1}>
      {startedAt === null ? `Pickup at ${pickup.label}` : `To ${dropoff.label}`}
    </Text>
  );
};

export const ChatHeader = ({ ride }: { ride: ChatRide }): ReactElement => {
  const { displayName, photoUrl } = getCounterpart(ride);
  return (
    <View className="flex-1 flex-row items-center gap-2.5 py-2">
      <Avatar name={displayName} photoUrl={photoUrl} size={40} />
      <View className="flex-1">
        <Text role="heading" weight="bold" numberOfLines={1}>
          {displayName}
        </Text>
        <Subtitle ride={ride} />
      </View>
      <StatusPill ride={ride} />
    </View>
  );
};
