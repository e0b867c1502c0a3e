import { randomUUID } from 'node:crypto';
import { toDhakaDate } from '@domain/dates';
import { createTimestamp } from '@domain/ledger/conflicts';
import { MAX_ENTRIES_PER_ACCOUNT } from '@domain/ledger/limits';
import type { Poisha } from '@domain/money';
import { and, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { RequestError } from '../http/errors';
import { LedgerWriter } from './LedgerWriter';
import { findCustomerRows, findLinkedEntryRows, matchAnyId, toEntryRecord } from './records';
import { ledgerCreditSales } from './tables';

export type CreditSale = typeof ledgerCreditSales.$inferSelect;

interface SaleEvent {
  ownerId: string;
  transactionId: string;
  now: Date;
}

interface NewCreditSale extends SaleEvent {
  customerId: string;
  amount: Poisha;
  note: string | null;
}

function matchSales(ownerId: string, transactionIds: string[]) {
  return and(
    eq(ledgerCreditSales.ownerId, ownerId),
    matchAnyId(ledgerCreditSales.transactionId, transactionIds)
  );
}

export async function findCreditSales(
  executor: QueryExecutor,
  ownerId: string,
  transactionIds: string[]
): Promise<Map<string, CreditSale>> {
  if (transactionIds.length === 0) return new Map();
  const sales = await executor
    .select()
    .from(ledgerCreditSales)
    .where(matchSales(ownerId, transactionIds));
  return new Map(sales.map((sale) => [sale.transactionId, sale]));
}

/** Writes a payment's credit entry. Call it in the debit's transaction, with the wallet locked. */
export async function recordCreditSale(
  executor: QueryExecutor,
  { ownerId, customerId, transactionId, amount, note, now }: NewCreditSale
): Promise<void> {
  const writer = await LedgerWriter.open(executor, ownerId, { customerIds: [customerId] });
  const customer = writer.findCustomer(customerId);
  if (!customer || customer.deleted) {
    throw new RequestError('unknown_customer', 'customerId is not a customer of this account');
  }
  if (writer.counter.entryCount >= MAX_ENTRIES_PER_ACCOUNT) {
    throw new RequestError('entry_limit', `The ledger holds ${MAX_ENTRIES_PER_ACCOUNT} entries`);
  }

  writer.putEntry({
    id: randomUUID(),
    customerId,
    type: 'credit',
    amount,
    date: toDhakaDate(now),
    note,
    transactionId,
    deleted: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });
  await executor.insert(ledgerCreditSales).values({ ownerId, transactionId, amount });
  await writer.save();
}

/** Deletes a payment's credit entry. Call it in the refund's transaction, with the wallet locked. */
export async function refundCreditSale(
  executor: QueryExecutor,
  { ownerId, transactionId, now }: SaleEvent
): Promise<void> {
  const { rowCount } = await executor
    .update(ledgerCreditSales)
    .set({ refunded: true })
    .where(matchSales(ownerId, [transactionId]));
  if (rowCount === 0) return;

  const writer = await LedgerWriter.open(executor, ownerId, { transactionIds: [transactionId] });
  const linkedRow = writer.findLinkedEntry(transactionId);
  if (!linkedRow) return;
  const entry = toEntryRecord(linkedRow);
  writer.putEntry({ ...entry, deleted: true, updatedAt: createTimestamp(now.getTime(), entry) });
  await writer.save();
}

/** The entry that a payment is booked as, or null if it or its customer was deleted. */
export async function findCreditSaleEntry(
  executor: QueryExecutor,
  ownerId: string,
  transactionId: string
) {
  const [entry] = await findLinkedEntryRows(executor, ownerId, [transactionId]);
  if (!entry) return null;
  const [customer] = await findCustomerRows(executor, ownerId, [entry.customerId]);
  if (!customer || customer.deleted) return null;
  return {
    id: entry.id,
    customerId: customer.id,
    customerName: customer.name,
    amount: entry.amount,
  };
}
