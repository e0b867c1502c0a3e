import { SECOND_MS } from '@domain/duration';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

const SESSION_SETTINGS = [
  // Starting parallel workers or compiling a plan takes longer than any one account's query.
  'set max_parallel_workers_per_gather = 0',
  'set jit = off',
  // An instance that loses power or its network would otherwise hold a wallet's lock for hours.
  "set idle_in_transaction_session_timeout = '60s'",
].join('; ');

const BEGIN_STATEMENTS = {
  readWrite: 'begin',
  readOnlySnapshot: 'begin isolation level repeatable read read only',
};

/** Runs queries, either on the pool or inside one transaction. */
export type QueryExecutor = Omit<NodePgDatabase, 'transaction'>;

export interface Database {
  pool: pg.Pool;
  /** Runs each statement in a transaction of its own. */
  executor: QueryExecutor;
  runTransaction<Result>(
    callback: (executor: QueryExecutor) => Promise<Result>,
    mode?: keyof typeof BEGIN_STATEMENTS
  ): Promise<Result>;
}

function memoizeByKey<Key extends object, Value>(createValue: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

const getExecutor = memoizeByKey((client: pg.Pool | pg.PoolClient): QueryExecutor =>
  drizzle({ client, casing: 'snake_case' })
);

/**
 * Builds a prepared statement once per executor. Drizzle binds a prepared statement to the
 * executor that built it, so one built on the pool would run outside the caller's transaction.
 */
export function definePreparedQuery<Query>(prepareQuery: (executor: QueryExecutor) => Query) {
  return memoizeByKey(prepareQuery);
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });
  // A lost connection emits `error` on the pool while idle and on the client while checked out.
  // Either event terminates the process if it has no listener.
  const logConnectionError = (err: Error) => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return {
    pool,
    executor: getExecutor(pool),
    // Drizzle's own `transaction()` does not release the client when `begin` fails.
    async runTransaction(callback, mode = 'readWrite') {
      const client = await pool.connect();
      let isConnectionBroken = false;
      try {
        await client.query(BEGIN_STATEMENTS[mode]);
        const result = await callback(getExecutor(client));
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => {
          isConnectionBroken = true;
        });
        throw error;
      } finally {
        client.release(isConnectionBroken);
      }
    },
  };
}
