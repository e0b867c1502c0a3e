import type { ChangesResponse, ChangeTopic } from '@domain/contracts/changes';
import { SECOND_MS } from '@domain/duration';

const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
/** A burst of changes during this interval arrives as one response. */
const POLL_INTERVAL_MS = 250;

interface ChangePollerOptions {
  fetchChanges: (cursor: string | undefined, signal: AbortSignal) => Promise<ChangesResponse>;
  onChange: (topics: ChangeTopic[]) => void;
}

/** One account's long poll. The cursor survives a stop, so a restart reports what was missed. */
export function createChangePoller({ fetchChanges, onChange }: ChangePollerOptions) {
  let cursor: string | undefined;

  /** Returns the function that stops polling. */
  function startPolling(): () => void {
    const abortController = new AbortController();
    const { signal } = abortController;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function pollChanges(failureCount: number) {
      const response = await fetchChanges(cursor, signal).catch(() => null);
      if (signal.aborted) return;

      if (response === null) {
        timer = setTimeout(() => void pollChanges(failureCount + 1), getRetryDelayMs(failureCount));
        return;
      }
      cursor = response.cursor;
      timer = setTimeout(() => void pollChanges(0), POLL_INTERVAL_MS);
      if (response.topics.length > 0) onChange(response.topics);
    }

    void pollChanges(0);
    return () => {
      abortController.abort();
      clearTimeout(timer);
    };
  }

  return { startPolling };
}

function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  // Jitter keeps phones from reconnecting together after an outage.
  return delayMs * (0.5 + Math.random() / 2);
}
