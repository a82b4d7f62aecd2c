import CarFront from 'lucide-react-native/icons/car-front';
import { showDialog } from '../../../components/dialogStore';
import { useRuntime } from '../../../runtime/runtimeContext';
import { openRide } from '../../navigation/navigationActions';

/** The returned function explains that an active ride forbids an action, and offers to open that ride. */
export const useRideRefusal = (): ((explanation: string) => Promise<void>) => {
  const { rides } = useRuntime();
  return async (explanation) => {
    const isConfirmed = await showDialog({
      title: 'You have a ride in progress',
      message: explanation,
      confirmLabel: 'Go to my ride',
      cancelLabel: 'Close',
      icon: CarFront,
    });
    const activeRide = rides.getActiveRide();
    if (isConfirmed && activeRide) openRide(activeRide.id);
  };
};
