import { findVehicleColourHex, VEHICLE_COLOURS, type VehicleInput } from '@sameway/contracts';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { FieldError } from '../../../../components/FieldError';
import { FieldLabel } from '../../../../components/FieldLabel';
import { Text } from '../../../../components/Text';
import { useLayout } from '../../../../theme/useLayout';

type ColourSwatchProps = { name: string; hex: string; isSelected: boolean; onPress: () => void };

const ColourSwatch = ({ name, hex, isSelected, onPress }: ColourSwatchProps): ReactElement => {
  const { isStacked } = useLayout();
  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx('items-center pb-1 active:opacity-70', isStacked ? 'w-[33.33%]' : 'w-[16.66%]')}
    >
      <View
        className={clsx(
          'rounded-full border-2 p-[3px]',
          isSelected ? 'border-primary' : 'border-transparent',
        )}
      >
        <View className="h-9 w-9 rounded-full border border-border-strong" style={{ backgroundColor: hex }} />
      </View>
      <Text
        variant="micro"
        weight={isSelected ? 'bold' : 'medium'}
        tone={isSelected ? 'foreground' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {name}
      </Text>
    </Pressable>
  );
};

export const ColourField = ({ control }: { control: Control<VehicleInput> }): ReactElement => {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'colour' });
  const selectedHex = findVehicleColourHex(value);
  return (
    <View className="gap-1.5">
      <FieldLabel label="Colour" />
      <View role="radiogroup" aria-label="Colour" className="flex-row flex-wrap">
        {VEHICLE_COLOURS.map(({ name, hex }) => (
          <ColourSwatch
            key={name}
            name={name}
            hex={hex}
            isSelected={hex === selectedHex}
            onPress={() => onChange(name)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
};
