import { and, count, desc, eq, gt, lt, ne, or, type SQL, sql } from 'drizzle-orm';
import type { CalendarDate } from '@domain/dates';
import type { BalanceStatus } from '@domain/ledger/balance';
import { toSearchKey } from '@domain/ledger/searchKey';
import { type Poisha, ZERO_POISHA } from '@domain/money';
import { parseContactPhone } from '@domain/phone';
import { countMatchingRows, getAggregateRow, sumMatchingRows } from './aggregates';
import { buildCustomerSearch } from './customerSearch';
import type { LedgerExecutor } from './executor';
import { toPage } from './page';
import { customers } from './tables';

const MAX_DUPLICATE_COUNT = 5;

const lastActivityAt = sql`coalesce(${customers.lastEntryAt}, ${customers.updatedAt})`;

/**
 * The promised date, until the credit given up to it is paid. A promise that precedes all credit,
 * as one entered with an opening balance can, applies to the first credit.
 */
export const openPromiseDate = sql<CalendarDate | null>`case
  when promised_date >= oldest_unpaid_date then promised_date
  when promised_date < oldest_unpaid_date and not exists (
    select 1 from entries
    where customer_id = customers.id and type = 'credit' and date < oldest_unpaid_date
  ) then promised_date end`;

const BALANCE_CONDITIONS: Record<BalanceStatus, SQL> = {
  due: gt(customers.balance, ZERO_POISHA),
  advance: lt(customers.balance, ZERO_POISHA),
  settled: eq(customers.balance, ZERO_POISHA),
};

const SORT_ORDERS = {
  name: [customers.nameKey],
  balance: [desc(customers.balance), customers.nameKey],
  lastActivity: [desc(lastActivityAt)],
};

export type CustomerSort = keyof typeof SORT_ORDERS;

export interface CustomerPageQuery {
  filter?: BalanceStatus;
  sort?: CustomerSort;
  search?: string;
  offset?: number;
  limit: number;
}

export interface DuplicateQuery {
  name: string;
  phone?: string | null;
  excludedId?: string;
}

/** Selects the columns of `StoredCustomer`. */
export function selectCustomers(executor: LedgerExecutor) {
  return executor
    .select({
      id: customers.id,
      name: customers.name,
      phone: customers.phone,
      note: customers.note,
      promisedDate: customers.promisedDate,
      openPromiseDate,
      updatedAt: customers.updatedAt,
      balance: customers.balance,
      entryCount: customers.entryCount,
      lastActivityAt: lastActivityAt.mapWith(customers.updatedAt),
      lastPaymentDate: customers.lastPaymentDate,
      oldestUnpaidDate: customers.oldestUnpaidDate,
    })
    .from(customers);
}

export type StoredCustomer = Awaited<ReturnType<typeof selectCustomers>>[number];

export async function findCustomer(executor: LedgerExecutor, id: string) {
  const [customer] = await selectCustomers(executor).where(eq(customers.id, id));
  return customer ?? null;
}

export async function listCustomers(
  executor: LedgerExecutor,
  { filter, sort = 'name', search = '', offset = 0, limit }: CustomerPageQuery
) {
  const match = buildCustomerSearch(search);
  const rows = await selectCustomers(executor)
    .where(and(filter && BALANCE_CONDITIONS[filter], match?.condition))
    .orderBy(...(match ? [match.rank] : []), ...SORT_ORDERS[sort], customers.id)
    .limit(limit + 1)
    .offset(offset);
  return toPage(rows, offset, limit);
}

/** Of several customers with this number, the most recently active. */
export async function findCustomerByPhone(executor: LedgerExecutor, phoneInput: string) {
  const phone = parseContactPhone(phoneInput);
  if (phone === null) return null;
  const [customer] = await selectCustomers(executor)
    .where(eq(customers.phone, phone))
    .orderBy(...SORT_ORDERS.lastActivity)
    .limit(1);
  return customer ?? null;
}

export async function findLikelyDuplicates(
  executor: LedgerExecutor,
  { name, phone: phoneInput, excludedId = '' }: DuplicateQuery
) {
  const phone = parseContactPhone(phoneInput ?? '');
  const hasSameName = eq(customers.nameKey, toSearchKey(name));
  const hasSamePhone = phone === null ? undefined : eq(customers.phone, phone);
  return selectCustomers(executor)
    .where(and(ne(customers.id, excludedId), or(hasSameName, hasSamePhone)))
    .orderBy(...SORT_ORDERS.lastActivity)
    .limit(MAX_DUPLICATE_COUNT);
}

export async function getTotals(executor: LedgerExecutor) {
  const rows = await executor
    .select({
      receivable: sumMatchingRows(customers.balance, BALANCE_CONDITIONS.due),
      advance: sql<Poisha>`abs(${sumMatchingRows(customers.balance, BALANCE_CONDITIONS.advance)})`,
      dueCount: countMatchingRows(BALANCE_CONDITIONS.due),
      advanceCount: countMatchingRows(BALANCE_CONDITIONS.advance),
      settledCount: countMatchingRows(BALANCE_CONDITIONS.settled),
      customerCount: count(),
      entryCount: sql<number>`coalesce(sum(${customers.entryCount}), 0)`,
    })
    .from(customers);
  return getAggregateRow(rows);
}
