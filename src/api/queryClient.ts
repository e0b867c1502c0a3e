import { MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { SECOND_MS } from '@domain/duration';
import { ApiError } from './errors/ApiError';
import { shouldRetryQuery } from './errors/retryPolicy';

const STALE_TIME_MS = 30 * SECOND_MS;

export function createQueryClient(reportError: (error: unknown) => void): QueryClient {
  function reportUnexpectedError(error: unknown) {
    if (!(error instanceof ApiError)) reportError(error);
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    // The default network mode pauses while offline. That would block queries on the local
    // database, and would hold a payment and send it on reconnect.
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
