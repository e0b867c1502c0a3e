import moment from 'moment';
import type { TransactionPage } from '@domain/contracts/history';
import type { Transaction } from '@domain/contracts/transactions';
import { DHAKA_UTC_OFFSET_MINUTES, toDhakaDate } from '@domain/dates';
import type { Language } from '@domain/language';
import { formatMeterTokenRows } from '@domain/payments/meterTokens';
import { formatPhone } from '@domain/phone';
import { createTransactionPresenter } from '../transactions/transactionPresenter';
import { getWalletChange } from '../transactions/walletChange';
import { type CsvChunk, formatCsvHeader, formatCsvRows } from './csv';

const COLUMNS = [
  'date',
  'time',
  'kind',
  'provider',
  'target',
  'status',
  'amount',
  'fee',
  'walletChange',
  'reference',
  'providerReference',
  'billMonth',
  'billNumber',
  'meterTokens',
] as const;

type FetchPage = (cursor: string | null) => Promise<TransactionPage>;

/** Newest first, one chunk per page. */
export async function* exportTransactions(
  fetchPage: FetchPage,
  language: Language
): AsyncGenerator<CsvChunk> {
  const { getKindLabel, getProviderName, getStatusLabel } = createTransactionPresenter(language);

  const toRow = (transaction: Transaction) => ({
    date: { literal: toDhakaDate(transaction.createdAt) },
    time: {
      literal: moment(transaction.createdAt)
        .utcOffset(DHAKA_UTC_OFFSET_MINUTES)
        .locale('en')
        .format('HH:mm:ss'),
    },
    kind: getKindLabel(transaction.kind),
    provider: getProviderName(transaction),
    target: transaction.kind === 'topup' ? null : formatPhone(transaction.target),
    status: getStatusLabel(transaction.status),
    amount: transaction.amount,
    fee: transaction.fee,
    walletChange: getWalletChange(transaction),
    reference: transaction.reference,
    providerReference: transaction.providerRef,
    billMonth: transaction.billMonth,
    billNumber: transaction.billNumber,
    meterTokens: formatMeterTokenRows(transaction.meterTokens).join('\n'),
  });

  yield { text: formatCsvHeader(COLUMNS, language), recordCount: 0 };
  let cursor: string | null = null;
  do {
    const { items, nextCursor }: TransactionPage = await fetchPage(cursor);
    yield { text: formatCsvRows(COLUMNS, items.map(toRow)), recordCount: items.length };
    cursor = nextCursor;
  } while (cursor !== null);
}
