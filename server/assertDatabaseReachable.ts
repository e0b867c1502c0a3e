import { ConfigError } from './config';
import type { Database } from './db/database';

export function getConnectionFailureReason(error: unknown): string {
  // A host with several addresses fails with an `AggregateError`, whose message is empty.
  return (error instanceof Error && error.message) || 'connection refused';
}

/** Reports a wrong address, role or database name in one line instead of a stack trace. */
export async function assertDatabaseReachable({ pool }: Database): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    throw new ConfigError(`Cannot connect to DATABASE_URL: ${getConnectionFailureReason(error)}`);
  }
}
