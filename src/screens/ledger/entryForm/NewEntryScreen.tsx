import { useState } from 'react';
import { useLedger } from '@/hooks/ledger/useLedger';
import type { StackScreenProps } from '@/navigation/types';
import { EntryForm } from './EntryForm';

export function NewEntryScreen({ route }: StackScreenProps<'EntryForm'>) {
  const { customerId, type } = route.params;
  const ledger = useLedger();
  const [entryId] = useState(ledger.createId);

  return (
    <EntryForm
      entryId={entryId}
      defaultValues={{ customerId, type, amount: '', date: ledger.getToday(), note: '' }}
      saveEntry={(values) => ledger.saveEntry({ ...values, id: entryId })}
    />
  );
}
