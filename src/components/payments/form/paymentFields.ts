import { z } from 'zod';
import { createFieldSchema } from '@/components/auth/formSchemas';
import type { CreditSale } from '@/services/payments/paymentOrder';
import { createAmountFieldSchema } from '@/utils/amountFieldSchema';
import { toAmountFieldText } from '@/utils/amountFieldText';
import { parseAmount } from '@domain/amountInput';
import { mobileNumberSchema } from '@domain/contracts/common';
import type { Biller } from '@domain/contracts/paymentCatalog';
import type { Language } from '@domain/language';
import { type Poisha, ZERO_POISHA } from '@domain/money';
import { parseBillAccount } from '@domain/payments/billAccount';
import { type AmountRange, MAX_SERVICE_CHARGE } from '@domain/payments/limits';
import { formatPhone } from '@domain/phone';
import { localizeDigits } from '@domain/text';

export const mobileNumberFieldSchema = createFieldSchema(mobileNumberSchema, {
  empty: 'common.phoneErrors.required',
  invalid: 'common.phoneErrors.invalidMobile',
});

export function createBillAccountFieldSchema(biller: Biller) {
  const accountSchema = z
    .string()
    .transform((text) => parseBillAccount(text, biller))
    .pipe(z.string());
  return createFieldSchema(accountSchema, {
    empty: 'payments.bill.accountRequired',
    invalid: 'payments.bill.accountInvalid',
  });
}

export const creditSaleFieldsSchema = z.object({
  customer: z.object({ id: z.string(), name: z.string() }).nullable(),
  serviceCharge: z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(createAmountFieldSchema({ minAmount: ZERO_POISHA, maxAmount: MAX_SERVICE_CHARGE })),
});

export function createRechargeSchema(range: AmountRange) {
  return creditSaleFieldsSchema.extend({
    phone: mobileNumberFieldSchema,
    amount: createAmountFieldSchema(range, { wholeTaka: true }),
  });
}

export type CreditSaleInput = z.input<typeof creditSaleFieldsSchema>;

export function toCreditSaleInput(
  sale: CreditSale | undefined,
  language: Language
): CreditSaleInput {
  return {
    customer: sale ? { id: sale.customerId, name: sale.customerName } : null,
    serviceCharge: sale?.serviceCharge ? toAmountFieldText(sale.serviceCharge, language) : '',
  };
}

export function toCreditSale({
  customer,
  serviceCharge,
}: z.output<typeof creditSaleFieldsSchema>): CreditSale | undefined {
  return customer
    ? { customerId: customer.id, customerName: customer.name, serviceCharge }
    : undefined;
}

/** Null for text that is not an amount yet. */
export function parseOptionalAmount(text: string): Poisha | null {
  const result = parseAmount(text);
  return result.success ? result.amount : null;
}

/** Omits the leading 0, because the field shows `+880` before the text. */
export function toPhoneFieldText(phone: string, language: Language): string {
  return localizeDigits(formatPhone(phone).replace(/^0/, ''), language);
}
