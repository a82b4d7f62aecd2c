import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showFailureToast } from '../../../components/showFailureToast';
import { useRuntime } from '../../../runtime/runtimeContext';
import { hasErrorCode, isTransientError } from '../../connectivity/errorMessages';

/** After a transient failure the offer stays open, and the caller shows the error. */
export const useAcceptOffer = (offerId: string): UseMutationResult<unknown, Error, void> => {
  const { realtime, rides, services } = useRuntime();
  return useMutation({
    mutationFn: () => realtime.emit('offer:respond', { offerId, response: 'accepted' }),
    onSuccess: ({ ride }) => {
      services.device.playHaptic('success');
      if (ride) rides.applyRide(ride);
    },
    onError: (error) => {
      // Only the acknowledgement may have been lost.
      if (isTransientError(error)) return void rides.resynchronize();
      rides.closeOffer(offerId);
      const title = hasErrorCode(error, 'offer_closed') ? 'Just too late' : 'Couldn’t accept';
      showFailureToast(title, error);
    },
  });
};

export const useDeclineOffer = (offerId: string): (() => void) => {
  const { realtime, rides } = useRuntime();
  return () => {
    rides.closeOffer(offerId);
    // When the decline is lost, the offer times out on the server.
    realtime.emit('offer:respond', { offerId, response: 'declined' }).catch(() => undefined);
  };
};
