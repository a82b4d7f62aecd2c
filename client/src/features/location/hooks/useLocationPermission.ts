import { useStore } from 'zustand';
import type { LocationPermission } from '../../../ports/LocationService';
import { useServices } from '../../../runtime/runtimeContext';
import { isLocationGranted, locationStore } from '../state/locationStore';

type LocationPermissionControls = {
  permission: LocationPermission | null;
  isGranted: boolean;
  /** Shows the system prompt. Call it from a tap only. */
  requestPermission: () => Promise<LocationPermission>;
};

export const useLocationPermission = (): LocationPermissionControls => {
  const { location } = useServices();
  const permission = useStore(locationStore, (state) => state.permission);

  const requestPermission = async (): Promise<LocationPermission> => {
    const answer = await location.requestPermission();
    locationStore.setState({ permission: answer });
    return answer;
  };

  return { permission, isGranted: isLocationGranted(permission), requestPermission };
};
