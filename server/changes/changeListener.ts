import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@domain/duration';
import pg from 'pg';
import type { Logger } from 'pino';
import { CHANGE_CHANNEL } from './publishChange';

const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 5 * SECOND_MS;

export interface ChangeListener {
  /** Calls `onWake` whenever the account may have changed. Returns the unsubscribe function. */
  subscribe(userId: string, onWake: () => void): () => void;
  isClosed(): boolean;
  /** Wakes every subscriber and disconnects. */
  close(): Promise<void>;
}

/** Holds this instance's one LISTEN connection, and reconnects when it is lost. */
export function startChangeListener(databaseUrl: string, logger: Logger): ChangeListener {
  const subscribers = new EventEmitter().setMaxListeners(0);
  let isClosed = false;
  let connection = new AbortController();

  function wakeAllSubscribers(): void {
    for (const userId of subscribers.eventNames()) subscribers.emit(userId);
  }

  async function listenUntilDisconnected(controller: AbortController): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: CHANGE_CHANNEL,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    client.on('error', (error) => controller.abort(error));
    client.on('notification', ({ payload }) => payload && subscribers.emit(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      // Notifications sent while disconnected are lost, so every poll reads the log again.
      wakeAllSubscribers();
      for (;;) {
        await sleep(HEARTBEAT_INTERVAL_MS, undefined, { signal: controller.signal });
        // A connection dropped by a firewall emits no error until something is sent on it.
        await client.query('select 1');
      }
    } finally {
      await client.end();
    }
  }

  async function listenUntilClosed(): Promise<void> {
    while (!isClosed) {
      connection = new AbortController();
      try {
        await listenUntilDisconnected(connection);
      } catch (err) {
        if (isClosed) return;
        logger.warn({ err }, 'Change listener disconnected');
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  const listening = listenUntilClosed();
  return {
    subscribe(userId, onWake) {
      subscribers.on(userId, onWake);
      return () => subscribers.off(userId, onWake);
    },
    isClosed: () => isClosed,
    async close() {
      isClosed = true;
      connection.abort();
      wakeAllSubscribers();
      await listening;
    },
  };
}
