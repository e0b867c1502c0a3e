import { useTranslation } from 'react-i18next';
import { Card, DetailRow } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/i18n/useFormatters';
import type { Transaction } from '@domain/contracts/transactions';

interface ResultDetailsProps {
  transaction: Transaction;
}

export function ResultDetails({ transaction }: ResultDetailsProps) {
  const { t } = useTranslation();
  const { formatTaka, formatDateTime } = useFormatters();
  const { walletBalance } = useAccount();
  const { kind, reference, providerRef, fee, createdAt } = transaction;

  return (
    <Card>
      <DetailRow label={t('receipts.reference')} value={reference} copyValue={reference} />
      {providerRef !== null && (
        <DetailRow
          label={t(`receipts.providerReferences.${kind}`)}
          value={providerRef}
          copyValue={providerRef}
        />
      )}
      <DetailRow label={t('receipts.date')} value={formatDateTime(createdAt)} />
      {fee > 0 && <DetailRow label={t('receipts.fee')} value={formatTaka(fee)} />}
      <DetailRow label={t('payments.result.balance')} value={formatTaka(walletBalance)} />
    </Card>
  );
}
