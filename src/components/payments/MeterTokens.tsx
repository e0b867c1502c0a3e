import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, FittedText, Text, useCopyText } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { createStyles } from '@/theme/createStyles';
import { formatMeterTokenRows } from '@domain/payments/meterTokens';

interface MeterTokensProps {
  tokens: readonly string[];
}

export function MeterTokens({ tokens }: MeterTokensProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const copyText = useCopyText();
  const rows = formatMeterTokenRows(tokens);
  const count = rows.length;
  if (count === 0) return null;

  return (
    <Card
      title={t('payments.tokens.title', { count })}
      trailing={
        <Button
          variant="text"
          size="small"
          icon="copy-outline"
          label={t('common.copy')}
          aria-label={t('payments.tokens.copy')}
          onPress={() => copyText(rows.join('\n'))}
          style={styles.copyButton}
        />
      }
    >
      <Text variant="caption" color="textSecondary">
        {t('payments.tokens.hint', { count })}
      </Text>
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <View
            key={index}
            role="group"
            aria-label={t('payments.tokens.row', { index: index + 1 })}
            style={styles.row}
          >
            {count > 1 && (
              <View style={styles.rowNumber}>
                <Text variant="caption" color="textSecondary">
                  {formatNumber(index + 1)}
                </Text>
              </View>
            )}
            <View style={styles.digits}>
              <FittedText variant="tabTitle" color="green" align="center">
                {row}
              </FittedText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii }) => ({
  copyButton: { marginVertical: -spacing.md, marginRight: -spacing.sm },
  rows: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: tones.green.tint,
  },
  // The circle keeps the row number from being read as one of the token's digits.
  rowNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  digits: { flex: 1 },
}));
