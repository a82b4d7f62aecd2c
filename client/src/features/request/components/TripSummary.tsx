import type { Ride } from '@sameway/contracts';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { StopList } from '../../../components/StopList';
import { Text } from '../../../components/Text';
import { VehicleArtwork } from '../../../components/VehicleArtwork';
import { formatFareRange } from '../../../format/money';
import { VEHICLE_CLASS_NAMES } from '../../../format/vehicle';
import { useLayout } from '../../../theme/useLayout';

export const TripSummary = ({ ride }: { ride: Ride }): ReactElement => {
  const fareRange = formatFareRange(ride.fareLow, ride.fareHigh, ride.currency);
  const { isStacked } = useLayout();
  return (
    <Card className={clsx('gap-3', !isStacked && 'flex-row items-center')}>
      <StopList
        pickup={ride.pickup}
        dropoff={ride.dropoff}
        isBold
        numberOfLines={1}
        className={isStacked ? undefined : 'flex-1'}
      />
      <View
        accessible
        aria-label={`${VEHICLE_CLASS_NAMES[ride.class]}, ${fareRange}`}
        className={isStacked ? 'flex-row items-center justify-between' : 'items-end'}
      >
        <VehicleArtwork vehicleClass={ride.class} width={60} />
        <Text weight="extrabold">{fareRange}</Text>
      </View>
    </Card>
  );
};
