import type { Ride } from '@sameway/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../../../runtime/runtimeContext';

/** The variable is the fee that the rider was shown, or 0 for a driver. */
export const useCancelRide = (rideId: string): UseMutationResult<void, Error, number> => {
  const { api, rides } = useRuntime();
  return useMutation({
    mutationFn: (acceptedFee: number) => api('cancelRide', { params: { id: rideId }, body: { acceptedFee } }),
    onSuccess: () => rides.resynchronize(),
    // A refusal means that the cached ride is outdated, and a lost response may hide a success.
    onError: () => void rides.resynchronize(),
  });
};

export const useEndRide = (rideId: string): UseMutationResult<Ride, Error, void> => {
  const { api, rides } = useRuntime();
  return useMutation({
    mutationFn: () => api('completeRide', { params: { id: rideId }, body: {} }),
    onSuccess: (ride) => rides.applyRide(ride),
    onError: () => void rides.resynchronize(),
  });
};
