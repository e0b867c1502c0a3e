import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BILL_CATEGORY_APPEARANCE } from '@/components/transactions/transactionAppearance';
import { Icon, IconTile, Text, Touchable } from '@/components/ui';
import { useBillers } from '@/hooks/payments/useCatalog';
import { usePayPayee } from '@/hooks/payments/useRepeatPayment';
import { useFormatTarget } from '@/hooks/payments/useFormatTarget';
import { useLanguage } from '@/i18n/useLanguage';
import { createStyles } from '@/theme/createStyles';
import type { Payee } from '@domain/contracts/payees';
import { getSavedBillStatus } from './payeeViewModel';

const STATUS_TONES = { pending: 'amber', unpaid: 'amber', paid: 'green' } as const;

interface SavedBillRowProps {
  payee: Payee;
  /** A control of its own, shown instead of the chevron. */
  trailing?: ReactNode;
}

export function SavedBillRow({ payee, trailing }: SavedBillRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const formatTarget = useFormatTarget();
  const payPayee = usePayPayee();
  const biller = useBillers().data?.find(({ code }) => code === payee.operatorOrBiller);
  const status = biller && getSavedBillStatus(payee, biller.prepaid);

  return (
    <View style={styles.row}>
      <Touchable onPress={() => payPayee(payee)} style={styles.content}>
        {payee.billCategory && <IconTile {...BILL_CATEGORY_APPEARANCE[payee.billCategory]} />}
        <View style={styles.description}>
          <View style={styles.titleLine}>
            <Text variant="row">{payee.nickname}</Text>
            {status && (
              <Text variant="badge" color={STATUS_TONES[status]}>
                {t(`payees.status.${status}`)}
              </Text>
            )}
          </View>
          <Text variant="caption" color="textSecondary">
            {payee.operatorOrBillerName[language]} · {formatTarget(payee)}
          </Text>
        </View>
        {!trailing && <Icon name="chevron-forward" size={16} />}
      </Touchable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.panelHorizontal,
  },
  description: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  trailing: { marginLeft: -spacing.md, paddingRight: spacing.sm },
}));
