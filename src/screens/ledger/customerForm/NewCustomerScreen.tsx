import { useState } from 'react';
import { useLedger } from '@/hooks/ledger/useLedger';
import type { StackScreenProps } from '@/navigation/types';
import { CustomerForm } from './CustomerForm';

export function NewCustomerScreen({ navigation, route }: StackScreenProps<'CustomerForm'>) {
  const [customerId] = useState(useLedger().createId);
  return (
    <CustomerForm
      isNew
      customerId={customerId}
      draft={route.params ?? {}}
      onSaved={() => navigation.replace('CustomerDetail', { customerId })}
    />
  );
}
