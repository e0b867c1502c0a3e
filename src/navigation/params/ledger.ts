export type LedgerTabParams = {
  Ledger: { filter?: 'due' | 'advance' | 'settled' } | undefined;
};

export type LedgerStackParams = {
  CustomerForm: { customerId?: string; name?: string } | undefined;
  CustomerDetail: { customerId: string };
  EntryForm: { customerId: string; type: 'credit' | 'payment'; entryId?: string };
  NeedsAttention: undefined;
};
