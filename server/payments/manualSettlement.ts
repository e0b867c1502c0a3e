import type { QueryExecutor } from '../db/database';
import { RequestError } from '../http/errors';
import { settleInTransaction } from './settle';
import { saveSettlement } from './settlementStore';
import type { TransactionRow } from './tables';
import { findTransactionByReference } from './transactionStore';
import type { PaymentOutcome } from './transitions';

interface ManualSettlement {
  reference: string;
  outcome: 'success' | 'failed';
  providerRef?: string;
  meterTokens?: string[];
}

/**
 * Support's decision on a payment, which also closes its case. The wallet is never debited again,
 * so a refunded payment and a credited top-up keep their status: the caller reports the result.
 */
export async function settlePaymentManually(
  executor: QueryExecutor,
  { reference, outcome, ...receiptDetails }: ManualSettlement,
  now: Date
): Promise<TransactionRow> {
  const payment = await findTransactionByReference(executor, reference.trim().toUpperCase());
  if (!payment) throw new RequestError('not_found', `No payment has the reference ${reference}`);

  const paymentOutcome: PaymentOutcome =
    outcome === 'success'
      ? { status: 'success', ...receiptDetails }
      : { status: 'failed', reason: 'failed_by_support' };
  const { transaction } = await settleInTransaction(executor, payment.id, paymentOutcome, now);
  const closedCase = { ...transaction, sentToSupportAt: null };
  await saveSettlement(executor, closedCase);
  return closedCase;
}
