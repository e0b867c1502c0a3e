import { publishChange } from '../changes/publishChange';
import type { QueryExecutor } from '../db/database';
import { RequestError } from '../http/errors';
import { applySettlement } from './settle';
import { lockTransaction, saveSettlement } from './settlementStore';
import type { TransactionRow } from './tables';
import { findTransactionByReference } from './transactionStore';
import type { PaymentOutcome } from './transitions';

export interface ManualSettlement {
  reference: string;
  outcome: 'success' | 'failed';
  providerRef?: string;
  meterTokens?: string[];
}

/** Unlike a provider's response, support's values replace stored ones, which may be mistyped. */
function correctReceipt(row: TransactionRow, settlement: ManualSettlement): TransactionRow {
  const { providerRef = row.providerRef, meterTokens = row.meterTokens } = settlement;
  return row.status === 'success' ? { ...row, providerRef, meterTokens } : row;
}

/**
 * Support's decision on a payment, which also closes its case. The wallet is never debited again,
 * so a refunded payment and a credited top-up keep their status: the caller reports the result.
 */
export async function settlePaymentManually(
  executor: QueryExecutor,
  settlement: ManualSettlement,
  now: Date
): Promise<TransactionRow> {
  const { reference, outcome } = settlement;
  const payment = await findTransactionByReference(executor, reference);
  if (!payment) throw new RequestError('not_found', `No payment has the reference ${reference}`);

  const paymentOutcome: PaymentOutcome =
    outcome === 'success'
      ? { status: 'success' }
      : { status: 'failed', reason: 'failed_by_support' };
  const { wallet } = await lockTransaction(executor, payment.id);
  const { transaction } = await applySettlement(executor, payment.id, paymentOutcome, now);
  const closedCase = { ...transaction, sentToSupportAt: null };
  const isAccountDeleted = wallet.closedAt !== null;
  await saveSettlement(
    executor,
    isAccountDeleted ? closedCase : correctReceipt(closedCase, settlement)
  );
  await publishChange(executor, payment.userId, 'wallet');
  return closedCase;
}
