import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { WALLET_QUERY_KEY } from '@/api/queryKeys';
import { fetchSpendingReport } from '@/api/reports';
import { getSpendingChartRange, splitIntoBuckets } from '@/services/reports/periods';
import { type DateRange, getMonth } from '@domain/dates';
import { sumPoisha } from '@domain/money';

export type PaymentsReport = Awaited<ReturnType<typeof fetchPaymentsReport>>;

async function fetchPaymentsReport(range: DateRange, signal: AbortSignal) {
  const chartRange = getSpendingChartRange(range);
  const spendingRequest = fetchSpendingReport(range, signal);
  const [spending, { byMonth }] = await Promise.all([
    spendingRequest,
    chartRange.from === range.from ? spendingRequest : fetchSpendingReport(chartRange, signal),
  ]);

  const chartBuckets = splitIntoBuckets(chartRange).map(({ from, to }) => {
    const months = byMonth.filter(({ month }) => month >= getMonth(from) && month <= getMonth(to));
    return { from, to, spent: sumPoisha(months.map(({ amount }) => amount)) };
  });
  return { range, spending, chartRange, chartBuckets };
}

export function usePaymentsReport(range: DateRange) {
  return useQuery({
    queryKey: [...WALLET_QUERY_KEY, 'paymentsReport', range],
    queryFn: ({ signal }) => fetchPaymentsReport(range, signal),
    // The tab stays mounted, and would otherwise be fetched again after every payment.
    enabled: useIsFocused(),
  });
}
