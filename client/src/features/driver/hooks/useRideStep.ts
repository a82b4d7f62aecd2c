import { getFirstName, measureDistanceKm, type Coordinates, type Ride } from '@sameway/contracts';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ButtonAction } from '../../../components/Button';
import { useScopedDialog } from '../../../components/useScopedDialog';
import { formatDistance } from '../../../format/distance';
import { useRuntime } from '../../../runtime/runtimeContext';
import { getDevicePosition } from '../../location/state/locationStore';
import type { TransitionStatus } from '../core/transitions';

const CONFIRMATION_DISTANCE_KM = 0.3;

/** 0 while the device's position is unknown. */
const measureDistanceToStopKm = (stop: Coordinates): number => {
  const position = getDevicePosition();
  return position ? measureDistanceKm(position, stop) : 0;
};

/** The action that moves `ride` to its next status. */
export const useRideStep = (ride: Ride, requestPin: () => void): ButtonAction => {
  const { transitionQueue, services } = useRuntime();
  const showDialog = useScopedDialog(ride.status);

  const enqueueTransition = (status: TransitionStatus): void => {
    services.device.playHaptic('impact');
    void transitionQueue.enqueue({ rideId: ride.id, status });
  };

  const reportArrival = async (): Promise<void> => {
    const distanceKm = measureDistanceToStopKm(ride.pickup);
    const isConfirmed =
      distanceKm <= CONFIRMATION_DISTANCE_KM ||
      (await showDialog({
        icon: MapPin,
        title: `You’re ${formatDistance(distanceKm)} from the pickup`,
        message: `We’ll tell ${getFirstName(ride.rider.displayName)} that you’ve arrived and are waiting.`,
        confirmLabel: 'I’ve arrived',
        cancelLabel: 'Not yet',
      }));
    if (isConfirmed) enqueueTransition('arrived');
  };

  const startRide = (): void => {
    if (ride.remainingPinAttemptCount === null) enqueueTransition('in_progress');
    else requestPin();
  };

  const completeRide = async (): Promise<void> => {
    const distanceKm = measureDistanceToStopKm(ride.dropoff);
    const isConfirmed =
      distanceKm <= CONFIRMATION_DISTANCE_KM ||
      ride.hasLeftDropoff ||
      (await showDialog({
        icon: Flag,
        title: `You’re ${formatDistance(distanceKm)} from the drop-off`,
        message: 'The ride ends here, and the fare covers what you’ve driven so far.',
        confirmLabel: 'End the ride here',
        cancelLabel: 'Keep driving',
      }));
    if (isConfirmed) enqueueTransition('completed');
  };

  if (ride.status === 'accepted') return { label: 'Arrived', onPress: () => void reportArrival() };
  if (ride.status === 'arrived') return { label: 'Start ride', onPress: startRide };
  return { label: 'Complete', onPress: () => void completeRide() };
};
