import type {
  ChallengeResponse,
  LoginRequest,
  LoginResponse,
  RegisterRequest,
  SessionResponse,
  VerifyCodeRequest,
} from '@domain/contracts/auth';
import { eq } from 'drizzle-orm';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from '../http/errors';
import { recordActivity } from './activity';
import { isDeviceTrusted, upsertDevice } from './devices';
import { createExpiredCodeError, redeemCode } from './redeemCode';
import { hashToken } from './secrets';
import { createChallenge, deliverCode, type RequestOrigin } from './sendCode';
import { createSession } from './sessions';
import { challenges } from './tables';
import { createPhoneTakenError, createUser, findUserByPhone, lockUserByPhone } from './users';
import { verifyAccountSecret } from './verifyCredential';

/** Sends a code. The account is created only when that code is verified. */
export async function startRegistration(
  dependencies: ServerDependencies,
  { phone, name, password, device }: RegisterRequest,
  origin: RequestOrigin
): Promise<ChallengeResponse> {
  const { database, secretHasher } = dependencies;
  if (await findUserByPhone(database.executor, phone)) throw createPhoneTakenError();

  const registration = { name, passwordHash: await secretHasher.hashSecret(password) };
  const language = origin.language ?? 'en';
  const challenge = { purpose: 'register', phone, language, device, registration } as const;
  const issuedCode = await database.runTransaction((executor) =>
    createChallenge(dependencies, executor, challenge, origin)
  );
  return deliverCode(dependencies, issuedCode);
}

/** Starts a session on a trusted device. On any other device it sends a code. */
export async function signInWithPassword(
  dependencies: ServerDependencies,
  { phone, password, device }: LoginRequest,
  origin: RequestOrigin
): Promise<LoginResponse> {
  const { database, clock } = dependencies;
  const userId = (await findUserByPhone(database.executor, phone))?.id;
  if (userId === undefined) throw new RequestError('wrong_password', 'Wrong password');
  const attemptKey = { userId, scope: 'signInPassword' } as const;
  const verifiedHash = await verifyAccountSecret(dependencies, attemptKey, password);

  const outcome = await database.runTransaction(async (executor) => {
    const user = await lockUserByPhone(executor, phone);
    if (user?.passwordHash !== verifiedHash) {
      throw new RequestError('wrong_password', 'The password changed during sign-in');
    }
    const now = clock.now();
    const keyHash = hashToken(device.key);
    const trusted = await isDeviceTrusted(executor, userId, keyHash);
    const { label } = device;
    const accountDevice = await upsertDevice(executor, { userId, keyHash, label, trusted }, now);
    await recordActivity(executor, accountDevice, trusted ? 'signIn' : 'newDevice', now);
    if (trusted) return createSession(executor, accountDevice, now);

    const language = origin.language ?? user.language;
    const challenge = { purpose: 'signIn', phone, language, device } as const;
    return createChallenge(dependencies, executor, challenge, origin);
  });
  return 'token' in outcome ? outcome : deliverCode(dependencies, outcome);
}

/** Completes a registration or a sign-in on a new device, and trusts the device. */
export function signInWithCode(
  dependencies: ServerDependencies,
  request: VerifyCodeRequest
): Promise<SessionResponse> {
  return redeemCode(dependencies, request, ['register', 'signIn'], async (redemption) => {
    const { executor, challenge, now } = redemption;
    const { phone, language, registration, deviceKeyHash: keyHash, deviceLabel: label } = challenge;
    await executor.delete(challenges).where(eq(challenges.id, challenge.id));

    const user = registration
      ? await createUser(executor, { ...registration, phone, language }, now)
      : redemption.user;
    if (!user) throw createExpiredCodeError();

    const trustedDevice = { userId: user.id, keyHash, label, trusted: true };
    const accountDevice = await upsertDevice(executor, trustedDevice, now);
    await recordActivity(executor, accountDevice, 'signIn', now);
    return createSession(executor, accountDevice, now);
  });
}
