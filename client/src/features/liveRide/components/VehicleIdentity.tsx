import type { RideVehicle } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Plate } from '../../../components/Plate';
import { Text } from '../../../components/Text';
import { formatVehicle } from '../../../format/vehicle';

/** The plate moves to its own line before it would have to break. */
export const VehicleIdentity = ({ vehicle }: { vehicle: RideVehicle }): ReactElement => (
  <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
    <Text className="min-w-20 flex-1">{formatVehicle(vehicle)}</Text>
    <Plate plate={vehicle.plate} />
  </View>
);
