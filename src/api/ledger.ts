import { type SyncRequest, type SyncResponse, syncResponseSchema } from '@domain/contracts/ledger';
import { apiClient } from './client';

export interface SyncRequestOptions {
  signal: AbortSignal;
  /** Overrides the client's default. */
  timeoutMs?: number;
}

export async function sendSyncRequest(
  request: SyncRequest,
  { signal, timeoutMs }: SyncRequestOptions
): Promise<SyncResponse> {
  const { data } = await apiClient.post('/sync/ledger', request, { signal, timeout: timeoutMs });
  return syncResponseSchema.parse(data);
}
