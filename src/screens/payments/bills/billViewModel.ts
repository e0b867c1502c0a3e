import { z } from 'zod';
import {
  createBillAccountFieldSchema,
  creditSaleFieldsSchema,
} from '@/components/payments/form/paymentFields';
import type { TranslationKey } from '@/i18n/i18n';
import { createAmountFieldSchema } from '@/utils/amountFieldSchema';
import type { Payee } from '@domain/contracts/payees';
import { BILL_CATEGORIES, type BillCategory, type Biller } from '@domain/contracts/paymentCatalog';
import { addMonths, type CalendarDate, getMonth } from '@domain/dates';
import { toSearchKey } from '@domain/ledger/searchKey';

const BILL_MONTH_COUNT = 24;

interface BillerFilter {
  search: string;
  category: BillCategory | 'all';
  getCategoryLabel: (category: BillCategory) => string;
}

/** Each word of the search must occur in the biller's category or its name in either language. */
export function groupBillers(
  billers: readonly Biller[],
  { search, category, getCategoryLabel }: BillerFilter
) {
  const words = toSearchKey(search).split(' ');
  const matches = billers.filter((biller) => {
    const { en, bn } = biller.localizedName;
    const searchKey = toSearchKey(
      [en, bn, biller.category, getCategoryLabel(biller.category)].join('|')
    );
    return words.every((word) => searchKey.replace(/ /g, '').includes(word));
  });

  return (category === 'all' ? BILL_CATEGORIES : [category])
    .map((groupCategory) => ({
      category: groupCategory,
      billers: matches.filter((biller) => biller.category === groupCategory),
    }))
    .filter((group) => group.billers.length > 0);
}

export function getBillerMode({ fetchSupported, prepaid }: Biller) {
  if (fetchSupported) return 'fetched';
  return prepaid ? 'prepaid' : 'typed';
}

/** Newest first, beginning with the month of `today`. */
export function listBillMonths(today: CalendarDate): string[] {
  return Array.from({ length: BILL_MONTH_COUNT }, (_, index) => getMonth(addMonths(today, -index)));
}

/** A fetch shows whether last month is due. Nothing checks a typed bill, so its user must choose. */
export function getDefaultBillMonth(biller: Biller, today: CalendarDate): string {
  return biller.monthRequired && biller.fetchSupported ? getMonth(addMonths(today, -1)) : '';
}

/** The payment that a monthly bill with a typed amount has already had this month. */
export function findPaymentThisMonth(biller: Biller, payee: Payee | undefined) {
  return getBillerMode(biller) === 'typed' && payee?.paidThisMonth ? payee.lastPayment : null;
}

/** False if the user must first see the bill, choose its month or learn that it is paid. */
export function canSkipForm(biller: Biller, payee: Payee | undefined): boolean {
  return !biller.fetchSupported && !biller.monthRequired && !findPaymentThisMonth(biller, payee);
}

export function createBillSchema(biller: Biller) {
  return creditSaleFieldsSchema.extend({
    account: createBillAccountFieldSchema(biller),
    month: z
      .string()
      .min(biller.monthRequired ? 1 : 0, 'payments.bill.monthRequired' satisfies TranslationKey),
    // A fetched bill fixes the amount.
    amount: biller.fetchSupported
      ? z.string().transform(() => undefined)
      : createAmountFieldSchema(biller),
  });
}
