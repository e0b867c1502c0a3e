import type { z } from 'zod';
import {
  type CustomerChange,
  customerChangeSchema,
  type EntryChange,
  entryChangeSchema,
} from '@domain/contracts/ledger';
import { getSignedAmount } from '@domain/ledger/balance';
import { createTimestamp } from '@domain/ledger/conflicts';
import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import type { StoredEntry } from '@/storage/ledger/entryQueries';
import { LedgerError } from '@/storage/ledger/LedgerError';
import type { LedgerChange } from '@/store/ledgerQueueSlice';

export type CustomerInput = Pick<CustomerChange, 'id' | 'name' | 'phone' | 'note' | 'promisedDate'>;
export type EntryInput = Pick<
  EntryChange,
  'id' | 'customerId' | 'type' | 'amount' | 'date' | 'note'
>;

/** Applies the server's own validation and normalisation, so both sides store the same values. */
function parseChange<Change>(schema: z.ZodType<Change>, input: object): Change {
  const result = schema.safeParse(input);
  if (!result.success) throw new LedgerError('invalid_record');
  return result.data;
}

export function buildCustomerChange(
  input: CustomerInput & Partial<CustomerChange>,
  replaced: StoredCustomer | null,
  nowMs: number
) {
  const change = parseChange(customerChangeSchema, {
    deleted: false,
    ...input,
    updatedAt: createTimestamp(nowMs, replaced),
  });
  const record = {
    ...change,
    phone: change.phone || null,
    note: change.note || null,
    promisedDate: change.promisedDate ?? null,
  };
  return { kind: 'customer', record, ...(replaced && { isEdit: true }) } satisfies LedgerChange;
}

export function buildEntryChange(
  input: EntryInput & Partial<EntryChange>,
  replaced: StoredEntry | null,
  nowMs: number
) {
  const updatedAt = createTimestamp(nowMs, replaced);
  const { createdAt = updatedAt, transactionId = null } = replaced ?? input;
  const change = parseChange(entryChangeSchema, { deleted: false, ...input, createdAt, updatedAt });
  return {
    kind: 'entry',
    record: { ...change, note: change.note || null, transactionId },
    ...(replaced && { replacedAmount: getSignedAmount(replaced) }),
  } satisfies LedgerChange;
}
