import type { VehicleInput } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Plate } from '../../../../components/Plate';
import { Text } from '../../../../components/Text';
import { VehicleArtwork } from '../../../../components/VehicleArtwork';
import { formatVehicle } from '../../../../format/vehicle';

const ARTWORK_WIDTH_POINTS = 192;

/** Shows the vehicle as a rider will see it, while the driver types. */
export const VehiclePreview = ({ control }: { control: Control<VehicleInput> }): ReactElement => {
  const [make, model, colour, plate, vehicleClass] = useWatch({
    control,
    name: ['make', 'model', 'colour', 'plate', 'class'],
  });
  const description = formatVehicle({ colour, make, model }).trim();
  return (
    <Card className="items-center gap-3">
      <VehicleArtwork
        vehicleClass={vehicleClass}
        colour={colour}
        width={ARTWORK_WIDTH_POINTS}
        isGreyed={colour === ''}
      />
      <View className="min-h-8 w-full flex-row flex-wrap items-center justify-center gap-x-3 gap-y-2">
        <Text weight="bold" tone={description ? 'foreground' : 'muted'} className="shrink text-center">
          {description || 'Riders will look for this car'}
        </Text>
        {plate.trim() !== '' && <Plate plate={plate.trim()} />}
      </View>
    </Card>
  );
};
