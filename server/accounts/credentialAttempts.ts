import { LOCKOUT_DURATION_MS, MAX_FAILED_ATTEMPT_COUNT } from '@domain/credentials';
import { addMilliseconds, SECOND_MS } from '@domain/duration';
import { and, eq, lt, sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import { attemptScopeEnum, credentialAttempts, type CredentialAttemptsRow, users } from './tables';

/** An attempt with no result after this long is counted as failed: its server has crashed. */
const ATTEMPT_TIMEOUT_MS = 10 * SECOND_MS;

export type AttemptScope = CredentialAttemptsRow['scope'];
export type AttemptKey = Pick<CredentialAttemptsRow, 'userId' | 'scope'>;

function matchKey({ userId, scope }: AttemptKey) {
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
        eq(credentialAttempts.userId, sql.placeholder('userId')),
        eq(credentialAttempts.scope, sql.placeholder('scope')),
        lt(credentialAttempts.attemptCount, MAX_FAILED_ATTEMPT_COUNT)
      )
    )
    .returning({ passwordHash: users.passwordHash, pinHash: users.pinHash })
    .prepare('reserve_attempt')
);

const getResetQuery = definePreparedQuery((executor) =>
  executor
    .update(credentialAttempts)
    .set({ attemptCount: 0, failureCount: 0 })
    .where(
      and(
        eq(credentialAttempts.userId, sql.placeholder('userId')),
        eq(credentialAttempts.scope, sql.placeholder('scope'))
      )
    )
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

export async function recordFailure(executor: QueryExecutor, key: AttemptKey) {
  const { attemptCount, failureCount } = credentialAttempts;
  const rows = await executor
    .update(credentialAttempts)
    // A correct secret checked in parallel may have reset `attemptCount` since the reservation.
    .set({ failureCount: sql`least(${failureCount} + 1, ${attemptCount})` })
    .where(matchKey(key))
    .returning();
  return getFirstRow(rows);
}

export async function getAttempts(executor: QueryExecutor, key: AttemptKey) {
  return getFirstRow(await executor.select().from(credentialAttempts).where(matchKey(key)));
}

/** Compares `lastAttemptAt`, so that parallel requests restart the count only once. */
export async function endLockout(executor: QueryExecutor, attempts: CredentialAttemptsRow) {
  await executor
    .update(credentialAttempts)
    .set({ attemptCount: 0, failureCount: 0 })
    .where(and(matchKey(attempts), eq(credentialAttempts.lastAttemptAt, attempts.lastAttemptAt)));
}

/** True when every attempt is used and none of them can still succeed. */
export function isLockedOut(attempts: CredentialAttemptsRow, now: Date): boolean {
  if (attempts.attemptCount < MAX_FAILED_ATTEMPT_COUNT) return false;
  const hasTimedOut = addMilliseconds(attempts.lastAttemptAt, ATTEMPT_TIMEOUT_MS) <= now;
  return attempts.failureCount >= MAX_FAILED_ATTEMPT_COUNT || hasTimedOut;
}

export function getLockoutEnd({ lastAttemptAt }: CredentialAttemptsRow): Date {
  return addMilliseconds(lastAttemptAt, LOCKOUT_DURATION_MS);
}

export async function isPinDisabled(executor: QueryExecutor, userId: string, now: Date) {
  return isLockedOut(await getAttempts(executor, { userId, scope: 'pin' }), now);
}
