import { measureDistanceKm, type City } from '@sameway/contracts';
import { router } from 'expo-router';
import type { ButtonAction } from '../../../components/Button';
import { useOpenLink } from '../../../components/useOpenLink';
import { useServices } from '../../../runtime/runtimeContext';
import { useCities } from '../../addresses/api/geocodingQueries';
import { useOperatorLinks } from '../../auth/api/operatorLinkQueries';
import { useLocationPermission } from '../../location/hooks/useLocationPermission';
import { getDevicePosition } from '../../location/state/locationStore';
import { openRide } from '../../navigation/navigationActions';
import { useActiveRide } from '../../ride/rideQueries';
import type { DriverStatus } from '../core/driverStatus';
import { useOpenDirections } from './useOpenDirections';

const findNearestCity = (cities: City[]): City | undefined => {
  const position = getDevicePosition();
  if (position === null) return undefined;
  const measureCityKm = (city: City): number => measureDistanceKm(position, city.center);
  return [...cities].sort((first, second) => measureCityKm(first) - measureCityKm(second))[0];
};

/** The action that leads out of `status`, or null when the driver has nothing to do but toggle or wait. */
export const useStatusAction = (status: DriverStatus): ButtonAction | null => {
  const { device } = useServices();
  const { requestPermission } = useLocationPermission();
  const openLink = useOpenLink();
  const openDirections = useOpenDirections();
  const activeRide = useActiveRide();
  const supportUrl = useOperatorLinks().data?.supportUrl;
  const cities = useCities().data ?? [];

  const openNearestCity = (): void => {
    const city = findNearestCity(cities);
    if (city) openDirections(city.center);
  };

  switch (status) {
    case 'onRide':
      return activeRide && { label: 'Back to the ride', onPress: () => openRide(activeRide.id) };
    case 'suspended':
      return supportUrl ? { label: 'Contact support', onPress: () => openLink(supportUrl) } : null;
    case 'vehicleMissing':
      return { label: 'Add your vehicle', onPress: () => router.navigate('/settings/vehicle') };
    case 'locationUndetermined':
      return { label: 'Allow location', onPress: () => void requestPermission() };
    case 'locationDenied':
    case 'locationApproximate':
      return { label: 'Open settings', onPress: () => void device.openSystemSettings() };
    case 'outsideServiceArea':
      return cities.length > 0 ? { label: 'Directions to the nearest city', onPress: openNearestCity } : null;
    default:
      return null;
  }
};
