import { getFirstName, type Ride } from '@sameway/contracts';
import { useMutation } from '@tanstack/react-query';
import CircleX from 'lucide-react-native/icons/circle-x';
import { showToast } from '../../../components/toastStore';
import { useScopedDialog } from '../../../components/useScopedDialog';
import { useRuntime } from '../../../runtime/runtimeContext';
import { getErrorMessage } from '../../connectivity/errorMessages';

type DriverCancellation = { confirmCancellation: () => void; isCancelling: boolean };

export const useDriverCancellation = (ride: Ride): DriverCancellation => {
  const { api, rides } = useRuntime();
  const showDialog = useScopedDialog();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api('cancelRide', { params: { id: ride.id }, body: {} }),
    onSuccess: () => rides.resynchronize(),
    onError: (error) => showToast(getErrorMessage(error), { title: 'Not cancelled', tone: 'danger' }),
  });

  const confirmCancellation = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      icon: CircleX,
      title: 'Cancel this ride?',
      message: `${getFirstName(ride.rider.displayName)} will have to wait for another driver. You earn nothing for this ride and won’t be offered it again.`,
      confirmLabel: 'Cancel ride',
      cancelLabel: 'Keep the ride',
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  };

  return { confirmCancellation: () => void confirmCancellation(), isCancelling: isPending };
};
