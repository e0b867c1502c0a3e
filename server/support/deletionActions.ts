import { type Poisha, formatDecimalTaka } from '@domain/money';
import { and, eq } from 'drizzle-orm';
import { deleteChallenges } from '../accounts/challenges';
import { deleteDevices } from '../accounts/devices';
import { activityEvents, deletionRequests, type UserRow } from '../accounts/tables';
import { updateUser } from '../accounts/users';
import { RequestError } from '../http/errors';
import { eraseLedger } from '../ledger/maintenance';
import { createAccountNotification } from '../notifications/createNotification';
import { notifications } from '../notifications/tables';
import { closePaymentAccount } from '../payments/closePaymentAccount';
import { type ActionContext, type ActionResult, lockAccount } from './auditedAction';
import { supportAuditLog } from './tables';
import { openDeletionRequests } from './views';

const ERASED_IDENTITY = {
  phone: '',
  name: '',
  shopName: null,
  paymentInstructions: null,
  passwordHash: '',
  pinHash: null,
};

async function closeRequest(
  { executor, now }: ActionContext,
  phone: string,
  status: 'done' | 'cancelled'
): Promise<UserRow> {
  const user = await lockAccount(executor, phone);
  if (user.deletionRequestedAt === null) {
    throw new RequestError('invalid_request', 'The account has no open deletion request');
  }
  await executor
    .update(deletionRequests)
    .set({ status, closedAt: now })
    .where(and(eq(deletionRequests.userId, user.id), eq(deletionRequests.status, 'open')));
  return user;
}

export async function listDeletionRequests({ executor }: ActionContext): Promise<ActionResult> {
  const requests = await executor.select().from(openDeletionRequests);
  return {
    message: `Open deletion requests: ${requests.length}`,
    rows: requests.map((request) => ({ ...request, balance: formatDecimalTaka(request.balance) })),
  };
}

export async function cancelDeletion(context: ActionContext, phone: string): Promise<ActionResult> {
  const { executor, now } = context;
  const { id: userId } = await closeRequest(context, phone, 'cancelled');
  await updateUser(executor, userId, { deletionRequestedAt: null });
  await createAccountNotification(executor, userId, 'deletionCancelled', now);
  return { userId, message: 'The deletion request is cancelled.' };
}

export async function completeDeletion(
  context: ActionContext,
  phone: string,
  paidOutAmount: Poisha
): Promise<ActionResult> {
  const { executor, now } = context;
  const user = await closeRequest(context, phone, 'done');
  const userId = user.id;

  // These take the wallet's and the ledger's locks, so no payment or sync adds rows afterwards.
  await closePaymentAccount(executor, userId, paidOutAmount, now);
  await eraseLedger(executor, userId);

  await deleteDevices(executor, user);
  await deleteChallenges(executor, phone);
  await executor.delete(activityEvents).where(eq(activityEvents.userId, userId));
  await executor.delete(notifications).where(eq(notifications.userId, userId));
  await executor
    .update(supportAuditLog)
    .set({ note: null })
    .where(eq(supportAuditLog.userId, userId));
  await updateUser(executor, userId, { ...ERASED_IDENTITY, deletedAt: now });

  const details = { paidOut: formatDecimalTaka(paidOutAmount) };
  return { userId, details, message: 'The account is deleted.' };
}
