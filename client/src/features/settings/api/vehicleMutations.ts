import type { Vehicle, VehicleInput } from '@sameway/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PickedPhoto } from '../../../ports/DeviceService';
import { useRuntime } from '../../../runtime/runtimeContext';
import type { Session } from '../../session/createSession';

const storeVehicle = (session: Session, vehicle: Vehicle): void => {
  const { user } = session.store.getState();
  if (user?.id === vehicle.driverId) session.setUser({ ...user, vehicle });
};

export const useSaveVehicle = (): UseMutationResult<void, Error, VehicleInput> => {
  const { api, session, rides } = useRuntime();
  return useMutation({
    mutationFn: async (body: VehicleInput) => {
      storeVehicle(session, await api('saveVehicle', { body }));
      // The server sets the driver offline if a field differs from the stored vehicle.
      await rides.resynchronize();
    },
    // A request that timed out may still have set the driver offline.
    onError: () => void rides.resynchronize(),
  });
};

/** A null photo removes the stored one. The vehicle must already be saved. */
export const useSaveVehiclePhoto = (): UseMutationResult<void, Error, PickedPhoto | null> => {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async (photo: PickedPhoto | null) => {
      const vehicle = photo
        ? await api('uploadVehiclePhoto', { body: photo.bytes })
        : await api('deleteVehiclePhoto', {});
      storeVehicle(session, vehicle);
    },
  });
};
