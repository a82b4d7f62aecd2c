import { QueryClient } from '@tanstack/react-query';
import { isServerFault } from './errorMessages';

const STALE_TIME_MS = 30_000;

// With the default `networkMode`, an offline request pauses, and its screen would load indefinitely.
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount === 0 && isServerFault(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
