import { useTranslation } from 'react-i18next';
import { HistoryFeed } from '@/components/history/HistoryFeed';
import { TotalsStrip } from '@/components/history/TotalsStrip';
import { EmptyState, PushedHeader, Screen } from '@/components/ui';
import { useHistory } from '@/hooks/transactions/useHistory';
import { useFormatters } from '@/i18n/useFormatters';
import type { StackScreenProps } from '@/navigation/types';

/** The transactions behind a figure on another screen. */
export function FilteredHistoryScreen({ route }: StackScreenProps<'FilteredHistory'>) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { title, filter } = route.params;
  const history = useHistory(filter);
  const { from, to } = filter;
  const subtitleParts = [
    from && to && formatDateRange({ from, to }),
    history.totals && t('history.transactionCount', { count: history.totals.transactionCount }),
  ];

  return (
    <Screen
      header={
        <PushedHeader title={title} subtitle={subtitleParts.filter(Boolean).join(' · ')}>
          <TotalsStrip totals={history.totals} />
        </PushedHeader>
      }
    >
      <HistoryFeed
        history={history}
        emptyState={<EmptyState icon="receipt-outline" title={t('history.noMatch.title')} />}
      />
    </Screen>
  );
}
