import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, ListRow } from '@/components/ui';
import { useLedgerStatus } from '@/hooks/ledger/useLedgerStatus';
import { createStyles } from '@/theme/createStyles';
import { getCustomerId } from './attentionViewModel';

interface NeedsAttentionLinkProps {
  /** Counts only this customer's changes. */
  customerId?: string;
}

/** Renders nothing unless the server has rejected a change. */
export function NeedsAttentionLink({ customerId }: NeedsAttentionLinkProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const changes = useLedgerStatus((status) => status.rejectedChanges).filter(
    (change) => customerId === undefined || getCustomerId(change) === customerId
  );
  if (changes.length === 0) return null;

  return (
    <Card flush style={styles.card}>
      <ListRow
        leading={<IconTile icon="alert-circle-outline" tone="red" round />}
        title={t('ledger.attention.title')}
        titleColor="red"
        subtitle={t('ledger.attention.count', { count: changes.length })}
        hasChevron
        onPress={() => navigation.navigate('NeedsAttention')}
      />
    </Card>
  );
}

const useStyles = createStyles(({ tones }) => ({ card: { borderColor: tones.red.text } }));
