import type { ProfileUpdate, User } from '@domain/contracts/accounts';
import { publishChange } from '../changes/publishChange';
import type { ServerDependencies } from '../dependencies';
import type { Session } from './authentication';
import { getUser, lockSessionUser, updateUser } from './users';

export function updateProfile(
  { database, clock }: ServerDependencies,
  session: Session,
  update: ProfileUpdate
): Promise<User> {
  return database.runTransaction(async (executor) => {
    const user = await lockSessionUser(executor, session);
    const { name, language, shopName, paymentInstructions } = { ...user, ...update };
    await updateUser(executor, user.id, {
      name,
      language,
      shopName: shopName || null,
      paymentInstructions: paymentInstructions || null,
    });
    await publishChange(executor, user.id, 'notifications', session.deviceId);
    return getUser(executor, user.id, clock.now());
  });
}
