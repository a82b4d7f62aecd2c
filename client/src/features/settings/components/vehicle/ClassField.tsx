import { VEHICLE_CLASSES, type VehicleClass, type VehicleInput } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FieldLabel } from '../../../../components/FieldLabel';
import { OptionCard } from '../../../../components/OptionCard';
import { Text } from '../../../../components/Text';
import { VehicleArtwork } from '../../../../components/VehicleArtwork';
import { VEHICLE_CLASS_NAMES, VEHICLE_SEAT_COUNTS } from '../../../../format/vehicle';

const CLASS_DESCRIPTIONS: Record<VehicleClass, string> = {
  economy: 'Everyday car',
  comfort: 'Newer and roomier',
  xl: 'Van or large SUV',
};

export const ClassField = ({ control }: { control: Control<VehicleInput> }): ReactElement => {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'class' });
  const colour = useWatch({ control, name: 'colour' });
  return (
    <View className="gap-1.5">
      <FieldLabel label="Class" />
      <View role="radiogroup" aria-label="Class" className="gap-2">
        {VEHICLE_CLASSES.map((vehicleClass) => (
          <OptionCard
            key={vehicleClass}
            isSelected={vehicleClass === value}
            onPress={() => onChange(vehicleClass)}
            className="flex-row items-center gap-3 p-3"
          >
            <VehicleArtwork vehicleClass={vehicleClass} colour={colour} />
            <View className="flex-1">
              <Text variant="subheading">{VEHICLE_CLASS_NAMES[vehicleClass]}</Text>
              <Text variant="caption" tone="muted">
                {CLASS_DESCRIPTIONS[vehicleClass]} · {VEHICLE_SEAT_COUNTS[vehicleClass]} riders
              </Text>
            </View>
          </OptionCard>
        ))}
      </View>
    </View>
  );
};
