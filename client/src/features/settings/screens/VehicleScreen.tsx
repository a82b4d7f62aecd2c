import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { useLayout } from '../../../theme/useLayout';
import { useActiveRide, useAvailability } from '../../ride/rideQueries';
import { ClassField } from '../components/vehicle/ClassField';
import { ColourField } from '../components/vehicle/ColourField';
import { VehiclePhotoField } from '../components/vehicle/VehiclePhotoField';
import { VehiclePreview } from '../components/vehicle/VehiclePreview';
import { useVehicleForm } from '../hooks/useVehicleForm';

const TEXT_FIELD_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

export const VehicleScreen = (): ReactElement => {
  const isInRide = useActiveRide() !== null;
  const isOnline = useAvailability()?.online === true;
  const { control, focusField, photoUri, setPhoto, submitVehicle, isSaving, failureMessage } =
    useVehicleForm();
  const { isStacked } = useLayout();
  const columnClass = isStacked ? 'w-full' : 'flex-1';

  const renderNotice = (): ReactElement | null => {
    if (isInRide)
      return <Banner tone="warning" icon={Lock} message="You can’t change your vehicle during a ride." />;
    if (failureMessage !== null) return <Banner tone="danger" message={failureMessage} />;
    if (isOnline) return <Banner message="Saving new details sets you offline." />;
    return null;
  };

  return (
    <Screen
      title="Vehicle"
      contentClassName="gap-4"
      footer={
        <>
          {renderNotice()}
          <Button label="Save vehicle" isLoading={isSaving} isDisabled={isInRide} onPress={submitVehicle} />
        </>
      }
    >
      <VehiclePreview control={control} />
      <ColourField control={control} />
      <View className="flex-row flex-wrap gap-3">
        <FormTextField
          {...TEXT_FIELD_PROPS}
          control={control}
          name="make"
          label="Make"
          placeholder="e.g. Toyota"
          className={columnClass}
          onSubmitEditing={() => focusField('model')}
        />
        <FormTextField
          {...TEXT_FIELD_PROPS}
          control={control}
          name="model"
          label="Model"
          placeholder="e.g. Yaris"
          className={columnClass}
          onSubmitEditing={() => focusField('plate')}
        />
      </View>
      <FormTextField
        {...TEXT_FIELD_PROPS}
        control={control}
        name="plate"
        label="Number plate"
        hint="Exactly as it appears on the car"
        autoCapitalize="characters"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <ClassField control={control} />
      <VehiclePhotoField uri={photoUri} onChange={setPhoto} />
    </Screen>
  );
};
