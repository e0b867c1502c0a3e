import type { RenewSessionRequest, SessionResponse } from '@domain/contracts/auth';
import { SESSION_LIFETIME_MS } from '@domain/credentials';
import { addMilliseconds } from '@domain/duration';
import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import { publishChange } from '../changes/publishChange';
import type { QueryExecutor } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from '../http/errors';
import type { AccountDevice } from './activity';
import { getSession } from './authentication';
import { generateToken, hashToken } from './secrets';
import { devices, sessions } from './tables';
import { getUser, lockSessionUser } from './users';
import { verifyCredential } from './verifyCredential';

export async function createSession(
  executor: QueryExecutor,
  { userId, deviceId }: AccountDevice,
  now: Date
): Promise<SessionResponse> {
  const token = generateToken();
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  await executor.insert(sessions).values({ tokenHash: hashToken(token), deviceId, expiresAt });
  return { token, user: await getUser(executor, userId, now) };
}

/** Signs out the account's devices that match `deviceCondition`. They stay trusted. */
async function signOutDevices(executor: QueryExecutor, userId: string, deviceCondition: SQL) {
  const matchedDevices = await executor
    .update(devices)
    .set({ pushToken: null })
    .where(and(eq(devices.userId, userId), deviceCondition))
    .returning({ id: devices.id });
  const deviceIds = matchedDevices.map(({ id }) => id);
  await executor.delete(sessions).where(inArray(sessions.deviceId, deviceIds));
  await publishChange(executor, userId, 'notifications');
}

/** Revokes every session of the account except `tokenHash`, if given. Requires the user's lock. */
export async function revokeOtherSessions(
  executor: QueryExecutor,
  { userId, deviceId, tokenHash = '' }: AccountDevice & { tokenHash?: string }
): Promise<void> {
  await signOutDevices(executor, userId, ne(devices.id, deviceId));
  await executor
    .delete(sessions)
    .where(and(eq(sessions.deviceId, deviceId), ne(sessions.tokenHash, tokenHash)));
}

/** Accepts an expired token, whose device would otherwise keep its push token and could renew. */
export function signOut({ database }: ServerDependencies, token: string): Promise<void> {
  return database.runTransaction(async (executor) => {
    const session = await getSession(executor, hashToken(token));
    await lockSessionUser(executor, session);
    await signOutDevices(executor, session.userId, eq(devices.id, session.deviceId));
  });
}

/** Leaves the old session to the clean-up job, so that a retry after a lost response succeeds. */
export async function renewSession(
  dependencies: ServerDependencies,
  { token, device, ...credential }: RenewSessionRequest
): Promise<SessionResponse> {
  const { database, clock } = dependencies;
  const session = await getSession(database.executor, hashToken(token));
  if (session.deviceKeyHash !== hashToken(device.key)) {
    throw new RequestError('unauthorized', 'The token belongs to another device');
  }
  await verifyCredential(dependencies, session.userId, credential);

  return database.runTransaction(async (executor) => {
    await lockSessionUser(executor, session);
    return createSession(executor, session, clock.now());
  });
}
