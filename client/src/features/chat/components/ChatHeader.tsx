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

const formatSubtitle = ({ viewerRole, vehicle, startedAt, pickup, dropoff }: ChatRide): string => {
  if (startedAt !== null) return `To ${dropoff.label}`;
  // The plate comes first, so that a narrow screen cuts the model name instead.
  if (viewerRole === 'rider' && vehicle) return `${vehicle.plate} · ${formatVehicle(vehicle)}`;
  return `Pickup at ${pickup.label}`;
};

export const ChatHeader = ({ ride }: { ride: ChatRide }): ReactElement => {
  const { displayName, photoUrl } = getCounterpart(ride);
  return (
    <View className="flex-1 flex-row items-center gap-2.5 py-2.5">
      <Avatar name={displayName} photoUrl={photoUrl} size={40} />
      <View className="flex-1">
        <Text role="heading" weight="bold" numberOfLines={1}>
          {displayName}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {formatSubtitle(ride)}
        </Text>
      </View>
      <StatusPill ride={ride} />
    </View>
  );
};
