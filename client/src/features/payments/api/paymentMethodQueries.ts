import type { PaymentMethod } from '@sameway/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../../runtime/runtimeContext';
import { hasErrorCode } from '../../connectivity/errorMessages';

const PAYMENT_METHODS_KEY = ['paymentMethods'];

type MethodsUpdate = (methods: PaymentMethod[]) => PaymentMethod[];

/** Shows a change that the server accepted at once, then fetches the server's list. */
const useUpdateCachedMethods = (): ((update: MethodsUpdate) => void) => {
  const queryClient = useQueryClient();
  return (update) => {
    queryClient.setQueryData<PaymentMethod[]>(PAYMENT_METHODS_KEY, (methods) => methods && update(methods));
    void queryClient.invalidateQueries({ queryKey: PAYMENT_METHODS_KEY });
  };
};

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
  const updateCachedMethods = useUpdateCachedMethods();
  return useMutation({
    mutationFn: (body: { label: string }) => api('addCardLabel', { body }),
    onSuccess: (card) =>
      updateCachedMethods((methods) =>
        methods.some(({ id }) => id === card.id) ? methods : [...methods, card],
      ),
  });
};

export const useSetDefaultPaymentMethod = (): UseMutationResult<void, Error, string> => {
  const api = useApi();
  const updateCachedMethods = useUpdateCachedMethods();
  return useMutation({
    // A scope sends quick successive choices in order.
    scope: { id: 'defaultPaymentMethod' },
    mutationFn: (id: string) => api('setDefaultPaymentMethod', { params: { id } }),
    onSuccess: (_result, id) =>
      updateCachedMethods((methods) => methods.map((method) => ({ ...method, isDefault: method.id === id }))),
  });
};

export const useRemoveCardLabel = (): UseMutationResult<void, Error, string> => {
  const api = useApi();
  const updateCachedMethods = useUpdateCachedMethods();
  return useMutation({
    mutationFn: (id: string) =>
      api('removeCardLabel', { params: { id } }).catch((error: unknown) => {
        // After a lost response, the first attempt has already removed the label.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }),
    onSuccess: (_result, id) =>
      updateCachedMethods((methods) => methods.filter((method) => method.id !== id)),
  });
};
