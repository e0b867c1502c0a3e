import { addMilliseconds, DAY_MS } from '@domain/duration';
import { deleteDevices } from '../accounts/devices';
import { updateUser } from '../accounts/users';
import { RequestError } from '../http/errors';
import { createAccountNotification } from '../notifications/createNotification';
import { type ActionContext, type ActionResult, lockAccount } from './auditedAction';

const RESET_PERMISSION_LIFETIME_MS = DAY_MS;

export async function allowPasswordReset(
  { executor, now }: ActionContext,
  phone: string
): Promise<ActionResult> {
  const { id: userId } = await lockAccount(executor, phone);
  const resetAllowedUntil = addMilliseconds(now, RESET_PERMISSION_LIFETIME_MS);
  await updateUser(executor, userId, { resetAllowedUntil });
  await createAccountNotification(executor, userId, 'passwordResetAllowed', now);
  return { userId, message: `One reset is allowed until ${resetAllowedUntil.toISOString()}.` };
}

export async function setAccountFrozen(
  { executor, now }: ActionContext,
  phone: string,
  isFrozen: boolean
): Promise<ActionResult> {
  const { id: userId, frozenAt } = await lockAccount(executor, phone);
  const state = isFrozen ? 'frozen' : 'unfrozen';
  if ((frozenAt !== null) === isFrozen) {
    throw new RequestError('invalid_request', `The account is already ${state}`);
  }
  await updateUser(executor, userId, { frozenAt: isFrozen ? now : null });
  const kind = isFrozen ? 'accountFrozen' : 'accountUnfrozen';
  await createAccountNotification(executor, userId, kind, now);
  return { userId, message: `The account is ${state}.` };
}

export async function removeAllDevices(
  { executor }: ActionContext,
  phone: string
): Promise<ActionResult> {
  const user = await lockAccount(executor, phone);
  const deviceCount = await deleteDevices(executor, user);
  return { userId: user.id, details: { deviceCount }, message: `Devices removed: ${deviceCount}` };
}
