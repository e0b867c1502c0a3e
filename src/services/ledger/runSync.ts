import type { SyncRequest, SyncResponse } from '@domain/contracts/ledger';
import type { LocalLedger } from './LocalLedger';
import { storeSyncResponse, type SyncExchange } from './storeSyncResponse';
import { readNextBatch, type SyncBatch, toSyncRequest } from './syncBatch';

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

  /** Starts to download the next page while this one is stored, unless there is more to send. */
  function prefetchNextPage({ batch, response }: SyncExchange): Promise<SyncExchange> | null {
    const hasUnsentChanges = local.queue.getState().pending.length > batch.changes.length;
    if (!response.hasMore || response.resendRequired || batch.resend || hasUnsentChanges)
      return null;
    const nextExchange = sendBatch({ cursor: response.cursor, changes: [] });
    // It is awaited only after this page is stored; until then a failure would be unhandled.
    nextExchange.catch(() => undefined);
    return nextExchange;
  }

  let prefetched: Promise<SyncExchange> | null = null;
  let hasMore = true;
  while (hasMore || local.syncState.isRestoring || local.queue.getState().pending.length > 0) {
    const exchange: SyncExchange = await (prefetched ?? sendBatch(await readNextBatch(local)));
    prefetched = prefetchNextPage(exchange);
    await storeSyncResponse(local, exchange);
    hasMore = exchange.response.hasMore;
  }
}
