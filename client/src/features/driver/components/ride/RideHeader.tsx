import { getFirstName, type Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EtaBadge } from '../../../../components/EtaBadge';
import { Text } from '../../../../components/Text';
import { useAnnouncement } from '../../../../components/useAnnouncement';
import { formatDistance } from '../../../../format/distance';
import { useLayout } from '../../../../theme/useLayout';
import { WaitingBadge } from '../../../liveRide/components/WaitingBadge';
import { useRouteProgress } from '../../../liveRide/hooks/useRouteProgress';

type HeaderRowProps = { title: string; detail: string; badge: ReactElement | null };

const HeaderRow = ({ title, detail, badge }: HeaderRowProps): ReactElement => {
  const { isCompact, isStacked } = useLayout();
  useAnnouncement(title);
  return (
    <View className="flex-row items-start gap-3">
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="heading" numberOfLines={isStacked ? 2 : 1}>
          {title}
        </Text>
        <Text tone="muted" numberOfLines={isCompact ? 2 : 3}>
          {detail}
        </Text>
      </View>
      {badge}
    </View>
  );
};

const DrivingHeader = ({ ride, riderName }: { ride: Ride; riderName: string }): ReactElement => {
  const { remainingKm, remainingMin } = useRouteProgress(ride);
  const isToPickup = ride.status === 'accepted';
  const { label } = isToPickup ? ride.pickup : ride.dropoff;
  return (
    <HeaderRow
      title={`${isToPickup ? 'Pick up' : 'Drop off'} ${riderName}`}
      detail={remainingKm === null ? label : `${label} · ${formatDistance(remainingKm)}`}
      badge={remainingMin === null ? null : <EtaBadge minutes={remainingMin} />}
    />
  );
};

export const RideHeader = ({ ride }: { ride: Ride }): ReactElement => {
  const riderName = getFirstName(ride.rider.displayName);
  if (ride.status !== 'arrived') return <DrivingHeader ride={ride} riderName={riderName} />;
  return (
    <HeaderRow
      title={`Waiting for ${riderName}`}
      detail={`Going to ${ride.dropoff.label}`}
      badge={ride.arrivedAt === null ? null : <WaitingBadge arrivedAt={ride.arrivedAt} />}
    />
  );
};
