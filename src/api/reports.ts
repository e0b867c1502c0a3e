import type { SpendingReport } from '@domain/contracts/history';
import type { DateRange } from '@domain/dates';
import { getJson } from './client';

export const fetchSpendingReport = (range: DateRange, signal: AbortSignal) =>
  getJson<SpendingReport>('/reports/spending', { params: range, signal });
