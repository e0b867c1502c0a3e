import { MAX_FAILED_ATTEMPT_COUNT, MAX_RESEND_COUNT } from '@domain/credentials';
import { addMilliseconds, HOUR_MS } from '@domain/duration';
import { and, eq, gt, isNull, lt, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import type { SecretHasher } from './secrets';
import { type ChallengeRow, challenges } from './tables';

/** From the last send. Longer than `CODE_LIFETIME_MS`, so that an expired code can be resent. */
const CHALLENGE_LIFETIME_MS = HOUR_MS;

export function matchUnexpiredChallenges(now: Date): SQL {
  return gt(challenges.codeSentAt, addMilliseconds(now, -CHALLENGE_LIFETIME_MS));
}

export function countResendsLeft({ resendCount }: ChallengeRow): number {
  return MAX_RESEND_COUNT - resendCount;
}

export function hashCode(secretHasher: SecretHasher, challengeId: string, code: string): string {
  return secretHasher.computeKeyedHash(`code:${challengeId}:${code}`);
}

/** Returns undefined if the challenge is unknown, expired, used or out of attempts. */
export async function lockOpenChallenge(executor: QueryExecutor, challengeId: string, now: Date) {
  const [challenge] = await executor
    .select()
    .from(challenges)
    .where(
      and(
        eq(challenges.id, challengeId),
        matchUnexpiredChallenges(now),
        isNull(challenges.resetTokenHash),
        lt(challenges.failureCount, MAX_FAILED_ATTEMPT_COUNT)
      )
    )
    .for('update');
  return challenge;
}

export async function updateChallenge(
  executor: QueryExecutor,
  challengeId: string,
  changes: Partial<ChallengeRow>
): Promise<ChallengeRow> {
  return getFirstRow(
    await executor.update(challenges).set(changes).where(eq(challenges.id, challengeId)).returning()
  );
}

export async function deleteChallenges(executor: QueryExecutor, phone: string): Promise<void> {
  await executor.delete(challenges).where(eq(challenges.phone, phone));
}
