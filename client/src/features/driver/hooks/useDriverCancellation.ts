import { getFirstName, type Ride } from '@sameway/contracts';
import CircleX from 'lucide-react-native/icons/circle-x';
import { showFailureToast } from '../../../components/showFailureToast';
import { useScopedDialog } from '../../../components/useScopedDialog';
import { useCancelRide } from '../../liveRide/api/liveRideMutations';

type DriverCancellation = { confirmCancellation: () => void; isCancelling: boolean };

export const useDriverCancellation = (ride: Ride): DriverCancellation => {
  const showDialog = useScopedDialog();
  const { mutate: cancelRide, isPending } = useCancelRide(ride.id);

  const confirmCancellation = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      icon: CircleX,
      title: 'Cancel this ride?',
      message: `${getFirstName(ride.rider.displayName)} will have to wait for another driver. You earn nothing for this ride and won’t be offered it again.`,
      confirmLabel: 'Cancel ride',
      cancelLabel: 'Keep the ride',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cancelRide(0, {
      onError: (error) => showFailureToast('Not cancelled', error),
    });
  };

  return { confirmCancellation: () => void confirmCancellation(), isCancelling: isPending };
};
