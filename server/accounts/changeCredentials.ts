import type { ChangePasswordRequest, SetPinRequest, User } from '@domain/contracts/accounts';
import type { QueryExecutor } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { type AccountDevice, recordActivity } from './activity';
import type { Session } from './authentication';
import { deleteChallenges } from './challenges';
import { resetAttempts } from './credentialAttempts';
import { revokeOtherSessions } from './sessions';
import { attemptScopeEnum, type UserRow } from './tables';
import { getUser, lockSessionUser, updateUser } from './users';
import { verifyCredential } from './verifyCredential';

interface PasswordReplacement {
  user: UserRow;
  passwordHash: string;
  /** The device that makes the change. If it is a session, that session stays valid. */
  source: AccountDevice | Session;
  now: Date;
}

/** Stores the password and ends everything that the old one granted. Requires the user's lock. */
export async function replacePassword(
  executor: QueryExecutor,
  { user, passwordHash, source, now }: PasswordReplacement
): Promise<void> {
  const changes = { passwordHash, passwordChangedAt: now, resetAllowedUntil: null };
  await updateUser(executor, user.id, changes);
  await revokeOtherSessions(executor, source);
  await deleteChallenges(executor, user.phone);
  for (const scope of attemptScopeEnum.enumValues) {
    await resetAttempts(executor, { userId: user.id, scope });
  }
  await recordActivity(executor, source, 'passwordChanged', now);
}

export async function changePassword(
  dependencies: ServerDependencies,
  session: Session,
  { password, newPassword }: ChangePasswordRequest
): Promise<User> {
  const { database, clock, secretHasher } = dependencies;
  await verifyCredential(dependencies, session.userId, { password });
  const passwordHash = await secretHasher.hashSecret(newPassword);

  return database.runTransaction(async (executor) => {
    const user = await lockSessionUser(executor, session);
    const now = clock.now();
    await replacePassword(executor, { user, passwordHash, source: session, now });
    return getUser(executor, user.id, now);
  });
}

export async function setPin(
  dependencies: ServerDependencies,
  session: Session,
  { password, pin }: SetPinRequest
): Promise<User> {
  const { database, clock, secretHasher } = dependencies;
  await verifyCredential(dependencies, session.userId, { password });
  const pinHash = await secretHasher.hashSecret(pin);

  return database.runTransaction(async (executor) => {
    await lockSessionUser(executor, session);
    const now = clock.now();
    await updateUser(executor, session.userId, { pinHash, pinChangedAt: now });
    await recordActivity(executor, session, 'pinChanged', now);
    return getUser(executor, session.userId, now);
  });
}
