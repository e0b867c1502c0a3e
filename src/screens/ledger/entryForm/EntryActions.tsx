import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, useToast } from '@/components/ui';
import { useCustomerMessaging } from '@/hooks/ledger/useCustomerMessaging';
import { useLedger } from '@/hooks/ledger/useLedger';
import { useLedgerErrors } from '@/hooks/ledger/useLedgerErrors';
import { useFormatters } from '@/i18n/useFormatters';
import type { EntryDeletion } from '@/services/ledger/entryCommands';
import type { StoredEntry } from '@/storage/ledger/entryQueries';

interface EntryActionsProps {
  entry: StoredEntry;
  onDeleted: () => void;
}

export function EntryActions({ entry, onDeleted }: EntryActionsProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const ledger = useLedger();
  const { showToast } = useToast();
  const { showErrorToast } = useLedgerErrors();
  const { shareEntry } = useCustomerMessaging();

  async function undoDeletion(deletion: EntryDeletion) {
    await ledger.undoEntryDeletion(deletion);
    showToast({ message: t('ledger.entryForm.restored') });
  }

  async function deleteEntry() {
    const deletion = await ledger.deleteEntry(entry.id);
    onDeleted();
    showToast({
      message: t('ledger.entryForm.deleted', { amount: formatTaka(deletion.replacement.amount) }),
      action: {
        label: t('common.undo'),
        onPress: () => undoDeletion(deletion).catch(showErrorToast),
      },
    });
  }

  return (
    <ButtonRow>
      <Button
        variant="neutral"
        icon="share-social-outline"
        label={t('common.share')}
        onPress={() => shareEntry(entry)}
      />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => deleteEntry().catch(showErrorToast)}
      />
    </ButtonRow>
  );
}
