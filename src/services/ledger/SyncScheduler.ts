import { MINUTE_MS, SECOND_MS } from '@domain/duration';
import { ApiError, type ErrorCode, getErrorCode } from '@/api/errors/ApiError';
import type { SyncRequestOptions } from '@/api/ledger';
import { LedgerError, type LedgerErrorCode } from '@/storage/ledger/LedgerError';

const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
/** Applies after a timeout, so that a page of a restore can finish on a very slow connection. */
const EXTENDED_TIMEOUT_MS = MINUTE_MS;

export type SyncErrorCode = ErrorCode | LedgerErrorCode;

/** Runs one sync at a time and, once started, retries a failed one with exponential back-off. */
export class SyncScheduler {
  /** Why the last sync failed, or null if it succeeded. */
  errorCode: SyncErrorCode | null = null;
  private activeRun: Promise<boolean> | null = null;
  private queuedRun: Promise<boolean> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private isAutomatic = false;
  private readonly abortController = new AbortController();

  constructor(
    private readonly runSync: (options: SyncRequestOptions) => Promise<void>,
    private readonly onStateChange: () => void
  ) {}

  get isSyncing(): boolean {
    return this.activeRun !== null;
  }

  /** Resolves with the success of a sync that starts no earlier than this call. Never rejects. */
  syncNow(): Promise<boolean> {
    if (this.abortController.signal.aborted) return Promise.resolve(false);
    if (this.activeRun) {
      this.queuedRun ??= this.activeRun.then(() => {
        this.queuedRun = null;
        return this.syncNow();
      });
      return this.queuedRun;
    }

    clearTimeout(this.retryTimer);
    this.activeRun = this.attemptSync().finally(() => {
      this.activeRun = null;
      this.onStateChange();
    });
    this.onStateChange();
    return this.activeRun;
  }

  start(): void {
    this.isAutomatic = true;
    void this.syncNow();
  }

  /** Syncs if `start` has been called. */
  requestSync(): void {
    if (this.isAutomatic) void this.syncNow();
  }

  stop(): void {
    this.isAutomatic = false;
    clearTimeout(this.retryTimer);
    this.abortController.abort();
  }

  private async attemptSync(): Promise<boolean> {
    const timeoutMs = this.errorCode === 'timeout' ? EXTENDED_TIMEOUT_MS : undefined;
    try {
      await this.runSync({ signal: this.abortController.signal, timeoutMs });
      this.errorCode = null;
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      return true;
    } catch (error) {
      this.errorCode = error instanceof LedgerError ? error.code : getErrorCode(error);
      // A 401 lasts until the user unlocks or signs in, so it is retried at the longest interval.
      if (error instanceof ApiError && error.status === 401) this.retryDelayMs = MAX_RETRY_DELAY_MS;
      if (this.isAutomatic) this.scheduleRetry();
      return false;
    }
  }

  private scheduleRetry(): void {
    // Jitter keeps phones from retrying together after an outage.
    const delayMs = this.retryDelayMs * (0.5 + Math.random() / 2);
    this.retryTimer = setTimeout(() => void this.syncNow(), delayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
