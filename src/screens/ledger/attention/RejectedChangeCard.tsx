import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerPickerSheet } from '@/components/ledger/CustomerPickerSheet';
import { ENTRY_TONES } from '@/components/ledger/ledgerTones';
import { Avatar, Card, CardActions, Dialog, ListRow, Text, useToast } from '@/components/ui';
import { useLastKnownCustomer } from '@/hooks/ledger/useCustomerQueries';
import { useLedger } from '@/hooks/ledger/useLedger';
import { useLedgerErrors } from '@/hooks/ledger/useLedgerErrors';
import { useFormatters } from '@/i18n/useFormatters';
import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import type { RejectedChange } from '@/store/ledgerQueueSlice';
import { createStyles } from '@/theme/createStyles';
import { type AttentionAction, getCustomerId, listAttentionActions } from './attentionViewModel';

interface RejectedChangeCardProps {
  change: RejectedChange;
}

export function RejectedChangeCard({ change }: RejectedChangeCardProps) {
  const { t } = useTranslation();
  const { formatTaka, formatShortDate } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const ledger = useLedger();
  const { showToast } = useToast();
  const { getCodeMessage, showErrorToast } = useLedgerErrors();
  const [openOverlay, setOpenOverlay] = useState<'move' | 'discard' | null>(null);
  const recordId = change.record.id;
  const customerId = getCustomerId(change);
  const { data: customer } = useLastKnownCustomer(customerId);
  const customerName =
    customer === null ? t('ledger.attention.unknownCustomer') : (customer?.name ?? '');
  const avatar = <Avatar name={customerName} seed={customerId} />;
  const closeOverlay = () => setOpenOverlay(null);

  function startAction(action: AttentionAction) {
    if (action === 'fix') navigation.navigate('CorrectChange', { recordId });
    else setOpenOverlay(action);
  }

  async function moveEntry({ id, name }: StoredCustomer) {
    await ledger.resubmitRejectedEntry(recordId, { customerId: id });
    showToast({ message: t('ledger.attention.moved', { name }) });
  }

  function discardChange() {
    closeOverlay();
    ledger.discardRejectedChange(recordId).catch(showErrorToast);
  }

  return (
    <Card flush style={styles.card}>
      {change.kind === 'entry' ? (
        <ListRow
          leading={avatar}
          title={customerName}
          subtitle={[formatShortDate(change.record.date), change.record.note]
            .filter(Boolean)
            .join(' · ')}
          value={formatTaka(change.record.amount)}
          badge={{
            label: t(`ledger.entryType.${change.record.type}`),
            tone: ENTRY_TONES[change.record.type],
          }}
        />
      ) : (
        <ListRow
          leading={avatar}
          title={change.record.name}
          subtitle={t('ledger.attention.customerChange')}
        />
      )}
      <Text color="red" style={styles.reason}>
        {getCodeMessage(change.code)}
      </Text>
      <CardActions
        actions={listAttentionActions(change).map((action) => ({
          label: t(`ledger.attention.${action}`),
          onPress: () => startAction(action),
        }))}
      />
      <CustomerPickerSheet
        visible={openOverlay === 'move'}
        title={t('ledger.attention.moveTitle')}
        initialName={customer?.name}
        initialPhone={customer?.phone}
        onSelect={(target) => moveEntry(target).catch(showErrorToast)}
        onClose={closeOverlay}
      />
      <Dialog
        destructive
        visible={openOverlay === 'discard'}
        title={t('ledger.attention.discardTitle')}
        message={t('ledger.attention.discardMessage')}
        confirm={{ label: t('ledger.attention.discard'), onPress: discardChange }}
        onClose={closeOverlay}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { marginTop: spacing.md },
  reason: { paddingHorizontal: spacing.panelHorizontal, paddingBottom: spacing.md },
}));
