import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { createFieldSchema } from '@/components/auth/formSchemas';
import type { CustomerPrefill } from '@/navigation/params/ledger';
import { createAmountFieldSchema } from '@/utils/amountFieldSchema';
import { toAmountFieldText } from '@/utils/amountFieldText';
import { nameSchema } from '@domain/contracts/common';
import { customerChangeSchema, type CustomerRecord, ENTRY_TYPES } from '@domain/contracts/ledger';
import type { Language } from '@domain/language';
import { MAX_ENTRY_AMOUNT } from '@domain/ledger/limits';
import { toAbsolutePoisha, ZERO_POISHA } from '@domain/money';
import { formatPhone, isMistypedMobileNumber, parseContactPhone } from '@domain/phone';
import { localizeDigits, normalizeLine } from '@domain/text';
import { noteFieldSchema } from './fieldSchemas';

const openingAmountFieldSchema = z
  .string()
  .transform((text) => normalizeLine(text) || '0')
  .pipe(
    createAmountFieldSchema(
      { minAmount: ZERO_POISHA, maxAmount: MAX_ENTRY_AMOUNT },
      { allowSum: true }
    )
  );

export const customerFormSchema = z.object({
  name: createFieldSchema(nameSchema, {
    empty: 'ledger.customerForm.nameRequired',
    invalid: 'ledger.customerForm.tooLong',
  }),
  phone: createFieldSchema(customerChangeSchema.shape.phone, {
    invalid: 'common.phoneErrors.invalidContact',
  }).refine((phone) => !isMistypedMobileNumber(phone ?? ''), 'common.phoneErrors.invalidMobile'),
  note: noteFieldSchema,
  promisedDate: z.string().nullable(),
  openingAmount: openingAmountFieldSchema,
  openingType: z.enum(ENTRY_TYPES),
});

export type CustomerFormInput = z.input<typeof customerFormSchema>;
export type CustomerFormValues = z.output<typeof customerFormSchema>;
export type CustomerFormControl = Control<CustomerFormInput, unknown, CustomerFormValues>;
export type CustomerDraft = CustomerPrefill &
  Partial<Pick<CustomerRecord, 'note' | 'promisedDate'>>;

export function toCustomerFormInput(draft: CustomerDraft, language: Language): CustomerFormInput {
  const { openingBalance = ZERO_POISHA } = draft;
  return {
    name: draft.name ?? '',
    phone: localizeDigits(formatPhone(draft.phone ?? ''), language),
    note: draft.note ?? '',
    promisedDate: draft.promisedDate ?? null,
    openingAmount:
      openingBalance === 0 ? '' : toAmountFieldText(toAbsolutePoisha(openingBalance), language),
    openingType: openingBalance < 0 ? 'payment' : 'credit',
  };
}

/** Uses `search` as the phone if it parses as one, and otherwise as the name. */
export function toCustomerPrefill(search: string): CustomerPrefill {
  const phone = parseContactPhone(search);
  if (phone) return { phone };
  const name = normalizeLine(search);
  return name ? { name } : {};
}
