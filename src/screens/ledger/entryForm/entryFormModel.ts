import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { entryAmountFieldSchema, noteFieldSchema } from '@/components/ledger/fieldSchemas';
import { toAmountFieldText } from '@/utils/amountFieldText';
import { ENTRY_TYPES, type EntryRecord, type EntryType } from '@domain/contracts/ledger';
import type { Language } from '@domain/language';
import { getSignedAmount } from '@domain/ledger/balance';
import { addPoisha, type Poisha, subtractPoisha } from '@domain/money';

const MAX_SINGLE_LINE_NOTE_LENGTH = 32;

export const entryFormSchema = z.object({
  customerId: z.string(),
  type: z.enum(ENTRY_TYPES),
  amount: entryAmountFieldSchema,
  date: z.string(),
  note: noteFieldSchema,
});

export type EntryFormInput = z.input<typeof entryFormSchema>;
export type EntryFormValues = z.output<typeof entryFormSchema>;
export type EntryFormControl = Control<EntryFormInput, unknown, EntryFormValues>;

type EntryFields = Pick<EntryRecord, keyof EntryFormInput>;

export function toEntryFormInput(
  { customerId, type, amount, date, note }: EntryFields,
  language: Language
): EntryFormInput {
  return { customerId, type, amount: toAmountFieldText(amount, language), date, note: note ?? '' };
}

export function requiresMultilineInput(note: string): boolean {
  return note.length > MAX_SINGLE_LINE_NOTE_LENGTH || note.includes('\n');
}

/** The customer's balance without `storedEntry`, the version that the form replaces. */
export function getBalanceBefore(
  customer: { id: string; balance: Poisha },
  storedEntry: Pick<EntryRecord, 'customerId' | 'type' | 'amount'> | null
): Poisha {
  if (storedEntry?.customerId !== customer.id) return customer.balance;
  return subtractPoisha(customer.balance, getSignedAmount(storedEntry));
}

/** Null while the typed text is not an amount that can be saved. */
export function parseEntryAmount(amountText: string): Poisha | null {
  return entryAmountFieldSchema.safeParse(amountText).data ?? null;
}

export function getBalanceAfter(
  balanceBefore: Poisha,
  type: EntryType,
  amountText: string
): Poisha {
  const amount = parseEntryAmount(amountText);
  return amount === null
    ? balanceBefore
    : addPoisha(balanceBefore, getSignedAmount({ type, amount }));
}
