import { findCustomer, type StoredCustomer } from '@/storage/ledger/customerQueries';
import type { LedgerExecutor } from '@/storage/ledger/executor';
import { mapEntryBatches, ROWS_PER_BATCH } from '@/storage/reports/entryBatches';
import { listCustomerIds, listCustomersById } from '@/storage/reports/exportQueries';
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
  customerId: string,
  customerNumber: number
): Promise<CsvChunk[]> {
  const customer = await findCustomer(executor, customerId);
  if (!customer) return [];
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

  return mapEntryBatches(executor, { customerId }, (batch, offset) => {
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

/** Each customer is read in one query, so a sync during the export cannot split their entries. */
export async function* exportEntries(ledger: Ledger, language: Language): AsyncGenerator<CsvChunk> {
  yield { text: formatCsvHeader(ENTRY_COLUMNS, language), recordCount: 0 };
  const customerIds = await runReportQuery(ledger, listCustomerIds);
  for (const [index, customerId] of customerIds.entries()) {
    yield* await runReportQuery(ledger, (executor) =>
      formatCustomerEntries(executor, customerId, index + 1)
    );
  }
}

export async function* exportBalances(
  ledger: Ledger,
  language: Language
): AsyncGenerator<CsvChunk> {
  yield { text: formatCsvHeader(BALANCE_COLUMNS, language), recordCount: 0 };
  const customerIds = await runReportQuery(ledger, listCustomerIds);
  for (let offset = 0; offset < customerIds.length; offset += ROWS_PER_BATCH) {
    const batchIds = customerIds.slice(offset, offset + ROWS_PER_BATCH);
    const batch = await runReportQuery(ledger, (executor) => listCustomersById(executor, batchIds));
    const rows = batch.map((customer, index) => ({
      ...getIdentityCells(customer, offset + index + 1),
      ...getDetailCells(customer),
      due: customer.balance > 0 ? customer.balance : null,
      advance: customer.balance < 0 ? toAbsolutePoisha(customer.balance) : null,
      dueSince: { literal: customer.oldestUnpaidDate },
      lastPayment: { literal: customer.lastPaymentDate },
    }));
    yield { text: formatCsvRows(BALANCE_COLUMNS, rows), recordCount: rows.length };
  }
}
