import { addMilliseconds } from '@domain/duration';
import { REFRESH_THROTTLE_MS } from '@domain/payments/limits';
import { isUnsettled } from '@domain/payments/transactionRules';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import type { ServerDependencies } from '../dependencies';
import { queryOutcome } from './providerOutcomes';
import { CHECK_INTERVAL_MS } from './schedule';
import { settlePayment } from './settle';
import { type TransactionRow, transactions } from './tables';

/** Queries the provider and applies its response. Returns false if there was no outcome to apply. */
export async function requeryPayment(
  dependencies: ServerDependencies,
  transaction: TransactionRow
): Promise<boolean> {
  const outcome = await queryOutcome(dependencies, transaction);
  if (outcome !== null) await settlePayment(dependencies, transaction, outcome);
  return outcome !== null;
}

/** A callback can be the only notice of a reversal, so the sweep repeats a query that fails. */
export async function requeryAfterCallback(
  dependencies: ServerDependencies,
  transaction: TransactionRow
): Promise<void> {
  const hasOutcome = await requeryPayment(dependencies, transaction);
  if (hasOutcome || isUnsettled(transaction.status)) return;
  await dependencies.database.executor
    .update(transactions)
    .set({ nextCheckAt: addMilliseconds(dependencies.clock.now(), CHECK_INTERVAL_MS) })
    .where(and(eq(transactions.id, transaction.id), eq(transactions.status, transaction.status)));
}

/** A re-query that a client prompts, throttled per payment across all instances. */
export async function refreshPayment(
  dependencies: ServerDependencies,
  transaction: TransactionRow
): Promise<void> {
  // Only a top-up is ever `failed`, and it can still be paid late.
  if (!isUnsettled(transaction.status) && transaction.status !== 'failed') return;

  const now = dependencies.clock.now();
  const throttleStart = addMilliseconds(now, -REFRESH_THROTTLE_MS);
  const { rowCount } = await dependencies.database.executor
    .update(transactions)
    .set({ refreshedAt: now })
    .where(
      and(
        eq(transactions.id, transaction.id),
        or(isNull(transactions.refreshedAt), lte(transactions.refreshedAt, throttleStart))
      )
    );
  if (rowCount === 1) await requeryPayment(dependencies, transaction);
}
