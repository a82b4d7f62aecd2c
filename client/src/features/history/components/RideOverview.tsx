import type { Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { StopList } from '../../../components/StopList';
import { Text } from '../../../components/Text';
import { formatDayHeading, formatTime } from '../../../format/time';
import { VEHICLE_CLASS_NAMES } from '../../../format/vehicle';
import { explainEarlyEnd, formatRideAmount, getStatusLabel } from '../core/rideOutcome';
import { RouteMap } from './RouteMap';

const describeEvent = (name: string, instant: string | null): string | undefined =>
  instant === null ? undefined : `${name} ${formatTime(instant)}`;

export const RideOverview = ({ ride }: { ride: Ride }): ReactElement => {
  const isCompleted = ride.status === 'completed';
  const subtitleParts = [
    VEHICLE_CLASS_NAMES[ride.class],
    describeEvent('Requested', ride.requestedAt),
    describeEvent('Cancelled', ride.status === 'cancelled' ? ride.endedAt : null),
  ];
  return (
    <View className="gap-4">
      <RouteMap ride={ride} />
      <View className="gap-1 px-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text role="heading" variant="heading" className="shrink">
            {formatDayHeading(ride.requestedAt, ride.serverTime)}
          </Text>
          <Text variant="heading">{formatRideAmount(ride)}</Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="caption" tone="muted" className="shrink">
            {subtitleParts.filter(Boolean).join(' · ')}
          </Text>
          <Pill {...getStatusLabel(ride)} />
        </View>
      </View>
      {!isCompleted && <Banner message={explainEarlyEnd(ride)} />}
      <Card>
        <StopList
          isBold
          numberOfLines={4}
          pickup={{ label: ride.pickup.label, detail: describeEvent('Picked up', ride.startedAt) }}
          dropoff={{
            label: ride.dropoff.label,
            detail: describeEvent('Dropped off', isCompleted ? ride.endedAt : null),
          }}
        />
      </Card>
    </View>
  );
};
