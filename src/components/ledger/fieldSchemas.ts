import { createFieldSchema } from '@/components/auth/formSchemas';
import { createAmountFieldSchema } from '@/utils/amountFieldSchema';
import { noteSchema } from '@domain/contracts/common';
import { MAX_ENTRY_AMOUNT, MIN_ENTRY_AMOUNT } from '@domain/ledger/limits';

export const entryAmountFieldSchema = createAmountFieldSchema(
  { minAmount: MIN_ENTRY_AMOUNT, maxAmount: MAX_ENTRY_AMOUNT },
  { allowSum: true }
);

export const noteFieldSchema = createFieldSchema(noteSchema, {
  invalid: 'ledger.customerForm.tooLong',
});
