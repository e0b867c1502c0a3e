import type {
  ChallengeResponse,
  CompleteResetRequest,
  SessionResponse,
  StartResetRequest,
  VerifyCodeRequest,
  VerifyResetResponse,
} from '@domain/contracts/auth';
import { RESET_PAYMENT_HOLD_MS } from '@domain/credentials';
import { addMilliseconds, MINUTE_MS } from '@domain/duration';
import { and, eq, gt } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from '../http/errors';
import { createAccountNotification } from '../notifications/createNotification';
import { recordActivity } from './activity';
import { updateChallenge } from './challenges';
import { replacePassword } from './changeCredentials';
import { isPinDisabled } from './credentialAttempts';
import { isDeviceTrusted, upsertDevice } from './devices';
import { redeemCode } from './redeemCode';
import { generateToken, hashToken } from './secrets';
import { createChallenge, deliverCode, type RequestOrigin } from './sendCode';
import { createSession } from './sessions';
import { challenges, type UserRow } from './tables';
import { findUserByPhone, lockUserByPhone, updateUser } from './users';
import { verifyCredential } from './verifyCredential';

/** Counted from the sending of the code. */
const RESET_TOKEN_LIFETIME_MS = 20 * MINUTE_MS;

/** Checked at every step, because trust, the PIN and support's permission can change between them. */
async function authorizeReset(
  executor: QueryExecutor,
  user: UserRow | undefined,
  deviceKeyHash: string,
  now: Date
) {
  if (user) {
    const isTrusted = await isDeviceTrusted(executor, user.id, deviceKeyHash);
    const isAllowedBySupport = user.resetAllowedUntil !== null && user.resetAllowedUntil > now;
    if (isAllowedBySupport || (isTrusted && !(await isPinDisabled(executor, user.id)))) {
      return { user, isTrusted, pinRequired: !isAllowedBySupport && user.pinHash !== null };
    }
  }
  throw new RequestError('reset_needs_support', 'Support must allow a reset from this device');
}

async function getVerifiedChallenge(executor: QueryExecutor, resetToken: string, now: Date) {
  const [challenge] = await executor
    .select()
    .from(challenges)
    .where(
      and(
        eq(challenges.resetTokenHash, hashToken(resetToken)),
        gt(challenges.codeSentAt, addMilliseconds(now, -RESET_TOKEN_LIFETIME_MS))
      )
    );
  if (!challenge) throw new RequestError('reset_expired', 'resetToken is expired or used');
  return challenge;
}

async function holdPayments(executor: QueryExecutor, userId: string, now: Date): Promise<void> {
  const paymentsHeldUntil = addMilliseconds(now, RESET_PAYMENT_HOLD_MS);
  await updateUser(executor, userId, { paymentsHeldUntil });
  await createAccountNotification(executor, userId, 'paymentsHeld', now);
}

export async function startPasswordReset(
  dependencies: ServerDependencies,
  { phone, device }: StartResetRequest,
  origin: RequestOrigin
): Promise<ChallengeResponse> {
  const { database, clock } = dependencies;
  const issuedCode = await database.runTransaction(async (executor) => {
    const lockedUser = await lockUserByPhone(executor, phone);
    const { user } = await authorizeReset(executor, lockedUser, hashToken(device.key), clock.now());
    const language = origin.language ?? user.language;
    const challenge = { purpose: 'passwordReset', phone, language, device } as const;
    return createChallenge(dependencies, executor, challenge, origin);
  });
  return deliverCode(dependencies, issuedCode);
}

export function verifyResetCode(
  dependencies: ServerDependencies,
  request: VerifyCodeRequest
): Promise<VerifyResetResponse> {
  return redeemCode(dependencies, request, ['passwordReset'], async (redemption) => {
    const { executor, challenge, user, now } = redemption;
    const { pinRequired } = await authorizeReset(executor, user, challenge.deviceKeyHash, now);
    const resetToken = generateToken();
    await updateChallenge(executor, challenge.id, { resetTokenHash: hashToken(resetToken) });
    return { resetToken, pinRequired };
  });
}

export async function completePasswordReset(
  dependencies: ServerDependencies,
  { resetToken, newPassword, pin }: CompleteResetRequest
): Promise<SessionResponse> {
  const { database, clock, secretHasher } = dependencies;
  const challenge = await getVerifiedChallenge(database.executor, resetToken, clock.now());
  const { phone, deviceKeyHash: keyHash, deviceLabel: label } = challenge;

  const owner = await findUserByPhone(database.executor, phone);
  const usesPin = pin !== undefined && owner !== undefined && owner.pinHash !== null;
  if (usesPin) await verifyCredential(dependencies, owner.id, { pin });
  const passwordHash = await secretHasher.hashSecret(newPassword);

  return database.runTransaction(async (executor) => {
    const lockedUser = await lockUserByPhone(executor, phone);
    const now = clock.now();
    // Read again under the lock: a parallel request may have used the token.
    await getVerifiedChallenge(executor, resetToken, now);
    const { user, isTrusted, pinRequired } = await authorizeReset(
      executor,
      lockedUser,
      keyHash,
      now
    );
    if (pinRequired && !usesPin) throw new RequestError('invalid_request', 'pin: Required');

    const trustedDevice = { userId: user.id, keyHash, label, trusted: true };
    const source = await upsertDevice(executor, trustedDevice, now);
    if (!isTrusted) await recordActivity(executor, source, 'newDevice', now);
    await replacePassword(executor, { user, passwordHash, source, now });
    // Whoever holds the phone also holds its SIM, so the code alone must not unlock the wallet.
    if (!usesPin) await holdPayments(executor, user.id, now);
    await recordActivity(executor, source, 'signIn', now);
    return createSession(executor, source, now);
  });
}
