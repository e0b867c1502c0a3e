import { getTotalCharge } from '@domain/payments/transactionRules';
import { publishChange } from '../changes/publishChange';
import type { QueryExecutor } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { refundCreditSale } from '../ledger/creditSales';
import { appendJournalEntry } from '../wallet/wallets';
import type { PaymentState } from './serialization';
import { createNotificationContent, getNotificationKind } from './settlementNotification';
import { lockTransaction, saveSettlement, saveSettlementAndNotify } from './settlementStore';
import type { TransactionRow } from './tables';
import {
  applyOutcome,
  getCreditType,
  type PaymentOutcome,
  restrictToClosedWallet,
} from './transitions';

/**
 * Applies `outcome` together with its journal entry, ledger change and notification. The wallet and
 * the payment are locked first, so an outcome takes effect once however many callers report it.
 */
export async function applySettlement(
  executor: QueryExecutor,
  transactionId: string,
  outcome: PaymentOutcome,
  now: Date
): Promise<PaymentState> {
  const { wallet, transaction: before } = await lockTransaction(executor, transactionId);
  const after = applyOutcome(before, outcome, now);
  let walletBalance = wallet.balance;
  if (after === before) return { transaction: before, walletBalance };
  if (wallet.closedAt !== null) {
    const transaction = restrictToClosedWallet(before, after, now);
    await saveSettlement(executor, transaction);
    return { transaction, walletBalance };
  }

  const creditType = getCreditType(before, after);
  if (creditType !== null) {
    walletBalance = await appendJournalEntry(executor, wallet, {
      type: creditType,
      transactionId,
      amount: getTotalCharge(after),
      at: now,
    });
  }
  if (creditType === 'refund' && after.customerId !== null) {
    await refundCreditSale(executor, { ownerId: after.userId, transactionId, now });
  }

  const notificationKind = getNotificationKind(before, after);
  if (notificationKind === undefined) {
    await saveSettlement(executor, after);
    await publishChange(executor, after.userId, 'wallet');
  } else {
    const content = createNotificationContent(notificationKind, after);
    await saveSettlementAndNotify(executor, before, after, content);
  }
  return { transaction: after, walletBalance };
}

/** The success of a debited payment: the most frequent outcome, and one that moves no money. */
function isDeliveryConfirmed({ kind, status }: TransactionRow, outcome: PaymentOutcome): boolean {
  return kind !== 'topup' && status === 'pending' && outcome.status === 'success';
}

/** `transaction` may be stale. A confirmed delivery takes the locks only if it is. */
export async function settlePayment(
  { database, clock }: ServerDependencies,
  transaction: TransactionRow,
  outcome: PaymentOutcome
): Promise<PaymentState> {
  if (isDeliveryConfirmed(transaction, outcome)) {
    const delivered = applyOutcome(transaction, outcome, clock.now());
    const content = createNotificationContent('paymentSucceeded', delivered);
    const state = await saveSettlementAndNotify(database.executor, transaction, delivered, content);
    if (state !== null) return state;
  }
  return database.runTransaction((executor) =>
    applySettlement(executor, transaction.id, outcome, clock.now())
  );
}
