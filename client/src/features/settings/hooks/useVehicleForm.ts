import { zodResolver } from '@hookform/resolvers/zod';
import { vehicleInputSchema, type VehicleInput } from '@sameway/contracts';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { showToast } from '../../../components/toastStore';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import type { PickedPhoto } from '../../../ports/DeviceService';
import { useRuntime } from '../../../runtime/runtimeContext';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { goBack } from '../../navigation/navigationActions';
import { useCurrentUser } from '../../session/sessionHooks';
import { useSaveVehicle, useSaveVehiclePhoto } from '../api/vehicleMutations';

const EMPTY_VEHICLE: VehicleInput = { make: '', model: '', colour: '', plate: '', class: 'economy' };

type VehicleForm = {
  control: Control<VehicleInput>;
  focusField: (name: keyof VehicleInput) => void;
  /** The photo that the vehicle will have after saving. */
  photoUri: string | null;
  setPhoto: (photo: PickedPhoto | null) => void;
  submitVehicle: () => void;
  isSaving: boolean;
  failureMessage: string | null;
};

export const useVehicleForm = (): VehicleForm => {
  const { rides } = useRuntime();
  const { vehicle } = useCurrentUser();
  const detailsSaving = useSaveVehicle();
  const photoSaving = useSaveVehiclePhoto();
  const [photoChange, setPhotoChange] = useState<{ photo: PickedPhoto | null } | null>(null);
  const { control, handleSubmit, reset, setFocus, formState } = useForm<VehicleInput>({
    resolver: zodResolver(vehicleInputSchema),
    defaultValues: vehicle ?? EMPTY_VEHICLE,
  });
  const disableGuard = useDiscardGuard(formState.isDirty || photoChange !== null);
  const storedPhotoUrl = vehicle?.photoUrl ?? null;

  const isDriverOnline = (): boolean => rides.getUserState()?.availability.online === true;

  const saveVehicle = (input: VehicleInput): void => {
    const wasOnline = isDriverOnline();
    const closeForm = (): void => {
      const message = wasOnline && !isDriverOnline() ? 'Vehicle saved. You’re now offline.' : 'Vehicle saved';
      showToast(message, { tone: 'success' });
      disableGuard();
      goBack();
    };
    photoSaving.reset();
    detailsSaving.mutate(input, {
      onSuccess: () => {
        reset(input, { keepValues: true });
        if (photoChange) photoSaving.mutate(photoChange.photo, { onSuccess: closeForm });
        else closeForm();
      },
    });
  };

  const getFailureMessage = (): string | null => {
    if (Object.keys(formState.errors).length > 0) return 'Check the details marked in red.';
    if (detailsSaving.error) return getErrorMessage(detailsSaving.error);
    if (photoSaving.error) return `Saved, except for the photo. ${getErrorMessage(photoSaving.error)}`;
    return null;
  };

  return {
    control,
    focusField: setFocus,
    photoUri: photoChange ? (photoChange.photo?.uri ?? null) : storedPhotoUrl,
    setPhoto: (photo) => {
      photoSaving.reset();
      setPhotoChange(photo === null && storedPhotoUrl === null ? null : { photo });
    },
    submitVehicle: () => void handleSubmit(saveVehicle)(),
    isSaving: detailsSaving.isPending || photoSaving.isPending,
    failureMessage: getFailureMessage(),
  };
};
