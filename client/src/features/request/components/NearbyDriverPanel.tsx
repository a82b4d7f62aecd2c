import { measureDistanceKm, type Coordinates, type NearbyDriver } from '@sameway/contracts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { IconButton } from '../../../components/IconButton';
import { PersonRow } from '../../../components/PersonRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { VehiclePicture } from '../../../components/VehiclePicture';
import { formatDistance } from '../../../format/distance';
import { formatVehicle, VEHICLE_CLASS_NAMES, VEHICLE_SEAT_COUNTS } from '../../../format/vehicle';
import { planTrip } from '../planningActions';
import { updateDraft } from '../state/rideDraft';
import { PanelHeading } from './PanelHeading';

type NearbyDriverPanelProps = {
  driver: NearbyDriver;
  /** The current list. `driver` is missing from it once they have taken a ride or driven off. */
  drivers: NearbyDriver[];
  origin: Coordinates | null;
  onSelect: (driver: NearbyDriver) => void;
  onClose: () => void;
};

export const NearbyDriverPanel = ({
  driver,
  drivers,
  origin,
  onSelect,
  onClose,
}: NearbyDriverPanelProps): ReactElement => {
  const driverIndex = drivers.findIndex(({ id }) => id === driver.id);
  const nextDriver = drivers[driverIndex + 1] ?? drivers[0];
  const vehicleClassName = VEHICLE_CLASS_NAMES[driver.class];

  const planTripInClass = (): void => {
    updateDraft({ vehicleClass: driver.class });
    planTrip('dropoff');
    onClose();
  };

  return (
    <View className="gap-2">
      <PanelHeading title="Driver nearby" onClose={onClose}>
        {nextDriver && nextDriver.id !== driver.id && (
          <IconButton icon={ChevronRight} label="Next car" onPress={() => onSelect(nextDriver)} />
        )}
      </PanelHeading>
      <Card className="gap-3">
        <PersonRow
          person={{ ...driver, displayName: driver.firstName, photoUrl: null }}
          trailing={<VehiclePicture vehicle={{ ...driver, photoUrl: null }} />}
        />
        <Divider />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="shrink">
            <Text weight="bold">{formatVehicle(driver)}</Text>
            <Text variant="caption" tone="muted">
              {vehicleClassName} · {VEHICLE_SEAT_COUNTS[driver.class]} seats
            </Text>
          </View>
          {origin && driverIndex !== -1 ? (
            <Pill label={`${formatDistance(measureDistanceKm(origin, driver))} away`} />
          ) : (
            <Pill label="No longer nearby" tone="warning" />
          )}
        </View>
      </Card>
      <Button label={`Ride with ${vehicleClassName}`} onPress={planTripInClass} className="mt-1" />
      <Text variant="caption" tone="muted" className="text-center">
        Your request goes to the nearest driver first.
      </Text>
    </View>
  );
};
