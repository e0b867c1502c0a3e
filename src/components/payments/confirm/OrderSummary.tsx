import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow, FittedText, Text } from '@/components/ui';
import { useTransactionPresenter } from '@/hooks/transactions/useTransactionPresenter';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import type { PaymentOrder } from '@/services/payments/paymentOrder';
import { createStyles } from '@/theme/createStyles';
import { type Poisha, subtractPoisha } from '@domain/money';
import { getCreditSaleAmount, getTotalCharge } from '@domain/payments/transactionRules';

interface OrderSummaryProps {
  order: PaymentOrder;
  balanceBefore: Poisha;
}

export function OrderSummary({ order, balanceBefore }: OrderSummaryProps) {
  const { t } = useTranslation();
  const { formatTaka, formatMonth } = useFormatters();
  const language = useLanguage();
  const { formatTarget } = useTransactionPresenter();
  const styles = useStyles();
  const { kind, amount, fee, billMonth, creditSale } = order;
  const totalCharge = getTotalCharge(order);
  const balanceAfter = subtractPoisha(balanceBefore, totalCharge);
  const providerName = order.operatorOrBillerName[language];
  const caption = [order.recipientName, billMonth && formatMonth(billMonth)]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.summary}>
      <View style={styles.amountBox}>
        <View role="group" aria-label={t('payments.amount')} style={styles.amount}>
          <FittedText color="green" align="center">
            {formatTaka(amount)}
          </FittedText>
          {caption !== '' && (
            <Text variant="label" color="green" align="center">
              {caption}
            </Text>
          )}
        </View>
        {creditSale && (
          <Text variant="label" color="amber" align="center" style={styles.creditSale}>
            {t('payments.credit.summary', {
              name: creditSale.customerName,
              amount: formatTaka(getCreditSaleAmount({ ...order, ...creditSale })),
            })}
          </Text>
        )}
      </View>
      <DetailRow
        label={order.billAccountLabel?.[language] ?? t('payments.recharge.number')}
        value={formatTarget(order)}
      />
      {kind === 'recharge' ? (
        <DetailRow
          label={t('payments.recharge.operator')}
          value={`${providerName} · ${t('payments.recharge.prepaid')}`}
        />
      ) : (
        <DetailRow label={t('payments.confirm.biller')} value={providerName} />
      )}
      <DetailRow
        label={t('payments.confirm.fee')}
        value={fee > 0 ? formatTaka(fee) : t('payments.confirm.noFee')}
      />
      {fee > 0 && <DetailRow label={t('payments.bill.total')} value={formatTaka(totalCharge)} />}
      {balanceAfter >= 0 && (
        <DetailRow label={t('payments.confirm.balanceAfter')} value={formatTaka(balanceAfter)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ tones, spacing, radii }) => ({
  // Tight rows keep the whole PIN pad on a 640-high screen.
  summary: { gap: 2 },
  amountBox: { overflow: 'hidden', marginBottom: spacing.sm, borderRadius: radii.panel },
  amount: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: tones.green.tint,
  },
  creditSale: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: tones.amber.tint,
  },
}));
