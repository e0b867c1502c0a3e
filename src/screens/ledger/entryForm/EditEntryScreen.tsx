import { useTranslation } from 'react-i18next';
import { RecordFallbackScreen } from '@/components/ledger/RecordFallbackScreen';
import { useLastKnownRecord } from '@/hooks/ledger/useLastKnownRecord';
import { useLedger } from '@/hooks/ledger/useLedger';
import { useLedgerQuery } from '@/hooks/ledger/useLedgerQuery';
import { useLanguage } from '@/i18n/useLanguage';
import type { StackScreenProps } from '@/navigation/types';
import { CreditSaleCard } from './CreditSaleCard';
import { EntryActions } from './EntryActions';
import { EntryForm } from './EntryForm';
import { toEntryFormInput } from './entryFormModel';

export function EditEntryScreen({ navigation, route }: StackScreenProps<'EditEntry'>) {
  const { entryId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const { saveEntry } = useLedger();
  const entryQuery = useLedgerQuery(['entry', entryId], (ledger) => ledger.findEntry(entryId));
  const entry = useLastKnownRecord(entryQuery.data);

  if (!entry) {
    return (
      <RecordFallbackScreen
        title={t('ledger.entryForm.title')}
        missingMessage={t('ledger.entryForm.missing')}
        query={entryQuery}
      />
    );
  }

  const { amount, transactionId } = entry;
  return (
    <EntryForm
      entryId={entryId}
      defaultValues={toEntryFormInput(entry, language)}
      fixedAmount={
        transactionId !== null && <CreditSaleCard amount={amount} transactionId={transactionId} />
      }
      saveEntry={(values) => saveEntry({ ...values, id: entryId })}
      renderActions={(allowLeaving) => (
        <EntryActions
          entry={entry}
          onDeleted={() => {
            allowLeaving();
            navigation.goBack();
          }}
        />
      )}
    />
  );
}
