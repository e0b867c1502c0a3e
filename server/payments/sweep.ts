import { addMilliseconds } from '@domain/duration';
import { isUnsettled } from '@domain/payments/transactionRules';
import { eq, getTableColumns, lte } from 'drizzle-orm';
import type { ServerDependencies } from '../dependencies';
import { requeryPayment } from './requery';
import { CHECK_INTERVAL_MS, getCheckDeadline, getRecheckDeadline } from './schedule';
import { settlePayment } from './settle';
import { type TransactionRow, transactions } from './tables';

/** Also the maximum number of concurrent provider queries per instance. */
const SWEEP_BATCH_SIZE = 50;

/**
 * Moving `nextCheckAt` is the claim: no other instance takes these rows, no lock is held during
 * the provider's query, and after a crash the rows are due again.
 */
function claimDuePayments({ database: { executor }, clock }: ServerDependencies, dueBy: Date) {
  const due = executor
    .$with('due')
    .as(
      executor
        .select({ id: transactions.id })
        .from(transactions)
        .where(lte(transactions.nextCheckAt, dueBy))
        .orderBy(transactions.nextCheckAt)
        .limit(SWEEP_BATCH_SIZE)
        .for('update', { skipLocked: true })
    );
  return executor
    .with(due)
    .update(transactions)
    .set({ nextCheckAt: addMilliseconds(clock.now(), CHECK_INTERVAL_MS) })
    .from(due)
    .where(eq(transactions.id, due.id))
    .returning(getTableColumns(transactions));
}

function isLastCheck(transaction: TransactionRow, hasOutcome: boolean, now: Date): boolean {
  if (isUnsettled(transaction.status)) return getCheckDeadline(transaction) <= now;
  if (!hasOutcome) return getRecheckDeadline(transaction) <= now;
  // A failed top-up can still be paid until the deadline.
  return transaction.status !== 'failed' || getCheckDeadline(transaction) <= now;
}

async function checkPayment(dependencies: ServerDependencies, transaction: TransactionRow) {
  try {
    const hasOutcome = await requeryPayment(dependencies, transaction);
    if (isLastCheck(transaction, hasOutcome, dependencies.clock.now())) {
      await settlePayment(dependencies, transaction, { status: 'checks_ended' });
    }
  } catch (err) {
    dependencies.logger.error({ err, transactionId: transaction.id }, 'Payment check failed');
  }
}

/** Re-queries every payment that is due. `signal` stops it after the current batch. */
export async function sweepPayments(
  dependencies: ServerDependencies,
  signal?: AbortSignal
): Promise<void> {
  const dueBy = dependencies.clock.now();
  while (!signal?.aborted) {
    const batch = await claimDuePayments(dependencies, dueBy);
    await Promise.all(batch.map((transaction) => checkPayment(dependencies, transaction)));
    if (batch.length < SWEEP_BATCH_SIZE) return;
  }
}
