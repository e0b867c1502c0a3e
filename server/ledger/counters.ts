import { and, eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import { RequestError } from '../http/errors';
import { type CounterRow, ledgerCounters } from './tables';

export async function findCounter(executor: QueryExecutor, ownerId: string) {
  const [counter] = await executor
    .select()
    .from(ledgerCounters)
    .where(eq(ledgerCounters.ownerId, ownerId));
  return counter;
}

/** Creates the account's counter if it is missing, and locks it until the transaction ends. */
export async function lockCounter(executor: QueryExecutor, ownerId: string): Promise<CounterRow> {
  const counter = getFirstRow(
    await executor
      .insert(ledgerCounters)
      .values({ ownerId })
      .onConflictDoUpdate({ target: ledgerCounters.ownerId, set: { ownerId } })
      .returning()
  );
  // A request that was authenticated just before the erasure must not write after it.
  if (counter.erased) throw new RequestError('unauthorized', 'The account was deleted');
  return counter;
}

/** Invalidates every cursor of `counter.epoch`, unless another request already has. */
export async function replaceEpoch(executor: QueryExecutor, counter: CounterRow): Promise<void> {
  await executor
    .update(ledgerCounters)
    .set({ epoch: sql`default` })
    .where(
      and(eq(ledgerCounters.ownerId, counter.ownerId), eq(ledgerCounters.epoch, counter.epoch))
    );
}
