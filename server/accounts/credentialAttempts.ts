import { LOCKOUT_DURATION_MS, MAX_FAILED_ATTEMPT_COUNT } from '@domain/credentials';
import { addMilliseconds, SECOND_MS } from '@domain/duration';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import { attemptScopeEnum, credentialAttempts, type CredentialAttemptsRow, users } from './tables';

/** An attempt with no result after this long is released: its server has crashed. */
const ATTEMPT_TIMEOUT_MS = 10 * SECOND_MS;

const KEY_PLACEHOLDERS = { userId: sql.placeholder('userId'), scope: sql.placeholder('scope') };
const ZERO_COUNTS = { attemptCount: 0, failureCount: 0 };

export type AttemptKey = Pick<CredentialAttemptsRow, 'userId' | 'scope'>;

function matchKey({ userId, scope }: AttemptKey | typeof KEY_PLACEHOLDERS) {
  return and(eq(credentialAttempts.userId, userId), eq(credentialAttempts.scope, scope));
}

const getReserveQuery = definePreparedQuery((executor) =>
  executor
    .update(credentialAttempts)
    .set({
      attemptCount: sql`${credentialAttempts.attemptCount} + 1`,
      lastAttemptAt: sql`${sql.placeholder('now')}`,
    })
    .from(users)
    .where(
      and(
        eq(users.id, credentialAttempts.userId),
        matchKey(KEY_PLACEHOLDERS),
        lt(credentialAttempts.attemptCount, MAX_FAILED_ATTEMPT_COUNT)
      )
    )
    .returning({ passwordHash: users.passwordHash, pinHash: users.pinHash })
    .prepare('reserve_attempt')
);

const getSuccessQuery = definePreparedQuery((executor) =>
  executor
    .update(credentialAttempts)
    .set(ZERO_COUNTS)
    .where(
      and(matchKey(KEY_PLACEHOLDERS), lt(credentialAttempts.failureCount, MAX_FAILED_ATTEMPT_COUNT))
    )
    .prepare('record_attempt_success')
);

// Skipping a row that is already zero saves a write, and its flush, on every password check.
const getResetQuery = definePreparedQuery((executor) =>
  executor
    .update(credentialAttempts)
    .set(ZERO_COUNTS)
    .where(and(matchKey(KEY_PLACEHOLDERS), gt(credentialAttempts.attemptCount, 0)))
    .prepare('reset_attempts')
);

export async function createAttemptCounters(executor: QueryExecutor, userId: string, now: Date) {
  await executor
    .insert(credentialAttempts)
    .values(attemptScopeEnum.enumValues.map((scope) => ({ userId, scope, lastAttemptAt: now })));
}

/** Counts an attempt and returns the account's hashes, or undefined if no attempt is left. */
export async function reserveAttempt(executor: QueryExecutor, key: AttemptKey, now: Date) {
  const [hashes] = await getReserveQuery(executor).execute({ ...key, now: now.toISOString() });
  return hashes;
}

export async function resetAttempts(executor: QueryExecutor, key: AttemptKey): Promise<void> {
  await getResetQuery(executor).execute(key);
}

/** Restarts the count. Returns false if parallel wrong attempts reached the limit first. */
export async function recordSuccess(executor: QueryExecutor, key: AttemptKey): Promise<boolean> {
  const { rowCount } = await getSuccessQuery(executor).execute(key);
  return rowCount === 1;
}

export async function recordFailure(executor: QueryExecutor, key: AttemptKey) {
  const { attemptCount, failureCount } = credentialAttempts;
  const rows = await executor
    .update(credentialAttempts)
    // A correct secret checked in parallel may have reset `attemptCount` since the reservation.
    .set({
      failureCount: sql`${failureCount} + 1`,
      attemptCount: sql`greatest(${attemptCount}, ${failureCount} + 1)`,
    })
    .where(matchKey(key))
    .returning();
  return getFirstRow(rows);
}

export async function getAttempts(executor: QueryExecutor, key: AttemptKey) {
  return getFirstRow(await executor.select().from(credentialAttempts).where(matchKey(key)));
}

/** Applies only if the row is still as read, so that parallel requests do not free attempts twice. */
export async function releaseAttempts(
  executor: QueryExecutor,
  attempts: CredentialAttemptsRow,
  keptCount: number
) {
  await executor
    .update(credentialAttempts)
    .set({ attemptCount: keptCount, failureCount: keptCount })
    .where(
      and(
        matchKey(attempts),
        eq(credentialAttempts.lastAttemptAt, attempts.lastAttemptAt),
        eq(credentialAttempts.failureCount, attempts.failureCount)
      )
    );
}

export function isLockedOut({ failureCount }: CredentialAttemptsRow): boolean {
  return failureCount >= MAX_FAILED_ATTEMPT_COUNT;
}

export function hasAttemptTimedOut({ lastAttemptAt }: CredentialAttemptsRow, now: Date): boolean {
  return addMilliseconds(lastAttemptAt, ATTEMPT_TIMEOUT_MS) <= now;
}

export function getLockoutEnd({ lastAttemptAt }: CredentialAttemptsRow): Date {
  return addMilliseconds(lastAttemptAt, LOCKOUT_DURATION_MS);
}

export async function isPinDisabled(executor: QueryExecutor, userId: string) {
  return isLockedOut(await getAttempts(executor, { userId, scope: 'pin' }));
}
