import { useTranslation } from 'react-i18next';
import { RecordFallbackScreen } from '@/components/ledger/RecordFallbackScreen';
import { useLastKnownRecord } from '@/hooks/ledger/useLastKnownRecord';
import { useLedger } from '@/hooks/ledger/useLedger';
import { useLedgerQuery } from '@/hooks/ledger/useLedgerQuery';
import { useLanguage } from '@/i18n/useLanguage';
import type { StackScreenProps } from '@/navigation/types';
import { CustomerForm } from '../customerForm/CustomerForm';
import { EntryForm } from '../entryForm/EntryForm';
import { toEntryFormInput } from '../entryForm/entryFormModel';

/** Opens a rejected change in its form. Saving it removes it from "Needs attention". */
export function CorrectChangeScreen({ navigation, route }: StackScreenProps<'CorrectChange'>) {
  const { recordId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const { resubmitRejectedEntry } = useLedger();
  const changeQuery = useLedgerQuery(
    ['rejectedChange', recordId],
    async (ledger) =>
      ledger.getStatus().rejectedChanges.find(({ record }) => record.id === recordId) ?? null
  );
  const change = useLastKnownRecord(changeQuery.data);

  if (!change) {
    return (
      <RecordFallbackScreen
        title={t('ledger.attention.title')}
        missingMessage={t('ledger.attention.empty')}
        query={changeQuery}
      />
    );
  }

  if (change.kind === 'customer') {
    return <CustomerForm customerId={recordId} draft={change.record} onSaved={navigation.goBack} />;
  }

  return (
    <EntryForm
      entryId={recordId}
      defaultValues={toEntryFormInput(change.record, language)}
      saveEntry={(values) => resubmitRejectedEntry(recordId, values)}
    />
  );
}
