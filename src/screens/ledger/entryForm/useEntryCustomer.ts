import { useLedgerQuery } from '@/hooks/ledger/useLedgerQuery';
import { getBalanceBefore } from './entryFormModel';

/** The form's customer. Undefined while loading, and null if it is unknown or deleted. */
export function useEntryCustomer(customerId: string, entryId: string) {
  const { data } = useLedgerQuery(['entryCustomer', customerId, entryId], async (ledger) => {
    const [customer, storedEntry] = await Promise.all([
      ledger.findCustomer(customerId),
      ledger.findEntry(entryId),
    ]);
    return customer && { ...customer, balanceBefore: getBalanceBefore(customer, storedEntry) };
  });
  return data;
}
