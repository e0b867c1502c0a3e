import { createFormatters } from '@/i18n/formatters';
import { getTranslator } from '@/i18n/i18n';
import { getBucketUnit, splitIntoBuckets } from '@/services/reports/periods';
import { type DateRange, getMonth } from '@domain/dates';
import type { Language } from '@domain/language';
import { convertTakaToPoisha, toPoisha } from '@domain/money';

const MAX_FITTING_MONTH_COUNT = 6;

const AMOUNT_UNITS = [
  { name: 'crore', poisha: convertTakaToPoisha(1_00_00_000) },
  { name: 'lakh', poisha: convertTakaToPoisha(1_00_000) },
] as const;

export function createChartLabels(language: Language, chartRange: DateRange) {
  const t = getTranslator(language);
  const { formatDateRange, formatDigits, formatShortMonth, formatTaka } =
    createFormatters(language);
  const bucketUnit = getBucketUnit(chartRange);
  const formatDay = (date: string) => formatDigits(Number(date.slice(-'DD'.length)));

  function formatBucket({ from, to }: DateRange): string {
    if (bucketUnit === 'year') return formatDigits(from.slice(0, 'YYYY'.length));
    if (bucketUnit === 'month') return formatShortMonth(from);
    if (bucketUnit === 'week' && getMonth(chartRange.from) !== getMonth(chartRange.to)) {
      return `${formatDay(from)} ${formatShortMonth(from)}`;
    }
    return from === to ? formatDay(from) : `${formatDay(from)}–${formatDay(to)}`;
  }

  /** `poisha` is an axis tick, which need not be an integer. */
  function formatTick(poisha: number): string {
    const unit = AMOUNT_UNITS.find((candidate) => poisha >= candidate.poisha);
    if (!unit) return formatTaka(toPoisha(Math.round(poisha)));
    return t(`reports.chart.${unit.name}`, { value: Number((poisha / unit.poisha).toFixed(2)) });
  }

  const caption = t(`reports.chart.${bucketUnit}`, { range: formatDateRange(chartRange) });
  // The chart estimates widths from code units, so it would skip Bangla month names that fit.
  const showsEveryLabel =
    bucketUnit === 'month' && splitIntoBuckets(chartRange).length <= MAX_FITTING_MONTH_COUNT;
  return { caption, showsEveryLabel, formatBucket, formatTick };
}
