import { z } from 'zod';
import type { TranslationKey } from '@/i18n/i18n';
import { parseAmount, parseAmountSum } from '@domain/amountInput';
import { isWholeTaka } from '@domain/money';
import type { AmountRange } from '@domain/payments/limits';

interface AmountFieldOptions {
  wholeTaka?: boolean;
  allowSum?: boolean;
}

/** Parses a typed amount to poisha. Its messages are the catalogue keys of `FormAmountField`. */
export function createAmountFieldSchema(
  { minAmount, maxAmount }: AmountRange,
  { wholeTaka = false, allowSum = false }: AmountFieldOptions = {}
) {
  return z.string().transform((text, context) => {
    function rejectInput(message: TranslationKey) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }

    const result = allowSum ? parseAmountSum(text) : parseAmount(text);
    if (!result.success) return rejectInput(`common.amountErrors.${result.error}`);
    if (result.amount < minAmount) return rejectInput('common.amountErrors.amount_below_minimum');
    if (result.amount > maxAmount) return rejectInput('common.amountErrors.amount_above_maximum');
    if (wholeTaka && !isWholeTaka(result.amount)) {
      return rejectInput('common.amountErrors.amount_not_whole');
    }
    return result.amount;
  });
}
