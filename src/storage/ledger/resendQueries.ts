import { gt } from 'drizzle-orm';
import type { LedgerChange } from '@/store/ledgerQueueSlice';
import type { LedgerExecutor } from './executor';
import { customers, entries, type ResendPosition, tombstones } from './tables';

type ChangeReader = (
  executor: LedgerExecutor,
  afterId: string,
  limit: number
) => Promise<LedgerChange[]>;

const readCustomers: ChangeReader = async (executor, afterId, limit) => {
  const { id, name, phone, note, promisedDate, updatedAt } = customers;
  const rows = await executor
    .select({ id, name, phone, note, promisedDate, updatedAt })
    .from(customers)
    .where(gt(id, afterId))
    .orderBy(id)
    .limit(limit);
  return rows.map((row) => ({ kind: 'customer', record: { ...row, deleted: false } }));
};

const readTombstones: ChangeReader = async (executor, afterId, limit) => {
  const rows = await executor
    .select()
    .from(tombstones)
    .where(gt(tombstones.id, afterId))
    .orderBy(tombstones.id)
    .limit(limit);
  return rows.map(({ change }) => change);
};

const readEntries: ChangeReader = async (executor, afterId, limit) => {
  const rows = await executor
    .select()
    .from(entries)
    .where(gt(entries.id, afterId))
    .orderBy(entries.id)
    .limit(limit);
  return rows.map((row) => ({ kind: 'entry', record: { ...row, deleted: false } }));
};

/** An entry follows its customer, and the deletion that frees its link to a transaction. */
const SOURCES_IN_SEND_ORDER = [
  { table: customers, readChanges: readCustomers },
  { table: tombstones, readChanges: readTombstones },
  { table: entries, readChanges: readEntries },
];

export const RESEND_START: ResendPosition = { sourceIndex: 0, afterId: '' };

/** The next records of the replica, as changes. `nextPosition` is null after the last of them. */
export async function readResendPage(
  executor: LedgerExecutor,
  { sourceIndex, afterId }: ResendPosition,
  limit: number
): Promise<{ changes: LedgerChange[]; nextPosition: ResendPosition | null }> {
  const changes =
    (await SOURCES_IN_SEND_ORDER[sourceIndex]?.readChanges(executor, afterId, limit)) ?? [];
  const lastId = changes[limit - 1]?.record.id;
  if (lastId) return { changes, nextPosition: { sourceIndex, afterId: lastId } };

  const isLastSource = sourceIndex + 1 >= SOURCES_IN_SEND_ORDER.length;
  return {
    changes,
    nextPosition: isLastSource ? null : { sourceIndex: sourceIndex + 1, afterId: '' },
  };
}

export async function countRecordsToResend(
  executor: LedgerExecutor,
  { sourceIndex, afterId }: ResendPosition
): Promise<number> {
  let recordCount = 0;
  for (const [index, { table }] of SOURCES_IN_SEND_ORDER.slice(sourceIndex).entries()) {
    recordCount += await executor.$count(table, index === 0 ? gt(table.id, afterId) : undefined);
  }
  return recordCount;
}
