import type { PaymentNotificationContent } from '@domain/contracts/notifications';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { buildChangeInsert } from '../changes/publishChange';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { createPlaceholder } from '../db/fragments';
import { getFirstRow } from '../db/rows';
import { buildNotificationInsert } from '../notifications/createNotification';
import { wallets } from '../wallet/tables';
import type { PaymentState } from './serialization';
import { type TransactionRow, transactions } from './tables';

const getLockQuery = definePreparedQuery((executor) =>
  executor
    .select({ wallet: wallets, transaction: transactions })
    .from(wallets)
    .innerJoin(transactions, eq(transactions.userId, wallets.userId))
    .where(eq(transactions.id, sql.placeholder('id')))
    .for('no key update')
    .prepare('lock_transaction')
);

function buildSettlementUpdate(executor: QueryExecutor, condition?: SQL) {
  return executor
    .update(transactions)
    .set({
      status: createPlaceholder('status'),
      timeline: sql`${sql.param(sql.placeholder('timeline'), transactions.timeline)}`,
      providerRef: createPlaceholder('providerRef'),
      failureReason: createPlaceholder('failureReason'),
      meterTokens: createPlaceholder('meterTokens'),
      nextCheckAt: createPlaceholder('nextCheckAt'),
      supportReason: createPlaceholder('supportReason'),
      sentToSupportAt: createPlaceholder('sentToSupportAt'),
      updatedAt: createPlaceholder('updatedAt'),
    })
    .where(and(eq(transactions.id, sql.placeholder('id')), condition));
}

const getUpdateQuery = definePreparedQuery((executor) =>
  buildSettlementUpdate(executor).prepare('save_settlement')
);

const getUpdateAndNotifyQuery = definePreparedQuery((executor) => {
  const isUnchanged = and(
    eq(transactions.status, sql.placeholder('expectedStatus')),
    sql`${transactions.supportReason} is not distinct from ${sql.placeholder('expectedSupportReason')}`
  );
  const updated = executor
    .$with('updated')
    .as(buildSettlementUpdate(executor, isUnchanged).returning({ userId: transactions.userId }));
  const published = executor.$with('published').as(buildChangeInsert(executor, updated));
  return executor
    .with(updated, buildNotificationInsert(executor, updated), published)
    .select({ balance: wallets.balance })
    .from(updated)
    .innerJoin(wallets, eq(wallets.userId, updated.userId))
    .prepare('save_settlement_and_notify');
});

/** Locks the wallet, then the transaction, and returns the latest committed version of both. */
export async function lockTransaction(executor: QueryExecutor, id: string) {
  return getFirstRow(await getLockQuery(executor).execute({ id }));
}

/** Writes the fields that settling can change. Requires `lockTransaction`. */
export async function saveSettlement(executor: QueryExecutor, row: TransactionRow): Promise<void> {
  await getUpdateQuery(executor).execute(row);
}

/**
 * A compare-and-set that writes `after`, its notification and its change event in one statement.
 * Writes nothing and returns null if the stored `status` or `supportReason` differs from `before`.
 */
export async function saveSettlementAndNotify(
  executor: QueryExecutor,
  before: TransactionRow,
  after: TransactionRow,
  content: PaymentNotificationContent
): Promise<PaymentState | null> {
  const [wallet] = await getUpdateAndNotifyQuery(executor).execute({
    ...after,
    expectedStatus: before.status,
    expectedSupportReason: before.supportReason,
    content,
    transactionId: after.id,
    at: after.updatedAt,
    topics: ['wallet', 'notifications'],
    sourceDeviceId: null,
  });
  return wallet ? { transaction: after, walletBalance: wallet.balance } : null;
}
