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
