import { getFirstName, measureDistanceKm, type Coordinates, type Ride } from '@sameway/contracts';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { showDialog } from '../../../components/dialogStore';
import { formatDistance } from '../../../format/distance';
import { useRuntime } from '../../../runtime/runtimeContext';
import { getDevicePosition } from '../../location/state/locationStore';
import type { TransitionStatus } from '../core/transitions';

const CONFIRMATION_DISTANCE_KM = 0.3;

/** Null when the car is near `stop`, or when its position is unknown. */
const formatDistanceIfFar = (stop: Coordinates): string | null => {
  const position = getDevicePosition();
  const distanceKm = position ? measureDistanceKm(position, stop) : 0;
  return distanceKm > CONFIRMATION_DISTANCE_KM ? formatDistance(distanceKm) : null;
};

const confirmArrival = async ({ pickup, rider }: Ride): Promise<boolean> => {
  const distance = formatDistanceIfFar(pickup);
  if (distance === null) return true;
  return showDialog({
    icon: MapPin,
    title: `You’re ${distance} from the pickup`,
    message: `We’ll tell ${getFirstName(rider.displayName)} that you’ve arrived and are waiting.`,
    confirmLabel: 'I’ve arrived',
    cancelLabel: 'Not yet',
  });
};

const confirmCompletion = async ({ dropoff, hasLeftDropoff }: Ride): Promise<boolean> => {
  const distance = formatDistanceIfFar(dropoff);
  if (distance === null || hasLeftDropoff) return true;
  return showDialog({
    icon: Flag,
    title: `You’re ${distance} from the drop-off`,
    message: 'The ride ends here, and the fare covers what you’ve driven so far.',
    confirmLabel: 'End the ride here',
    cancelLabel: 'Keep driving',
  });
};

/** The label and action of the button that moves `ride` to its next status. */
export const useRideStep = (ride: Ride, requestPin: () => void): { label: string; takeStep: () => void } => {
  const { transitionQueue, services } = useRuntime();

  const enqueueTransition = (status: TransitionStatus): void => {
    services.device.playHaptic('impact');
    void transitionQueue.enqueue({ rideId: ride.id, status });
  };
  const arrive = async (): Promise<void> => {
    if (await confirmArrival(ride)) enqueueTransition('arrived');
  };
  const start = (): void => {
    if (ride.remainingPinAttemptCount === null) enqueueTransition('in_progress');
    else requestPin();
  };
  const complete = async (): Promise<void> => {
    if (await confirmCompletion(ride)) enqueueTransition('completed');
  };

  if (ride.status === 'accepted') return { label: 'Arrived', takeStep: () => void arrive() };
  if (ride.status === 'arrived') return { label: 'Start ride', takeStep: start };
  return { label: 'Complete', takeStep: () => void complete() };
};
