import type { Vehicle } from '@sameway/contracts';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { VehicleArtwork } from '../../../../components/VehicleArtwork';
import { formatVehicle, VEHICLE_CLASS_NAMES } from '../../../../format/vehicle';
import { useLayout } from '../../../../theme/useLayout';

export const VehicleCard = ({ vehicle }: { vehicle: Vehicle | null }): ReactElement => {
  const router = useRouter();
  const { isCompact, isStacked } = useLayout();
  const title = vehicle ? formatVehicle(vehicle) : 'Add your vehicle';
  const subtitle = vehicle
    ? `${VEHICLE_CLASS_NAMES[vehicle.class]} · ${vehicle.plate}`
    : 'You need one to go online';
  return (
    <Card
      label={`Vehicle: ${title}, ${subtitle}`}
      onPress={() => router.navigate('/settings/vehicle')}
      className="mt-3 flex-row items-center gap-3"
    >
      {!isStacked && (
        <VehicleArtwork
          vehicleClass={vehicle?.class ?? 'economy'}
          colour={vehicle?.colour}
          isGreyed={!vehicle}
          width={isCompact ? 52 : 80}
        />
      )}
      <View className="flex-1">
        <Text weight="bold" tone={vehicle ? 'foreground' : 'accent'} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Card>
  );
};
