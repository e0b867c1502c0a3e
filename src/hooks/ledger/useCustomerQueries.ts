import { findDeletedCustomer } from '@/storage/ledger/tombstoneQueries';
import { splitChangesByKind } from '@/store/ledgerQueueSlice';
import { useLedgerQuery } from './useLedgerQuery';

export function useLedgerTotals() {
  return useLedgerQuery(['totals'], (ledger) => ledger.getTotals());
}

/** `data` is null if there is no `customerId`, or if the customer is unknown or deleted. */
export function useCustomer(customerId: string | null | undefined) {
  return useLedgerQuery(['customer', customerId], async (ledger) =>
    customerId ? ledger.findCustomer(customerId) : null
  );
}

/** Also finds a customer that was deleted, or that the server rejected. */
export function useLastKnownCustomer(customerId: string) {
  return useLedgerQuery(['lastKnownCustomer', customerId], async (ledger) => {
    const rejectedCustomers = splitChangesByKind(ledger.getStatus().rejectedChanges).customers;
    return (
      (await ledger.findCustomer(customerId)) ??
      (await ledger.runQuery((executor) => findDeletedCustomer(executor, customerId))) ??
      rejectedCustomers.find(({ id }) => id === customerId) ??
      null
    );
  });
}
