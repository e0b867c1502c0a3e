import { sizes } from '@/theme/metrics';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconTile, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { createStyles } from '@/theme/createStyles';
import type { Transaction } from '@domain/contracts/transactions';
import { buildTimelineSteps } from './timelineViewModel';

interface StatusTimelineProps {
  transaction: Transaction;
}

export function StatusTimeline({ transaction }: StatusTimelineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const steps = buildTimelineSteps(transaction);

  return (
    <Card title={t('history.detail.timeline')}>
      <View role="list" aria-label={t('history.detail.timeline')}>
        {steps.map(({ name, at, icon, tone }, index) => {
          const hasNextStep = index < steps.length - 1;
          return (
            <View key={index} accessible role="listitem" style={styles.step}>
              <View style={styles.rail}>
                <IconTile round icon={icon} tone={tone} size={sizes.timelineMarker} />
                {hasNextStep && <View style={styles.connector} />}
              </View>
              <View style={[styles.description, hasNextStep && styles.spaced]}>
                <Text variant="row">{t(`history.detail.steps.${name}`)}</Text>
                {at !== null && (
                  <Text variant="caption" color="textSecondary">
                    {formatDateTime(at)}
                  </Text>
                )}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, borders }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: borders.emphasis,
    marginVertical: spacing.xs,
    backgroundColor: colors.border,
  },
  description: { flex: 1, paddingTop: spacing.xs },
  spaced: { paddingBottom: spacing.md },
}));
