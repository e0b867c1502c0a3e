import { type ChangesResponse, LONG_POLL_TIMEOUT_MS } from '@domain/contracts/changes';
import { SECOND_MS } from '@domain/duration';
import { getJson } from './client';

const POLL_REQUEST_TIMEOUT_MS = LONG_POLL_TIMEOUT_MS + 10 * SECOND_MS;

export const fetchChanges = (cursor: string | undefined, signal: AbortSignal) =>
  getJson<ChangesResponse>('/changes', {
    params: { cursor },
    timeout: POLL_REQUEST_TIMEOUT_MS,
    signal,
  });
