import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ENTRY_TONES } from '@/components/ledger/ledgerTones';
import { DetailRow, Divider, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { KhataReport } from '@/services/reports/khataReport';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/useTheme';
import { ENTRY_TYPES } from '@domain/contracts/ledger';
import { subtractPoisha, toAbsolutePoisha } from '@domain/money';
import { ChartCard } from './ChartCard';

interface CreditFlowCardProps {
  report: KhataReport;
}

export function CreditFlowCard({ report }: CreditFlowCardProps) {
  const { t } = useTranslation();
  const { formatTaka, formatDateRange } = useFormatters();
  const { tones } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { range, periodTotals, chartRange, chartBuckets } = report;
  if (chartBuckets.every(({ entryCount }) => entryCount === 0)) return null;

  const series = ENTRY_TYPES.map((key) => ({
    key,
    label: t(`reports.khata.${key}`),
    tone: ENTRY_TONES[key],
  }));
  const netCredit = subtractPoisha(periodTotals.credit, periodTotals.payment);
  const netLabel = t(netCredit > 0 ? 'reports.khata.moreGiven' : 'reports.khata.moreCollected');
  const isChartLonger = chartRange.from < range.from;

  return (
    <ChartCard
      title={t('reports.khata.flow')}
      range={chartRange}
      buckets={chartBuckets}
      series={series}
      onPressBar={(range) => navigation.navigate('DayBook', { range })}
    >
      <View aria-hidden style={styles.legend}>
        {series.map(({ key, label, tone }) => (
          <View key={key} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: tones[tone].solid }]} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {netCredit !== 0 && (
        <>
          <Divider />
          <DetailRow
            label={isChartLonger ? `${netLabel}, ${formatDateRange(range)}` : netLabel}
            value={formatTaka(toAbsolutePoisha(netCredit))}
            valueColor={ENTRY_TONES[netCredit > 0 ? 'credit' : 'payment']}
          />
        </>
      )}
    </ChartCard>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
}));
