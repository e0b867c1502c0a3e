import { randomUUID } from 'node:crypto';
import type { ChallengeResponse, DeviceIdentity } from '@domain/contracts/auth';
import { CODE_LIFETIME_MS, RESEND_INTERVAL_MS } from '@domain/credentials';
import { addMilliseconds, countSecondsUntil, HOUR_MS, SECOND_MS } from '@domain/duration';
import type { Language } from '@domain/language';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from '../http/errors';
import { consumeRateLimit } from '../http/rateLimit';
import { CATALOGUES } from '../notifications/catalogues/catalogue';
import { callProvider } from '../providers/callProvider';
import { countResendsLeft, hashCode, lockOpenChallenge, updateChallenge } from './challenges';
import { generateCode, hashToken } from './secrets';
import { type ChallengeRow, challenges } from './tables';

const MAX_CODES_PER_NUMBER_PER_HOUR = 10;

/** The sender of a request that has no session. */
export interface RequestOrigin {
  address: string;
  language: Language | undefined;
}

interface NewChallenge extends Pick<ChallengeRow, 'purpose' | 'phone' | 'language'> {
  device: DeviceIdentity;
  registration?: ChallengeRow['registration'];
}

/** A stored code that is sent with `deliverCode` once its transaction has committed. */
interface IssuedCode {
  challenge: ChallengeRow;
  code: string;
}

async function consumeCodeLimits(
  dependencies: ServerDependencies,
  executor: QueryExecutor,
  phone: string,
  { address }: RequestOrigin
): Promise<void> {
  const { codesPerHour } = dependencies.settings.addressLimits;
  const limits = [
    { name: 'codes per address', subject: address, maxCount: codesPerHour },
    { name: 'codes per number', subject: phone, maxCount: MAX_CODES_PER_NUMBER_PER_HOUR },
  ];
  try {
    for (const limit of limits) {
      await consumeRateLimit(dependencies, { ...limit, windowMs: HOUR_MS }, executor);
    }
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    throw new RequestError('resend_limit', error.message, error.details);
  }
}

export async function createChallenge(
  dependencies: ServerDependencies,
  executor: QueryExecutor,
  { device, ...challenge }: NewChallenge,
  origin: RequestOrigin
): Promise<IssuedCode> {
  await consumeCodeLimits(dependencies, executor, challenge.phone, origin);
  const id = randomUUID();
  const code = generateCode();
  const rows = await executor
    .insert(challenges)
    .values({
      ...challenge,
      id,
      deviceKeyHash: hashToken(device.key),
      deviceLabel: device.label,
      codeHash: hashCode(dependencies.secretHasher, id, code),
      codeSentAt: dependencies.clock.now(),
    })
    .returning();
  return { challenge: getFirstRow(rows), code };
}

export async function deliverCode(
  { providers, logger }: ServerDependencies,
  { challenge, code }: IssuedCode
): Promise<ChallengeResponse> {
  const { sms } = CATALOGUES[challenge.language];
  const text = challenge.purpose === 'passwordReset' ? sms.resetCode(code) : sms.signInCode(code);
  const isAccepted = await callProvider(logger, 'send code', z.boolean(), async (signal) => {
    await providers.sms.sendCode({ to: challenge.phone, text, code }, signal);
    return true;
  });
  if (!isAccepted) {
    throw new RequestError('sms_unavailable', 'The SMS provider did not accept the message');
  }
  return {
    challengeId: challenge.id,
    expiresInSeconds: CODE_LIFETIME_MS / SECOND_MS,
    resendAfterSeconds: RESEND_INTERVAL_MS / SECOND_MS,
    resendsLeft: countResendsLeft(challenge),
  };
}

function replaceCode(dependencies: ServerDependencies, challengeId: string, origin: RequestOrigin) {
  const { database, clock, secretHasher } = dependencies;
  return database.runTransaction(async (executor) => {
    const now = clock.now();
    const previousChallenge = await lockOpenChallenge(executor, challengeId, now);
    if (!previousChallenge || countResendsLeft(previousChallenge) <= 0) {
      throw new RequestError('resend_limit', 'The challenge has ended or has no resend left');
    }
    const resendAt = addMilliseconds(previousChallenge.codeSentAt, RESEND_INTERVAL_MS);
    if (resendAt > now) {
      throw new RequestError('resend_too_soon', 'The resend interval has not elapsed', {
        retryAfterSeconds: countSecondsUntil(resendAt, now),
      });
    }
    await consumeCodeLimits(dependencies, executor, previousChallenge.phone, origin);

    const code = generateCode();
    const challenge = await updateChallenge(executor, challengeId, {
      codeHash: hashCode(secretHasher, challengeId, code),
      codeSentAt: now,
      resendCount: previousChallenge.resendCount + 1,
    });
    return { previousChallenge, challenge, code };
  });
}

export async function resendCode(
  dependencies: ServerDependencies,
  challengeId: string,
  origin: RequestOrigin
): Promise<ChallengeResponse> {
  const { previousChallenge, challenge, code } = await replaceCode(
    dependencies,
    challengeId,
    origin
  );
  try {
    return await deliverCode(dependencies, { challenge, code });
  } catch (error) {
    // A failed send must neither use up a resend nor invalidate the code that the user may have.
    const { codeHash, codeSentAt, resendCount } = previousChallenge;
    await dependencies.database.executor
      .update(challenges)
      .set({ codeHash, codeSentAt, resendCount })
      .where(and(eq(challenges.id, challengeId), eq(challenges.codeHash, challenge.codeHash)));
    throw error;
  }
}
