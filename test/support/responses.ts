import type { ApiResponse } from './apiClient';

export function sendParallelRequests(
  requestCount: number,
  sendRequest: (index: number) => Promise<ApiResponse>
) {
  return Promise.all(Array.from({ length: requestCount }, (_value, index) => sendRequest(index)));
}

export async function sendSequentialRequests(
  requestCount: number,
  sendRequest: (index: number) => Promise<ApiResponse>
) {
  const responses: ApiResponse[] = [];
  for (let index = 0; index < requestCount; index++) responses.push(await sendRequest(index));
  return responses;
}

/** The number of responses per error code. Successful ones are counted under `ok`. */
export function countOutcomes(responses: ApiResponse[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { errorCode = 'ok' } of responses) counts[errorCode] = (counts[errorCode] ?? 0) + 1;
  return counts;
}
