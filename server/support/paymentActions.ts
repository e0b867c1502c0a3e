import { formatDecimalTaka } from '@domain/money';
import { settlePaymentManually } from '../payments/manualSettlement';
import { stuckPayments } from '../payments/views';
import { findWalletMismatches } from '../wallet/audit';
import type { ActionContext, ActionResult } from './auditedAction';

type ManualSettlement = Parameters<typeof settlePaymentManually>[1];

export async function listStuckPayments({ executor }: ActionContext): Promise<ActionResult> {
  const payments = await executor.select().from(stuckPayments);
  return {
    message: `Stuck payments: ${payments.length}`,
    rows: payments.map((payment) => ({
      reference: payment.reference,
      reason: payment.supportReason,
      kind: payment.kind,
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
      : `The case is closed, but ${reference} keeps the status ${status}: support cannot debit a wallet.`,
  };
}

export async function checkWallets({ executor }: ActionContext): Promise<ActionResult> {
  const mismatches = await findWalletMismatches(executor);
  return {
    message: `Wallets that differ from their journal: ${mismatches.length}`,
    details: { mismatchCount: mismatches.length },
    isFailure: mismatches.length > 0,
    rows: mismatches.map(({ userId, balance, journalSum }) => ({
      userId,
      balance: formatDecimalTaka(balance),
      journalSum: formatDecimalTaka(journalSum),
    })),
  };
}
