import { toAmountInput } from '@domain/amountInput';
import type { Language } from '@domain/language';
import type { Poisha } from '@domain/money';
import { localizeDigits } from '@domain/text';

export function toAmountFieldText(amount: Poisha | undefined, language: Language): string {
  return amount === undefined ? '' : localizeDigits(toAmountInput(amount), language);
}
