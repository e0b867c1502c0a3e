import type { HistoryFilter, HistoryType } from '@domain/contracts/history';
import type { TransactionStatus } from '@domain/contracts/transactions';
import { addDays, type CalendarDate, type DateRange, getMonthStart } from '@domain/dates';

export const PERIODS = ['all', 'today', 'last7Days', 'thisMonth', 'lastMonth', 'custom'] as const;

/** The state of History's filter controls. */
export interface HistorySelection {
  type: HistoryType | 'all';
  status: TransactionStatus | 'all';
  period: (typeof PERIODS)[number];
  /** Null until the user picks a date. */
  customRange: DateRange | null;
}

export const DEFAULT_SELECTION: HistorySelection = {
  type: 'all',
  status: 'all',
  period: 'all',
  customRange: null,
};

export function getSelectedRange(
  { period, customRange }: HistorySelection,
  today: CalendarDate
): DateRange | null {
  const thisMonth = { from: getMonthStart(today), to: today };
  const lastMonthEnd = addDays(thisMonth.from, -1);
  return {
    all: null,
    today: { from: today, to: today },
    last7Days: { from: addDays(today, -6), to: today },
    thisMonth,
    lastMonth: { from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
    custom: customRange ?? thisMonth,
  }[period];
}

/** Account events have no status, so a status filter would hide all of them. */
export function selectType(
  selection: HistorySelection,
  type: HistorySelection['type']
): HistorySelection {
  return { ...selection, type, status: type === 'event' ? 'all' : selection.status };
}

export function toHistoryFilter(
  selection: HistorySelection,
  searchText: string,
  today: CalendarDate
): HistoryFilter {
  const { type, status } = selection;
  const search = searchText.trim();
  return {
    ...(type !== 'all' && { type: [type] }),
    ...(status !== 'all' && { status: [status] }),
    ...(search !== '' && { search }),
    ...getSelectedRange(selection, today),
  };
}
