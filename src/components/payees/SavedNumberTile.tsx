import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Text, Touchable } from '@/components/ui';
import { usePayPayee } from '@/hooks/payments/useRepeatPayment';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import { createStyles } from '@/theme/createStyles';
import type { Payee } from '@domain/contracts/payees';

interface SavedNumberTileProps {
  payee: Payee;
}

export function SavedNumberTile({ payee }: SavedNumberTileProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const language = useLanguage();
  const styles = useStyles();
  const payPayee = usePayPayee();
  const { id, nickname, lastPayment, operatorOrBillerName } = payee;

  return (
    <Touchable
      aria-label={t('payees.rechargeLabel', { name: nickname })}
      onPress={() => payPayee(payee)}
      style={styles.tile}
    >
      <Avatar name={nickname} seed={id} />
      <View style={styles.description}>
        <Text variant="row" numberOfLines={1}>
          {nickname}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {lastPayment ? formatTaka(lastPayment.amount) : operatorOrBillerName[language]}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, borders }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: 128,
    maxWidth: 200,
    paddingVertical: spacing.panelVertical,
    paddingHorizontal: spacing.panelHorizontal,
    borderRadius: radii.card,
    borderWidth: borders.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  description: { flexShrink: 1 },
}));
