import type { EntryType } from '@domain/contracts/ledger';
import type { BalanceStatus } from '@domain/ledger/balance';
import type { Poisha } from '@domain/money';

export interface CustomerPrefill {
  name?: string;
  phone?: string | null;
  /** Negative for an advance. */
  openingBalance?: Poisha;
}

export type LedgerTabParams = {
  Ledger: { filter?: BalanceStatus } | undefined;
};

export type LedgerStackParams = {
  CustomerDetail: { customerId: string };
  CustomerForm: CustomerPrefill | undefined;
  EditCustomer: { customerId: string };
  EntryForm: { customerId: string; type: EntryType };
  EditEntry: { entryId: string };
  NeedsAttention: undefined;
  CorrectChange: { recordId: string };
};
