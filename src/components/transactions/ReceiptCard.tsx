import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, BrandMark, Card, DetailRow, Divider, Text } from '@/components/ui';
import type { Receipt, ReceiptRow } from '@/services/transactions/receipt';
import { createStyles } from '@/theme/createStyles';
import type { TransactionStatus } from '@domain/contracts/transactions';
import { STATUS_APPEARANCE } from './transactionAppearance';

interface ReceiptCardProps {
  receipt: Receipt;
  status: TransactionStatus;
}

const renderRow = (row: ReceiptRow) => <DetailRow key={row.label} {...row} />;

export function ReceiptCard({ receipt, status }: ReceiptCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { details, amounts, total, creditSale, references } = receipt;

  return (
    <Card>
      <View style={styles.heading}>
        <BrandMark size={32} />
        <Text variant="cardTitle" color="accent" style={styles.brand}>
          {t('common.appName')}
        </Text>
        <Badge label={receipt.status.label} {...STATUS_APPEARANCE[status]} />
      </View>
      <Divider />
      {details.map(renderRow)}
      <Divider />
      {amounts.map(renderRow)}
      <DetailRow
        emphasized
        label={total.label}
        value={
          <Text variant="figure" color={status === 'success' ? 'accent' : 'text'}>
            {total.value}
          </Text>
        }
      />
      {creditSale.map(renderRow)}
      <Divider />
      {references.map((row) => (
        <DetailRow key={row.label} {...row} copyValue={row.value} />
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  brand: { flex: 1 },
}));
