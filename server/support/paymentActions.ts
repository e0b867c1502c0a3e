import { formatDecimalTaka } from '@domain/money';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { RequestError } from '../http/errors';
import { type ManualSettlement, settlePaymentManually } from '../payments/manualSettlement';
import type { LoggedPayment } from '../payments/paymentLog';
import { restorePayment } from '../payments/restorePayment';
import { findTransactionByReference } from '../payments/transactionStore';
import { stuckPayments } from '../payments/views';
import { findWalletMismatches } from '../wallet/audit';
import type { ActionContext, ActionResult } from './auditedAction';

export async function listStuckPayments({ executor }: ActionContext): Promise<ActionResult> {
  const payments = await executor.select().from(stuckPayments);
  return {
    message: `Stuck payments: ${payments.length}`,
    rows: payments.map((payment) => ({
      reference: payment.reference,
      reason: payment.supportReason,
      kind: payment.kind,
      operatorOrBiller: payment.operatorOrBiller,
      status: payment.status,
      target: payment.target,
      amount: formatDecimalTaka(payment.amount),
      account: payment.accountPhone,
      since: payment.sentToSupportAt,
    })),
  };
}

export async function settleStuckPayment(
  { executor, now }: ActionContext,
  settlement: ManualSettlement
): Promise<ActionResult> {
  const { outcome } = settlement;
  const { userId, reference, status } = await settlePaymentManually(executor, settlement, now);
  const isApplied = (status === 'success') === (outcome === 'success');
  return {
    userId,
    details: { reference, outcome, status },
    message: isApplied
      ? `${reference} has the status ${status}.`
      : `The case is closed, but ${reference} keeps the status ${status}: settle the money outside the app.`,
  };
}

export async function restoreLostPayment(
  { executor }: ActionContext,
  payment: LoggedPayment,
  target: string | undefined
): Promise<ActionResult> {
  const { userId, reference } = payment;
  if ((await executor.$count(users, eq(users.id, userId))) === 0) {
    throw new RequestError('not_found', `No account has the id ${userId}`);
  }
  const audit = { userId, details: { reference } };
  if (await findTransactionByReference(executor, reference)) {
    return { ...audit, message: `${reference} is already stored.` };
  }
  await restorePayment(executor, payment, target);
  return { ...audit, message: `${reference} is restored. A provider query will settle it.` };
}

export async function checkWallets({ executor }: ActionContext): Promise<ActionResult> {
  const mismatches = await findWalletMismatches(executor);
  return {
    message: `Wallets that differ from their journal: ${mismatches.length}`,
    details: { mismatchCount: mismatches.length },
    isFailure: mismatches.length > 0,
    rows: mismatches.map(({ userId, phone, balance, journalSum }) => ({
      userId,
      phone,
      balance: formatDecimalTaka(balance),
      journalSum: formatDecimalTaka(journalSum),
    })),
  };
}
