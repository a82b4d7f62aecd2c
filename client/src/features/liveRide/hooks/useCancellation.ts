import { FREE_CANCELLATION_MS, getCancellationFee, type Ride } from '@sameway/contracts';
import CircleX from 'lucide-react-native/icons/circle-x';
import { showFailureToast } from '../../../components/showFailureToast';
import { useScopedDialog } from '../../../components/useScopedDialog';
import { formatCount } from '../../../format/count';
import { formatMoney } from '../../../format/money';
import { hasErrorCode } from '../../connectivity/errorMessages';
import { useCancelRide } from '../api/liveRideMutations';
import { getDriverName } from '../core/rideStage';
import { useRideRule } from './useRideRule';

const FREE_PERIOD_TEXT = formatCount(FREE_CANCELLATION_MS / 60_000, 'minute');

type Warning = { title: string; message: string; confirmLabel: string };

const describeCancellation = (ride: Ride, fee: number): Warning => {
  const driverName = getDriverName(ride);
  if (fee === 0) {
    const message = `There’s no fee if you cancel now. We’ll let ${driverName} know.`;
    return { title: 'Cancel this ride?', message, confirmLabel: 'Cancel ride' };
  }
  const feeText = formatMoney(fee, ride.currency);
  return {
    title: `Cancel for a ${feeText} fee?`,
    message: `${driverName} accepted more than ${FREE_PERIOD_TEXT} ago, so you’ll owe a cancellation fee of ${feeText}.`,
    confirmLabel: `Cancel for ${feeText}`,
  };
};

type Cancellation = { requestCancellation: () => void; isCancelling: boolean };

/** Warns of the fee before cancelling, and warns again when the server's fee is higher. */
export const useCancellation = (ride: Ride): Cancellation => {
  const currentFee = useRideRule(ride, getCancellationFee);
  const showDialog = useScopedDialog(ride.status);
  const { mutate: cancelRide, isPending } = useCancelRide(ride.id);

  const confirmAndCancel = async (fee: number, warning: Warning): Promise<void> => {
    const isConfirmed = await showDialog({
      ...warning,
      cancelLabel: 'Keep ride',
      isDestructive: true,
      icon: CircleX,
    });
    if (!isConfirmed) return;
    cancelRide(fee, {
      onError: (error) => {
        const higherFee = hasErrorCode(error, 'cancellation_fee_changed') ? error.details.fee : undefined;
        if (higherFee === undefined) {
          showFailureToast('Couldn’t cancel the ride', error);
          return;
        }
        void confirmAndCancel(higherFee, {
          ...describeCancellation(ride, higherFee),
          title: 'A cancellation fee now applies',
        });
      },
    });
  };

  return {
    requestCancellation: () => void confirmAndCancel(currentFee, describeCancellation(ride, currentFee)),
    isCancelling: isPending,
  };
};
