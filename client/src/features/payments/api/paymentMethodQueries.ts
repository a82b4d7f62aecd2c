import type { PaymentMethod } from '@sameway/contracts';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../../runtime/runtimeContext';
import { ignoreNotFound } from '../../connectivity/ignoreNotFound';
import { useListCache } from '../../connectivity/useListCache';

const PAYMENT_METHODS_KEY = ['paymentMethods'];

/** Cash comes first, and exactly one method is the default. */
export const usePaymentMethods = (): UseQueryResult<PaymentMethod[]> => {
  const api = useApi();
  return useQuery({
    queryKey: PAYMENT_METHODS_KEY,
    queryFn: async ({ signal }) => (await api('listPaymentMethods', { signal })).items,
  });
};

export const useAddCardLabel = (): UseMutationResult<PaymentMethod, Error, { label: string }> => {
  const api = useApi();
  const { upsertItem, refetchItems } = useListCache<PaymentMethod>(PAYMENT_METHODS_KEY);
  return useMutation({
    mutationFn: (body: { label: string }) => api('addCardLabel', { body }),
    onSuccess: upsertItem,
    onSettled: refetchItems,
  });
};

export const useSetDefaultPaymentMethod = (): UseMutationResult<void, Error, string> => {
  const api = useApi();
  const { updateItems, refetchItems } = useListCache<PaymentMethod>(PAYMENT_METHODS_KEY);
  return useMutation({
    // A scope sends quick successive choices in order.
    scope: { id: 'defaultPaymentMethod' },
    mutationFn: (id: string) => api('setDefaultPaymentMethod', { params: { id } }),
    onSuccess: (_result, id) =>
      updateItems((methods) => methods.map((method) => ({ ...method, isDefault: method.id === id }))),
    onSettled: refetchItems,
  });
};

export const useRemoveCardLabel = (): UseMutationResult<void, Error, string> => {
  const api = useApi();
  const { removeItem, refetchItems } = useListCache<PaymentMethod>(PAYMENT_METHODS_KEY);
  return useMutation({
    mutationFn: (id: string) => api('removeCardLabel', { params: { id } }).catch(ignoreNotFound),
    onSuccess: (_result, id) => removeItem(id),
    onSettled: refetchItems,
  });
};
