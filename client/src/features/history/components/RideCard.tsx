import { isRideActive, type RideSummary, type Role } from '@sameway/contracts';
import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { StopList } from '../../../components/StopList';
import { Text } from '../../../components/Text';
import { VehicleArtwork } from '../../../components/VehicleArtwork';
import { formatCount } from '../../../format/count';
import { formatTime } from '../../../format/time';
import { VEHICLE_CLASS_NAMES } from '../../../format/vehicle';
import { useLayout } from '../../../theme/useLayout';
import { openRide } from '../../navigation/navigationActions';
import { PAYMENT_STATUSES } from '../../payments/core/paymentWording';
import { formatRideAmount, getCancellationNote, getStatusLabel, isRideReadable } from '../core/rideOutcome';

const RATE_LINK_HIT_SLOP_POINTS = 13;

const StatusNote = ({ ride }: { ride: RideSummary }): ReactElement | null => {
  if (ride.rating) {
    return (
      <View
        role="img"
        aria-label={`You gave ${formatCount(ride.rating.stars, 'star')}`}
        className="flex-row items-center gap-1"
      >
        <Icon icon={Star} size={14} color="star" isFilled />
        <Text variant="caption" tone="muted">
          {ride.rating.stars}
        </Text>
      </View>
    );
  }
  if (ride.canRate) {
    // A screen reader treats the card as one button, and reaches the rating through Ride Detail.
    return (
      <Pressable
        accessible={false}
        tabIndex={-1}
        hitSlop={RATE_LINK_HIT_SLOP_POINTS}
        onPress={() => router.navigate(`/ride/${ride.id}/complete`)}
        className="active:opacity-60"
      >
        <Text variant="caption" weight="bold" tone="accent">
          Rate ride
        </Text>
      </Pressable>
    );
  }
  return ride.status === 'cancelled' ? (
    <Text variant="caption" tone="muted">
      {getCancellationNote(ride)}
    </Text>
  ) : null;
};

const openRideFromHistory = ({ id, status }: RideSummary): void => {
  if (isRideActive(status)) openRide(id);
  else router.navigate(`/ride/${id}/detail`);
};

type RideCardProps = { ride: RideSummary; currentRole: Role | null };

export const RideCard = ({ ride, currentRole }: RideCardProps): ReactElement => {
  const { payment } = ride;
  const unpaidStatus = payment && payment.status !== 'paid' ? PAYMENT_STATUSES[payment.status] : null;
  const roleText = ride.viewerRole === currentRole ? '' : ` · As ${ride.viewerRole}`;
  const isReadable = isRideReadable(ride);
  const { isCompact, isStacked } = useLayout();

  return (
    <Card
      variant={isReadable ? 'regular' : 'inactive'}
      onPress={isReadable ? () => openRideFromHistory(ride) : undefined}
      className="gap-3"
    >
      <View className="flex-row items-center gap-2.5">
        {!isStacked && (
          <VehicleArtwork
            vehicleClass={ride.class}
            width={isCompact ? 44 : 52}
            isGreyed={!isReadable || ride.status === 'expired'}
          />
        )}
        <View className="flex-1 gap-1">
          <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-1.5">
            <Text weight="bold" tone={isReadable ? 'foreground' : 'muted'} className="shrink">
              {formatTime(ride.requestedAt)} · {VEHICLE_CLASS_NAMES[ride.class]}
              {roleText}
            </Text>
            <Text variant="subheading">{formatRideAmount(ride)}</Text>
          </View>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Pill {...getStatusLabel(ride)} />
            <StatusNote ride={ride} />
            {unpaidStatus && (
              <Text variant="caption" weight="semibold" tone={unpaidStatus.tone} className="ml-auto">
                {unpaidStatus.label}
              </Text>
            )}
          </View>
        </View>
      </View>
      <StopList pickup={ride.pickup} dropoff={ride.dropoff} numberOfLines={1} />
    </Card>
  );
};
