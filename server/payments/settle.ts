import type { PaymentNotificationContent } from '@domain/contracts/notifications';
import type { TransactionStatus } from '@domain/contracts/transactions';
import { getTotalCharge } from '@domain/payments/transactionRules';
import { publishChange } from '../changes/publishChange';
import type { QueryExecutor } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { refundCreditSale } from '../ledger/creditSales';
import { createNotification } from '../notifications/createNotification';
import { appendJournalEntry } from '../wallet/wallets';
import type { PaymentState } from './serialization';
import type { TransactionRow } from './tables';
import { lockTransaction, saveSettlement, type TransactionKey } from './transactionStore';
import {
  applyOutcome,
  getCreditType,
  type PaymentOutcome,
  restrictToClosedWallet,
} from './transitions';

type NotificationKind = PaymentNotificationContent['kind'];

const NOTIFICATION_KIND_BY_STATUS: Partial<Record<TransactionStatus, NotificationKind>> = {
  success: 'paymentSucceeded',
  refunded: 'paymentRefunded',
  failed: 'paymentFailed',
};

function getNotificationKind(before: TransactionRow, after: TransactionRow) {
  if (after.status === 'pending' && after.supportReason !== before.supportReason) {
    return 'paymentSentToSupport';
  }
  return after.status === before.status ? undefined : NOTIFICATION_KIND_BY_STATUS[after.status];
}

async function notifyAccount(
  executor: QueryExecutor,
  before: TransactionRow,
  after: TransactionRow
) {
  const kind = getNotificationKind(before, after);
  if (kind === undefined) return publishChange(executor, after.userId, 'wallet');

  const { userId, amount, fee, target } = after;
  const billerName = after.kind === 'bill' ? (after.operatorOrBillerName ?? undefined) : undefined;
  return createNotification(executor, {
    userId,
    at: after.updatedAt,
    transactionId: after.id,
    otherTopics: ['wallet'],
    content: { kind, params: { paymentKind: after.kind, amount, fee, target, billerName } },
  });
}

/**
 * Applies `outcome` together with its journal entry, ledger change and notification. Every status
 * change holds the wallet's lock, so an outcome takes effect once however many callers report it.
 */
export async function settleInTransaction(
  executor: QueryExecutor,
  key: TransactionKey,
  outcome: PaymentOutcome,
  now: Date
): Promise<PaymentState> {
  const { wallet, transaction: before } = await lockTransaction(executor, key.id);
  const after = applyOutcome(before, outcome, now);
  const state = { transaction: after, walletBalance: wallet.balance };
  if (after === before) return state;
  if (wallet.closedAt !== null) {
    state.transaction = restrictToClosedWallet(before, after, now);
    await saveSettlement(executor, state.transaction);
    return state;
  }

  await saveSettlement(executor, after);
  const creditType = getCreditType(before, after);
  if (creditType !== null) {
    state.walletBalance = await appendJournalEntry(executor, wallet, {
      type: creditType,
      transactionId: key.id,
      amount: getTotalCharge(after),
      at: now,
    });
  }
  if (creditType === 'refund' && after.customerId !== null) {
    await refundCreditSale(executor, { ownerId: key.userId, transactionId: key.id, now });
  }
  await notifyAccount(executor, before, after);
  return state;
}

export function settlePayment(
  { database, clock }: ServerDependencies,
  key: TransactionKey,
  outcome: PaymentOutcome
): Promise<PaymentState> {
  return database.runTransaction((executor) =>
    settleInTransaction(executor, key, outcome, clock.now())
  );
}
