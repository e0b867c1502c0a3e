import type {
  HistoryFilter,
  HistoryItem,
  HistoryPage,
  TransactionPage,
} from '@domain/contracts/history';
import { and, desc, eq, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { activityEvents } from '../accounts/tables';
import type { QueryExecutor } from '../db/database';
import { encodePageCursor, matchRowsAfter, type PageCursor } from '../http/pageCursor';
import { serializeTransaction } from '../payments/serialization';
import { transactions } from '../payments/tables';
import { matchDateRange, matchTransactions } from './transactionFilter';

interface PageQuery extends HistoryFilter {
  cursor?: PageCursor;
  limit: number;
}

type TransactionItem = Extract<HistoryItem, { itemType: 'transaction' }>;

/** Unqualified, so that it can also order a union. */
const NEWEST_FIRST = sql`created_at desc, id desc`;

/** An index returns rows in time order for one value of a column, but not for a list of values. */
function splitByIndexedValue(query: PageQuery): PageQuery[] {
  if (query.status) return query.status.map((status) => ({ ...query, status: [status] }));
  if (!query.type) return [query];
  return query.type.filter((type) => type !== 'event').map((type) => ({ ...query, type: [type] }));
}

function selectTransactions(executor: QueryExecutor, userId: string, query: PageQuery) {
  return executor
    .select()
    .from(transactions)
    .where(
      and(
        matchTransactions(userId, query),
        matchRowsAfter(query.cursor, { at: transactions.createdAt, id: transactions.id })
      )
    )
    .orderBy(NEWEST_FIRST)
    .limit(query.limit + 1);
}

async function readTransactions(
  executor: QueryExecutor,
  userId: string,
  query: PageQuery
): Promise<TransactionItem[]> {
  const [firstQuery, secondQuery, ...otherQueries] = splitByIndexedValue(query).map(
    (singleValueQuery) => selectTransactions(executor, userId, singleValueQuery)
  );
  if (!firstQuery) return [];
  const rows = await (secondQuery
    ? unionAll(firstQuery, secondQuery, ...otherQueries)
        .orderBy(NEWEST_FIRST)
        .limit(query.limit + 1)
    : firstQuery);
  return rows.map((row) => {
    const transaction = serializeTransaction(row);
    return { itemType: 'transaction', id: row.id, at: transaction.createdAt, transaction };
  });
}

function includesEvents({ type, status, operatorOrBiller, search }: HistoryFilter): boolean {
  return (type?.includes('event') ?? true) && !status && !operatorOrBiller && !search;
}

async function readEvents(
  executor: QueryExecutor,
  userId: string,
  query: PageQuery
): Promise<HistoryItem[]> {
  if (!includesEvents(query)) return [];
  const rows = await executor
    .select()
    .from(activityEvents)
    .where(
      and(
        eq(activityEvents.userId, userId),
        matchDateRange(activityEvents.at, query),
        matchRowsAfter(query.cursor, activityEvents)
      )
    )
    .orderBy(desc(activityEvents.at), desc(activityEvents.id))
    .limit(query.limit + 1);
  return rows.map(({ id, type, deviceId, deviceLabel, at }) => {
    const event = { id, userId, type, deviceId, deviceLabel, at: at.toISOString() };
    return { itemType: 'event', id, at: event.at, event };
  });
}

/** Compares code units, which is how PostgreSQL orders these instants and UUIDs. */
function compareNewestFirst(left: HistoryItem, right: HistoryItem): number {
  const isLeftNewer = left.at === right.at ? left.id > right.id : left.at > right.at;
  return isLeftNewer ? -1 : 1;
}

/** `candidates` holds the first `limit + 1` items of each source. */
function toPage<Item extends HistoryItem>(candidates: Item[], limit: number) {
  const items = candidates.sort(compareNewestFirst).slice(0, limit);
  const lastItem = items.at(-1);
  if (!lastItem || candidates.length <= limit) return { items, nextCursor: null };
  return { items, nextCursor: encodePageCursor({ at: new Date(lastItem.at), id: lastItem.id }) };
}

export async function getHistoryPage(
  executor: QueryExecutor,
  userId: string,
  query: PageQuery
): Promise<HistoryPage> {
  const itemLists = await Promise.all([
    readTransactions(executor, userId, query),
    readEvents(executor, userId, query),
  ]);
  return toPage(itemLists.flat(), query.limit);
}

export async function getTransactionPage(
  executor: QueryExecutor,
  userId: string,
  query: PageQuery
): Promise<TransactionPage> {
  const { items, nextCursor } = toPage(
    await readTransactions(executor, userId, query),
    query.limit
  );
  return { items: items.map(({ transaction }) => transaction), nextCursor };
}
