import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ProgressBar, Text, Touchable } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { Tone } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { type Poisha, sumPoisha } from '@domain/money';
import { ReportCard } from './ReportCard';

interface BreakdownRow {
  key: string;
  label: string;
  detail?: string;
  amount: Poisha;
  tone: Tone;
  onPress: () => void;
}

interface BreakdownCardProps {
  title: string;
  caption: string;
  rows: BreakdownRow[];
}

/** The parts of a total, each with a bar for its share. */
export function BreakdownCard({ title, caption, rows }: BreakdownCardProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const styles = useStyles();
  const total = sumPoisha(rows.map(({ amount }) => amount));
  if (total === 0) return null;

  return (
    <ReportCard title={title} caption={caption}>
      <View>
        {rows.map(({ key, label, detail, amount, tone, onPress }) => {
          const detailText =
            detail ?? t('reports.percentage', { value: Math.round((amount / total) * 100) });
          return (
            <Touchable
              key={key}
              aria-label={`${label}: ${formatTaka(amount)}, ${detailText}`}
              onPress={onPress}
              style={styles.row}
            >
              <View style={styles.figures}>
                <View style={styles.labels}>
                  <Text variant="row">{label}</Text>
                  <Text variant="caption" color="textSecondary">
                    {detailText}
                  </Text>
                </View>
                <Text variant="row">{formatTaka(amount)}</Text>
                <Icon name="chevron-forward" size={16} />
              </View>
              <View aria-hidden>
                <ProgressBar label={label} progress={amount / total} tone={tone} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </ReportCard>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));
