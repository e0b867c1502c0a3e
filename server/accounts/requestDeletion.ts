import type { User } from '@domain/contracts/accounts';
import type { Credential } from '@domain/contracts/credentials';
import type { ServerDependencies } from '../dependencies';
import { recordActivity } from './activity';
import type { Session } from './authentication';
import { deletionRequests } from './tables';
import { getUser, lockSessionUser, updateUser } from './users';
import { verifyCredential } from './verifyCredential';

/** A repeated request changes nothing, so the first one's deadline stands. */
export async function requestDeletion(
  dependencies: ServerDependencies,
  session: Session,
  credential: Credential
): Promise<User> {
  await verifyCredential(dependencies, session.userId, credential);

  return dependencies.database.runTransaction(async (executor) => {
    const user = await lockSessionUser(executor, session);
    const now = dependencies.clock.now();
    if (user.deletionRequestedAt === null) {
      await updateUser(executor, user.id, { deletionRequestedAt: now });
      await executor.insert(deletionRequests).values({ userId: user.id, at: now });
      await recordActivity(executor, session, 'deletionRequested', now);
    }
    return getUser(executor, user.id, now);
  });
}
