import { useState } from 'react';
import { useLedger } from '@/hooks/ledger/useLedger';
import { useToday } from '@/hooks/ledger/useToday';
import type { StackScreenProps } from '@/navigation/types';
import { EntryForm } from './EntryForm';

export function NewEntryScreen({ route }: StackScreenProps<'EntryForm'>) {
  const { customerId, type } = route.params;
  const ledger = useLedger();
  const today = useToday();
  const [entryId] = useState(ledger.createId);

  return (
    <EntryForm
      entryId={entryId}
      defaultValues={{ customerId, type, amount: '', date: today, note: '' }}
      saveEntry={(values) => ledger.saveEntry({ ...values, id: entryId })}
    />
  );
}
