import type { Language } from '@domain/language';
import { formatPhone } from '@domain/phone';
import { localizeDigits } from '@domain/text';
import type { TransactionRow } from './tables';

const RECHARGE_WORD = { en: 'Recharge', bn: 'রিচার্জ' };
const BILL_WORD = { en: 'bill', bn: 'বিল' };

/** The note of a credit sale's ledger entry. The customer reads it on statements. */
export function formatCreditSaleNote(
  { kind, target, operatorOrBillerName }: TransactionRow,
  language: Language
): string {
  const words =
    kind === 'recharge'
      ? [RECHARGE_WORD[language], localizeDigits(formatPhone(target), language)]
      : [operatorOrBillerName?.[language], BILL_WORD[language], target];
  return words.join(' ');
}
