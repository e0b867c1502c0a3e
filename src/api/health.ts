import { SECOND_MS } from '@domain/duration';
import { apiClient } from './client';
import { isTransientError } from './errors/ApiError';

const HEALTH_TIMEOUT_MS = 8 * SECOND_MS;

export async function isServerReachable(): Promise<boolean> {
  try {
    await apiClient.get('/health', { timeout: HEALTH_TIMEOUT_MS });
    return true;
  } catch (error) {
    return !isTransientError(error);
  }
}
