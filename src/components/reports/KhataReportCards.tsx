import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, RowGroup, SectionHeading } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { KhataReport } from '@/services/reports/khataReport';
import type { Tone } from '@/theme/colors';
import { DUE_AGES, type DueAge } from '@domain/ledger/dueGroups';
import { BreakdownCard } from './BreakdownCard';
import { CreditFlowCard } from './CreditFlowCard';
import { DayBookRow } from './DayBookRow';
import { DueRow } from './DueRow';

const AGE_TONES: Record<DueAge, Tone> = {
  upTo30: 'green',
  upTo60: 'amber',
  upTo90: 'amber',
  over90: 'red',
};

interface KhataReportCardsProps {
  report: KhataReport;
}

export function KhataReportCards({ report }: KhataReportCardsProps) {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatters();
  const navigation = useNavigation();
  const { range, today, duesByAge, largestDues, latestEntries } = report;

  return (
    <>
      {latestEntries.length === 0 && (
        <Card flush>
          <EmptyState
            icon="calendar-clear-outline"
            title={t('reports.dayBook.empty')}
            hint={t('reports.emptyPeriodHint')}
          />
        </Card>
      )}
      <CreditFlowCard report={report} />
      <BreakdownCard
        title={t('reports.dues.byAge')}
        caption={t('reports.dues.byAgeCaption')}
        rows={DUE_AGES.map((age) => ({
          key: age,
          label: t(`reports.dues.ages.${age}`),
          amount: duesByAge[age],
          tone: AGE_TONES[age],
          onPress: () => navigation.navigate('Dues', { age }),
        }))}
      />
      {largestDues.length > 0 && (
        <>
          <SectionHeading
            title={t('reports.dues.largest')}
            onAction={() => navigation.navigate('Dues')}
          />
          <RowGroup>
            {largestDues.map((due) => (
              <DueRow key={due.id} due={due} />
            ))}
            <Button
              variant="text"
              size="small"
              icon="cash-outline"
              label={t('collect.title')}
              onPress={() => navigation.navigate('Collect')}
            />
          </RowGroup>
        </>
      )}
      {latestEntries.length > 0 && (
        <>
          <SectionHeading
            title={t('reports.dayBook.title')}
            onAction={() => navigation.navigate('DayBook', { range })}
          />
          <RowGroup>
            {latestEntries.map((entry) => (
              <DayBookRow
                key={entry.id}
                entry={entry}
                dateLabel={formatDayHeading(entry.date, today)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
