import { useTranslation } from 'react-i18next';
import { SummaryStrip } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { HistoryTotals } from '@domain/contracts/history';

const CELLS = [
  { name: 'spent', color: 'text' },
  { name: 'added', color: 'accent' },
  { name: 'refunded', color: 'blue' },
] as const;

interface TotalsStripProps {
  /** Undefined while the totals are unknown. */
  totals: HistoryTotals | undefined;
}

export function TotalsStrip({ totals }: TotalsStripProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const cells = CELLS.map(({ name, color }) => ({
    label: t(`history.totals.${name}`),
    value: totals ? formatTaka(totals[name]) : '–',
    color,
  }));
  return <SummaryStrip cells={cells} />;
}
