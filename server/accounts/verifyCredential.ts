import { setTimeout as sleep } from 'node:timers/promises';
import type { Credential } from '@domain/contracts/credentials';
import { MAX_FAILED_ATTEMPT_COUNT } from '@domain/credentials';
import { countSecondsUntil } from '@domain/duration';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from '../http/errors';
import {
  type AttemptKey,
  getAttempts,
  getLockoutEnd,
  hasAttemptTimedOut,
  isLockedOut,
  recordFailure,
  recordSuccess,
  releaseAttempts,
  reserveAttempt,
  resetAttempts,
} from './credentialAttempts';
import type { CredentialAttemptsRow } from './tables';

/** About the duration of one hash. */
const RESERVATION_RETRY_DELAY_MS = 20;

function createLockoutError(attempts: CredentialAttemptsRow, now: Date): RequestError {
  if (attempts.scope === 'pin') {
    return new RequestError('pin_disabled', 'The PIN is disabled until the password is verified');
  }
  return new RequestError('locked', 'Too many wrong passwords', {
    retryAfterSeconds: countSecondsUntil(getLockoutEnd(attempts), now),
  });
}

function createFailureError(attempts: CredentialAttemptsRow, now: Date): RequestError {
  const attemptsLeft = Math.max(MAX_FAILED_ATTEMPT_COUNT - attempts.failureCount, 0);
  if (attempts.scope === 'pin') return new RequestError('wrong_pin', 'Wrong PIN', { attemptsLeft });
  if (isLockedOut(attempts)) return createLockoutError(attempts, now);
  return new RequestError('wrong_password', 'Wrong password', { attemptsLeft });
}

/** Waits while the remaining attempts are all in progress, since one of them may be correct. */
async function acquireAttempt({ database, clock }: ServerDependencies, key: AttemptKey) {
  for (;;) {
    const hashes = await reserveAttempt(database.executor, key, clock.now());
    if (hashes) return hashes;

    const attempts = await getAttempts(database.executor, key);
    const now = clock.now();
    if (isLockedOut(attempts)) {
      const hasLockoutEnded = key.scope !== 'pin' && getLockoutEnd(attempts) <= now;
      if (!hasLockoutEnded) throw createLockoutError(attempts, now);
      await releaseAttempts(database.executor, attempts, 0);
    } else if (hasAttemptTimedOut(attempts, now)) {
      await releaseAttempts(database.executor, attempts, attempts.failureCount);
    } else {
      await sleep(RESERVATION_RETRY_DELAY_MS);
    }
  }
}

/**
 * Returns the stored hash that `secret` matches, or throws. The attempt is counted before hashing,
 * which bounds the guesses across all instances without holding a connection during the hash.
 */
export async function verifyAccountSecret(
  dependencies: ServerDependencies,
  key: AttemptKey,
  secret: string
): Promise<string> {
  const { database, clock, secretHasher } = dependencies;
  const { pinHash, passwordHash } = await acquireAttempt(dependencies, key);
  const secretHash = key.scope === 'pin' ? pinHash : passwordHash;
  if (secretHash === null) {
    await resetAttempts(database.executor, key);
    throw new RequestError('pin_not_set', 'The account has no PIN');
  }
  if (!(await secretHasher.verifySecret(secretHash, secret))) {
    throw createFailureError(await recordFailure(database.executor, key), clock.now());
  }
  if (!(await recordSuccess(database.executor, key))) {
    throw createLockoutError(await getAttempts(database.executor, key), clock.now());
  }

  // The correct password also re-enables a disabled PIN.
  if (key.scope !== 'pin') await resetAttempts(database.executor, { ...key, scope: 'pin' });
  return secretHash;
}

/** Checks the PIN or password of a signed-in device. Call it outside any transaction. */
export async function verifyCredential(
  dependencies: ServerDependencies,
  userId: string,
  { pin, password = '' }: Credential
): Promise<void> {
  const scope = pin === undefined ? 'sessionPassword' : 'pin';
  await verifyAccountSecret(dependencies, { userId, scope }, pin ?? password);
}
