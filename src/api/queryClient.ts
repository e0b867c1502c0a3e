import { onlineManager, QueryClient } from '@tanstack/react-query';
import { SECOND_MS } from '@domain/duration';
import { shouldRetryQuery } from './errors/retryPolicy';

const STALE_TIME_MS = 30 * SECOND_MS;

// The default network mode pauses while offline. That would block queries on the local database,
// and would hold a payment and send it on reconnect.
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) =>
          shouldRetryQuery({ error, retryCount, isOnline: onlineManager.isOnline() }),
      },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
