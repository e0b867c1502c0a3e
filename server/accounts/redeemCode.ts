import type { VerifyCodeRequest } from '@domain/contracts/auth';
import { CODE_LIFETIME_MS, MAX_FAILED_ATTEMPT_COUNT } from '@domain/credentials';
import { addMilliseconds } from '@domain/duration';
import { and, eq, inArray } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from '../http/errors';
import { countResendsLeft, hashCode, lockOpenChallenge, updateChallenge } from './challenges';
import { type ChallengeRow, challenges, type UserRow } from './tables';
import { lockUserByPhone } from './users';

interface Redemption {
  executor: QueryExecutor;
  challenge: ChallengeRow;
  /** Undefined if the number has no account yet. */
  user: UserRow | undefined;
  now: Date;
}

export function createExpiredCodeError(resendsLeft = 0): RequestError {
  return new RequestError('expired_code', 'The code has expired or its challenge has ended', {
    resendsLeft,
  });
}

/**
 * Checks a code and, if it is correct, runs `onRedeemed` in the same transaction, under the user's
 * and the challenge's locks. `onRedeemed` must close the challenge.
 */
export async function redeemCode<Result>(
  { database, clock, secretHasher }: ServerDependencies,
  { challengeId, code }: VerifyCodeRequest,
  purposes: ChallengeRow['purpose'][],
  onRedeemed: (redemption: Redemption) => Promise<Result>
): Promise<Result> {
  const outcome = await database.runTransaction(async (executor) => {
    const [recipient] = await executor
      .select({ phone: challenges.phone })
      .from(challenges)
      .where(and(eq(challenges.id, challengeId), inArray(challenges.purpose, purposes)));
    if (!recipient) throw createExpiredCodeError();

    const user = await lockUserByPhone(executor, recipient.phone);
    const now = clock.now();
    const challenge = await lockOpenChallenge(executor, challengeId, now);
    if (!challenge) throw createExpiredCodeError();
    if (addMilliseconds(challenge.codeSentAt, CODE_LIFETIME_MS) <= now) {
      throw createExpiredCodeError(countResendsLeft(challenge));
    }
    if (hashCode(secretHasher, challengeId, code) === challenge.codeHash) {
      return onRedeemed({ executor, challenge, user, now });
    }

    const failureCount = challenge.failureCount + 1;
    await updateChallenge(executor, challengeId, { failureCount });
    // Returned rather than thrown, so that the failure count commits.
    return new RequestError('wrong_code', 'Wrong code', {
      attemptsLeft: MAX_FAILED_ATTEMPT_COUNT - failureCount,
    });
  });
  if (outcome instanceof RequestError) throw outcome;
  return outcome;
}
