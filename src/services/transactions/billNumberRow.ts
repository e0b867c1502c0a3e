import { getTranslator } from '@/i18n/i18n';
import type { LocalizedText } from '@domain/contracts/paymentCatalog';
import type { Language } from '@domain/language';

interface BillIdentifiers {
  /** What the user typed. Some billers call this the bill number too. */
  account: string;
  accountLabel: LocalizedText | undefined;
  /** What the biller returned. */
  billNumber: string | null;
}

/** The row for a fetched bill's own number. It repeats neither the account's label nor its value. */
export function getBillNumberRow(
  { account, accountLabel, billNumber }: BillIdentifiers,
  language: Language
) {
  const t = getTranslator(language);
  const label = t('receipts.billNumber');
  const isLabelTaken = accountLabel?.[language].toLowerCase() === label.toLowerCase();
  return {
    label: isLabelTaken ? t('receipts.invoiceNumber') : label,
    value: billNumber === account ? null : billNumber,
  };
}
