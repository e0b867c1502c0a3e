import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '@/components/ui';
import type { Period } from '@/services/reports/periods';
import { createStyles } from '@/theme/createStyles';

const CHOICES = ['today', 'thisWeek', 'thisMonth', 'custom'] as const;

interface PeriodChipsProps {
  period: Period;
  onChange: (period: Period) => void;
  onChooseDates: () => void;
}

export function PeriodChips({ period, onChange, onChooseDates }: PeriodChipsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ChipGroup
        stretched
        label={t('reports.period')}
        options={CHOICES.map((value) => ({ value, label: t(`reports.periods.${value}`) }))}
        value={CHOICES.find((choice) => choice === period) ?? 'custom'}
        onChange={(choice) => (choice === 'custom' ? onChooseDates() : onChange(choice))}
      />
    </View>
  );
}

// The chips' touch targets overlap the page's gaps.
const useStyles = createStyles(({ spacing }) => ({ row: { marginVertical: -spacing.xs } }));
