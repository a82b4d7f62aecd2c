import { ApiError } from '@sameway/contracts';
import CircleX from 'lucide-react-native/icons/circle-x';
import { showToast } from '../../../components/toastStore';
import { useScopedDialog } from '../../../components/useScopedDialog';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { goHome, isRideOpen } from '../../navigation/navigationActions';
import { useCancelSearch } from '../api/requestQueries';

const ACCEPTED_ERROR_CODES = ['cancellation_fee_changed', 'invalid_ride_status'];

const describeFailure = (error: unknown): string =>
  error instanceof ApiError && ACCEPTED_ERROR_CODES.includes(error.code)
    ? 'A driver has already accepted your ride.'
    : getErrorMessage(error);

/** For a component that is mounted only while the ride is searching. */
export const useSearchCancellation = (
  rideId: string,
): { cancelSearch: () => Promise<void>; isPending: boolean } => {
  const { mutateAsync, isPending } = useCancelSearch();
  // When a driver accepts, the rider should see them instead of a question about the search.
  const showDialog = useScopedDialog();

  const cancelSearch = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: 'Cancel your request?',
      message: 'We’ll stop looking for a driver. You won’t be charged.',
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep searching',
      isDestructive: true,
      icon: CircleX,
    });
    if (!isConfirmed) return;
    // Unlike the callbacks of `mutate`, the promise settles after a status change has unmounted the caller.
    await mutateAsync(rideId).then(
      () => {
        if (isRideOpen(rideId)) goHome();
        showToast('Request cancelled. You weren’t charged.');
      },
      (error: unknown) => showToast(describeFailure(error), { tone: 'danger', title: 'Not cancelled' }),
    );
  };

  return { cancelSearch, isPending };
};
