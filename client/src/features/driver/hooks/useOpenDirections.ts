import type { Coordinates } from '@sameway/contracts';
import { showToast } from '../../../components/toastStore';
import { useServices } from '../../../runtime/runtimeContext';
import { buildDirectionsUrl } from '../core/directionsUrl';

/** Hands a destination to the phone's navigation app. */
export const useOpenDirections = (): ((destination: Coordinates) => void) => {
  const { device } = useServices();
  return (destination) => {
    device
      .openUrl(buildDirectionsUrl(device.platform, destination))
      .catch(() => showToast('No navigation app is installed on this phone.', { tone: 'danger' }));
  };
};
