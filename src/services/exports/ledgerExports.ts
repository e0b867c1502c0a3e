import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import type { LedgerExecutor } from '@/storage/ledger/executor';
import {
  addRunningBalances,
  type EntryWithBalance,
  mapEntryBatches,
  ROWS_PER_BATCH,
} from '@/storage/reports/entryBatches';
import {
  listCustomersById,
  listCustomerSizes,
  listEntriesOfCustomers,
} from '@/storage/reports/exportQueries';
import type { Language } from '@domain/language';
import { toAbsolutePoisha, ZERO_POISHA } from '@domain/money';
import { formatPhone } from '@domain/phone';
import type { Ledger } from '../ledger/openLedger';
import { runReportQuery } from '../reports/runReportQuery';
import { type CsvChunk, formatCsvHeader, formatCsvRows } from './csv';

const IDENTITY_COLUMNS = ['customerNumber', 'customer', 'phone'] as const;
const DETAIL_COLUMNS = ['promisedDate', 'customerNote'] as const;
const ENTRY_COLUMNS = [
  ...IDENTITY_COLUMNS,
  'date',
  'credit',
  'payment',
  'balance',
  'note',
  ...DETAIL_COLUMNS,
] as const;
const BALANCE_COLUMNS = [
  ...IDENTITY_COLUMNS,
  'due',
  'advance',
  'dueSince',
  'lastPayment',
  ...DETAIL_COLUMNS,
] as const;

/** Consecutive customers with at most `ROWS_PER_BATCH` rows in all, or one customer with more. */
interface CustomerBatch {
  firstNumber: number;
  rowCount: number;
  ids: string[];
}

/** `customerNumber` distinguishes two customers with the same name. */
function getIdentityCells({ name, phone }: StoredCustomer, customerNumber: number) {
  return {
    customerNumber: { literal: customerNumber },
    customer: name,
    phone: phone && formatPhone(phone),
  };
}

function getDetailCells({ promisedDate, note }: StoredCustomer) {
  return { promisedDate: { literal: promisedDate }, customerNote: note };
}

/** A customer's details are on their first row. A customer with no entries has only that row. */
function formatEntries(
  customer: StoredCustomer,
  customerNumber: number,
  entries: EntryWithBalance[],
  offset = 0
): CsvChunk {
  const identityCells = getIdentityCells(customer, customerNumber);
  const firstRowCells = { ...identityCells, ...getDetailCells(customer) };
  const entryRows = entries.map(({ date, type, amount, runningBalance, note }, index) => ({
    date: { literal: date },
    credit: type === 'credit' ? amount : null,
    payment: type === 'payment' ? amount : null,
    balance: runningBalance,
    note,
    ...(offset + index === 0 ? firstRowCells : identityCells),
  }));
  const rows = customer.entryCount > 0 ? entryRows : [{ ...firstRowCells, balance: ZERO_POISHA }];
  return { text: formatCsvRows(ENTRY_COLUMNS, rows), recordCount: entries.length };
}

async function formatBatchEntries(
  executor: LedgerExecutor,
  { firstNumber, ids, rowCount }: CustomerBatch
): Promise<CsvChunk[]> {
  const customers = await listCustomersById(executor, ids);
  const [firstCustomer] = customers;
  if (firstCustomer && rowCount > ROWS_PER_BATCH) {
    return mapEntryBatches(executor, { customerId: firstCustomer.id }, (entries, offset) =>
      formatEntries(firstCustomer, firstNumber, entries, offset)
    );
  }

  const batchEntries = await listEntriesOfCustomers(executor, ids);
  return customers.map((customer, index) => {
    const entries = batchEntries.filter(({ customerId }) => customerId === customer.id);
    return formatEntries(customer, firstNumber + index, addRunningBalances(entries, ZERO_POISHA));
  });
}

async function planBatches(ledger: Ledger, getRowCount: (entryCount: number) => number) {
  const batches: CustomerBatch[] = [];
  const sizes = await runReportQuery(ledger, listCustomerSizes);
  sizes.forEach(({ id, entryCount }, index) => {
    const rowCount = getRowCount(entryCount);
    const batch = batches.at(-1);
    if (batch && batch.rowCount + rowCount <= ROWS_PER_BATCH) {
      batch.rowCount += rowCount;
      batch.ids.push(id);
    } else {
      batches.push({ firstNumber: index + 1, rowCount, ids: [id] });
    }
  });
  return batches;
}

/** A batch is read from one state, so a sync during the export cannot split a customer's entries. */
export async function* exportEntries(ledger: Ledger, language: Language): AsyncGenerator<CsvChunk> {
  yield { text: formatCsvHeader(ENTRY_COLUMNS, language), recordCount: 0 };
  const batches = await planBatches(ledger, (entryCount) => Math.max(entryCount, 1));
  for (const batch of batches) {
    yield* await runReportQuery(ledger, (executor) => formatBatchEntries(executor, batch));
  }
}

export async function* exportBalances(
  ledger: Ledger,
  language: Language
): AsyncGenerator<CsvChunk> {
  yield { text: formatCsvHeader(BALANCE_COLUMNS, language), recordCount: 0 };
  const batches = await planBatches(ledger, () => 1);
  for (const { firstNumber, ids } of batches) {
    const customers = await runReportQuery(ledger, (executor) => listCustomersById(executor, ids));
    const rows = customers.map((customer, index) => ({
      ...getIdentityCells(customer, firstNumber + index),
      ...getDetailCells(customer),
      due: customer.balance > 0 ? customer.balance : null,
      advance: customer.balance < 0 ? toAbsolutePoisha(customer.balance) : null,
      dueSince: { literal: customer.oldestUnpaidDate },
      lastPayment: { literal: customer.lastPaymentDate },
    }));
    yield { text: formatCsvRows(BALANCE_COLUMNS, rows), recordCount: rows.length };
  }
}
