import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ListRow } from '@/components/ui';
import { useCustomer } from '@/hooks/ledger/useCustomerQueries';
import { useLedgerQuery } from '@/hooks/ledger/useLedgerQuery';
import { useFormatters } from '@/i18n/useFormatters';

interface LedgerEntryLinkProps {
  transactionId: string;
}

/** The khata entry of a sale on credit. It reads the phone's ledger, so it follows an Undo at once. */
export function LedgerEntryLink({ transactionId }: LedgerEntryLinkProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const navigation = useNavigation();
  const { data: entry } = useLedgerQuery(['entryByTransaction', transactionId], (ledger) =>
    ledger.findEntryByTransaction(transactionId)
  );
  const { data: customer } = useCustomer(entry?.customerId ?? null);
  if (!entry || !customer) return null;

  return (
    <Card flush>
      <ListRow
        hasChevron
        leading={<Avatar name={customer.name} seed={customer.id} />}
        title={customer.name}
        subtitle={t('history.detail.ledgerEntry')}
        value={formatTaka(entry.amount)}
        valueColor="amber"
        onPress={() => navigation.navigate('EditEntry', { entryId: entry.id })}
      />
    </Card>
  );
}
