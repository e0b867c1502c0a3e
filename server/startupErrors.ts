import { ConfigError } from './config';
import type { Database } from './db/database';
import { getFirstRow } from './db/rows';

export function getConnectionFailureReason(error: unknown): string {
  // A host with several addresses fails with an `AggregateError`, whose message is empty.
  return (error instanceof Error && error.message) || 'connection refused';
}

/** Throws a `ConfigError` for a wrong address, role, database name or encoding. */
export async function assertDatabaseUsable({ pool }: Database): Promise<void> {
  const { rows } = await pool
    .query<{ server_encoding: string }>('show server_encoding')
    .catch((error: unknown) => {
      throw new ConfigError(`Cannot connect to DATABASE_URL: ${getConnectionFailureReason(error)}`);
    });
  const encoding = getFirstRow(rows).server_encoding;
  if (encoding !== 'UTF8') {
    throw new ConfigError(`The database at DATABASE_URL has the encoding ${encoding}, not UTF8.`);
  }
}

/** One line for an error that a setting can fix. Any other error is returned with its stack. */
export function describeStartupError(error: unknown): unknown {
  if (error instanceof ConfigError) return error.message;
  const isListenError = error instanceof Error && 'syscall' in error && error.syscall === 'listen';
  return isListenError ? `Cannot listen (${error.message}): set another PORT or host.` : error;
}
