import { getErrorCode, isTransientError } from './ApiError';

const MAX_RETRY_COUNT = 2;

interface FailedQuery {
  error: unknown;
  retryCount: number;
  isOnline: boolean;
}

/** A timeout is not retried: the user has already waited 15 s and is offered Retry instead. */
export function shouldRetryQuery({ error, retryCount, isOnline }: FailedQuery): boolean {
  if (!isOnline || retryCount >= MAX_RETRY_COUNT) return false;
  const code = getErrorCode(error);
  return isTransientError(error) && code !== 'timeout' && code !== 'cancelled';
}
