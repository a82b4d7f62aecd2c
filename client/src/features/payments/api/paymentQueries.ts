import type { PaymentEntry, Ride } from '@sameway/contracts';
import { useMutation, type UseInfiniteQueryResult, type UseMutationResult } from '@tanstack/react-query';
import { useApi, useRuntime } from '../../../runtime/runtimeContext';
import { useRideRecordPages } from '../../ride/useRideRecordPages';

export const usePastCharges = (): UseInfiniteQueryResult<PaymentEntry[]> => {
  const api = useApi();
  return useRideRecordPages('payments', (request) => api('listPayments', request));
};

/** The mutation's variable is whether the driver received the fare. */
export const useConfirmPayment = (rideId: string): UseMutationResult<Ride, Error, boolean> => {
  const { api, rides } = useRuntime();
  return useMutation({
    mutationFn: (isPaymentReceived: boolean) =>
      api('confirmPayment', { params: { id: rideId }, body: { isPaymentReceived } }),
    onSuccess: (ride) => rides.applyRide(ride),
  });
};
