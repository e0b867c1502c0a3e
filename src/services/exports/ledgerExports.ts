import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import type { LedgerExecutor } from '@/storage/ledger/executor';
import { mapEntryBatches, ROWS_PER_BATCH } from '@/storage/reports/entryBatches';
import { listCustomersById, listCustomerSizes } from '@/storage/reports/exportQueries';
import type { Language } from '@domain/language';
import { toAbsolutePoisha } from '@domain/money';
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

/** `customerNumber` tells apart two customers with the same name. */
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
async function formatCustomerEntries(
  executor: LedgerExecutor,
  customer: StoredCustomer,
  customerNumber: number
): Promise<CsvChunk[]> {
  const identityCells = getIdentityCells(customer, customerNumber);
  const firstRowCells = { ...identityCells, ...getDetailCells(customer) };
  if (customer.entryCount === 0) {
    return [
      {
        text: formatCsvRows(ENTRY_COLUMNS, [{ ...firstRowCells, balance: customer.balance }]),
        recordCount: 0,
      },
    ];
  }

  return mapEntryBatches(executor, { customerId: customer.id }, (batch, offset) => {
    const rows = batch.map(({ date, type, amount, runningBalance, note }, index) => ({
      ...(offset + index === 0 ? firstRowCells : identityCells),
      date: { literal: date },
      credit: type === 'credit' ? amount : null,
      payment: type === 'payment' ? amount : null,
      balance: runningBalance,
      note,
    }));
    return { text: formatCsvRows(ENTRY_COLUMNS, rows), recordCount: rows.length };
  });
}

/** Consecutive customers with at most `ROWS_PER_BATCH` rows in all, or one customer with more. */
async function planBatches(ledger: Ledger, getRowCount: (entryCount: number) => number) {
  const batches: { firstNumber: number; rowCount: number; ids: string[] }[] = [];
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
  for (const { firstNumber, ids } of batches) {
    const chunks = await runReportQuery(ledger, async (executor) => {
      const customers = await listCustomersById(executor, ids);
      return Promise.all(
        customers.map((customer, index) =>
          formatCustomerEntries(executor, customer, firstNumber + index)
        )
      );
    });
    yield* chunks.flat();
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
