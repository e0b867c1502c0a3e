import type { HistoryFilter } from '@domain/contracts/history';
import { TRANSACTION_KINDS } from '@domain/contracts/transactions';
import { addDays, getDhakaDayStart } from '@domain/dates';
import { parseMobileNumber } from '@domain/phone';
import { toLatinDigits } from '@domain/text';
import { and, type Column, eq, gte, inArray, like, lt, or, type SQL, sql } from 'drizzle-orm';
import { transactions } from '../payments/tables';
import type { transactionTotals } from './tables';

const PUNCTUATION_OR_SPACE = /[^\p{L}\p{N}]/gu;
const SEARCHABLE_TEXT = /^[A-Z0-9]+$/;
const LETTER = /[A-Z]/;
const SUBSCRIBER_DIGIT_COUNT = 10;
const TRIGRAM_LENGTH = 3;

/** Folds `search` as the `search_text` column is folded. Null if no transaction can match it. */
function toTransactionSearchKey(search: string): string | null {
  const searchKey =
    parseMobileNumber(search)?.slice(-SUBSCRIBER_DIGIT_COUNT) ??
    toLatinDigits(search.normalize('NFKC')).replace(PUNCTUATION_OR_SPACE, '').toUpperCase();
  return SEARCHABLE_TEXT.test(searchKey) ? searchKey : null;
}

export function matchSearch(column: Column, search: string | undefined): SQL | undefined {
  if (!search) return undefined;
  const searchKey = toTransactionSearchKey(search);
  if (searchKey === null) return sql`false`;
  // A trigram index finds a shorter key only at the start of a word. One or two digits need no
  // index, because they occur in so many rows that a scan in time order soon fills a page.
  if (searchKey.length < TRIGRAM_LENGTH && LETTER.test(searchKey)) {
    return or(like(column, `${searchKey}%`), like(column, `% ${searchKey}%`));
  }
  return like(column, `%${searchKey}%`);
}

export function matchDateRange(column: Column, { from, to }: HistoryFilter): SQL | undefined {
  return and(
    from === undefined ? undefined : gte(column, getDhakaDayStart(from)),
    to === undefined ? undefined : lt(column, getDhakaDayStart(addDays(to, 1)))
  );
}

/** The conditions on the columns that transactions and their totals share. */
export function matchDimensions(
  table: typeof transactions | typeof transactionTotals,
  userId: string,
  { type, status, operatorOrBiller }: HistoryFilter
): SQL | undefined {
  const kinds = type && TRANSACTION_KINDS.filter((kind) => type.includes(kind));
  return and(
    eq(table.userId, userId),
    kinds && inArray(table.kind, kinds),
    status && inArray(table.status, status),
    operatorOrBiller === undefined ? undefined : eq(table.operatorOrBiller, operatorOrBiller)
  );
}

export function matchTransactions(userId: string, filter: HistoryFilter): SQL | undefined {
  return and(
    matchDimensions(transactions, userId, filter),
    matchDateRange(transactions.createdAt, filter),
    matchSearch(transactions.searchText, filter.search)
  );
}
