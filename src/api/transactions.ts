import type {
  HistoryFilter,
  HistoryPage,
  HistoryTotals,
  TransactionPage,
} from '@domain/contracts/history';
import type { Transaction, TransactionDetail } from '@domain/contracts/transactions';
import { getJson } from './client';

interface PageOptions {
  cursor?: string | null;
  limit?: number;
  signal?: AbortSignal;
}

function toRequestConfig(filter: HistoryFilter, { signal, ...paging }: PageOptions) {
  const lists = { type: filter.type?.join(','), status: filter.status?.join(',') };
  return { params: { ...filter, ...lists, ...paging }, signal };
}

export const fetchTransactionPage = (filter: HistoryFilter, options: PageOptions = {}) =>
  getJson<TransactionPage>('/transactions', toRequestConfig(filter, options));

export const fetchHistoryPage = (filter: HistoryFilter, options: PageOptions) =>
  getJson<HistoryPage>('/history', toRequestConfig(filter, options));

export const fetchHistoryTotals = (filter: HistoryFilter, signal?: AbortSignal) =>
  getJson<HistoryTotals>('/history/totals', toRequestConfig(filter, { signal }));

export async function fetchTransaction(id: string, signal: AbortSignal): Promise<Transaction> {
  return (await getJson<TransactionDetail>(`/transactions/${id}`, { signal })).transaction;
}
