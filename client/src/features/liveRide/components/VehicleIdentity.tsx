import type { RideVehicle } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Plate } from '../../../components/Plate';
import { Text } from '../../../components/Text';
import { formatVehicle } from '../../../format/vehicle';
import { useLayout } from '../../../theme/useLayout';

/** When both do not fit on a line, the plate moves above the description. */
export const VehicleIdentity = ({ vehicle }: { vehicle: RideVehicle }): ReactElement => {
  const { isCompact, isStacked } = useLayout();
  return (
    <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-2 gap-y-1">
      <Text
        variant={isCompact ? 'caption' : 'body'}
        numberOfLines={isCompact && !isStacked ? 1 : 2}
        className="shrink"
      >
        {formatVehicle(vehicle)}
      </Text>
      <Plate plate={vehicle.plate} />
    </View>
  );
};
