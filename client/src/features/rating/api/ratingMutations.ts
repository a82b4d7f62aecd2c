import type { RatingInput } from '@sameway/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi, useRuntime } from '../../../runtime/runtimeContext';
import { hasErrorCode } from '../../connectivity/errorMessages';
import { getRideKey, RIDE_RECORDS_KEY } from '../../ride/rideKeys';

export const useRateRide = (rideId: string): UseMutationResult<void, Error, RatingInput> => {
  const { api, rides, queryClient } = useRuntime();

  const handleRefusal = (error: unknown): void => {
    // After a lost response, the first attempt has already stored the rating.
    if (!hasErrorCode(error, 'already_rated')) throw error;
    void queryClient.invalidateQueries({ queryKey: getRideKey(rideId) });
    void queryClient.invalidateQueries({ queryKey: RIDE_RECORDS_KEY });
  };

  return useMutation({
    mutationFn: (body: RatingInput) =>
      api('rateRide', { params: { id: rideId }, body }).then(rides.applyRide, handleRefusal),
  });
};

/** A failure needs no message: at worst, the next launch within the hour prompts again. */
export const useSkipRating = (rideId: string): UseMutationResult<void, Error, void> => {
  const api = useApi();
  return useMutation({ mutationFn: () => api('skipRating', { params: { id: rideId } }) });
};
