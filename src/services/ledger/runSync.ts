import type { SyncRequest, SyncResponse } from '@domain/contracts/ledger';
import { SECOND_MS } from '@domain/duration';
import type { LocalLedger } from './LocalLedger';
import { storeSyncResponse, type SyncExchange } from './storeSyncResponse';
import { readNextBatch, type SyncBatch, toSyncRequest } from './syncBatch';

/** On a slower connection, pages that share the bandwidth could all reach the timeout. */
const MAX_RESPONSE_TIME_FOR_PARALLEL_PAGES_MS = 2 * SECOND_MS;

interface Prefetch {
  cursor: string;
  exchange: Promise<SyncExchange>;
}

/** The pages to download while `exchange` is stored, in order. None if there is more to send. */
function listPrefetchCursors(local: LocalLedger, exchange: SyncExchange): string[] {
  const { batch, response, sentAtMs, receivedAtMs } = exchange;
  const hasUnsentChanges = local.queue.getState().pending.length > batch.changes.length;
  if (!response.hasMore || response.resendRequired || batch.resend || hasUnsentChanges) return [];

  const isConnectionFast = receivedAtMs - sentAtMs <= MAX_RESPONSE_TIME_FOR_PARALLEL_PAGES_MS;
  const { cursor, predictedCursors = [] } = response;
  return isConnectionFast ? [cursor, ...predictedCursors] : [cursor];
}

/** Sends the queue and pulls until neither side has anything left. */
export async function runSync(
  local: LocalLedger,
  sendRequest: (request: SyncRequest) => Promise<SyncResponse>
): Promise<void> {
  async function sendBatch(batch: SyncBatch): Promise<SyncExchange> {
    const sentAtMs = local.getDeviceTime();
    const response = await sendRequest(toSyncRequest(batch));
    return { batch, response, sentAtMs, receivedAtMs: local.getDeviceTime() };
  }

  function startPrefetch(cursor: string): Prefetch {
    const exchange = sendBatch({ cursor, changes: [] });
    // It is awaited later or never, so a failure would otherwise be unhandled.
    exchange.catch(() => undefined);
    return { cursor, exchange };
  }

  let prefetches: Prefetch[] = [];
  let hasMore = true;
  while (hasMore || local.syncState.isRestoring || local.queue.getState().pending.length > 0) {
    const exchange = await (prefetches.shift()?.exchange ?? sendBatch(await readNextBatch(local)));
    // This drops a prefetch whose cursor was mispredicted.
    prefetches = listPrefetchCursors(local, exchange).map(
      (cursor) => prefetches.find((prefetch) => prefetch.cursor === cursor) ?? startPrefetch(cursor)
    );
    await storeSyncResponse(local, exchange);
    hasMore = exchange.response.hasMore;
  }
}
