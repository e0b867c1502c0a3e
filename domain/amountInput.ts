import { parseDecimalTaka, isWholeTaka, type Poisha, formatDecimalTaka, sumPoisha } from './money';
import { normalizeNumericInput } from './text';

type AmountInputError =
  | 'amount_required'
  | 'amount_not_numeric'
  | 'amount_negative'
  | 'amount_misplaced_separator'
  | 'amount_too_many_decimals'
  | 'amount_too_large';

export type AmountInputResult =
  { success: true; amount: Poisha } | { success: false; error: AmountInputError };

/** Together these keep every sum a safe integer. Each form applies its own, lower maximum. */
const MAX_TAKA_DIGIT_COUNT = 10;
const MAX_TERM_COUNT = 1000;

const CURRENCY_PREFIX = /^(?:৳|tk\.?|taka|bdt|টাকা)\s*/i;
const CURRENCY_SUFFIX = /(?:৳|tk\.?|taka|bdt|টাকা)$/i;
/** The `/-` or `/=` written after an amount on a cash memo. */
const AMOUNT_TERMINATOR = /\/[-–—=]$/;
const MINUS_SIGN = /^[-−–—]/;
const GROUPED_DECIMAL = /^([\d,]*)(?:\.(\d*))?$/;
const THOUSANDS_GROUPING = /^[1-9]\d{0,2}(?:,\d{3})+$/;
const LAKH_GROUPING = /^[1-9]\d?(?:,\d{2})*,\d{3}$/;

function stripCurrency(text: string): string {
  return text
    .replace(CURRENCY_PREFIX, '')
    .replace(AMOUNT_TERMINATOR, '')
    .trim()
    .replace(CURRENCY_SUFFIX, '')
    .trim()
    .replace(AMOUNT_TERMINATOR, '')
    .trim();
}

function hasValidGrouping(integerPart: string): boolean {
  if (!integerPart.includes(',')) return true;
  return THOUSANDS_GROUPING.test(integerPart) || LAKH_GROUPING.test(integerPart);
}

function createFailure(error: AmountInputError): AmountInputResult {
  return { success: false, error };
}

/** Parses one typed amount. Ambiguous input, such as `12,50` or `1.005`, is an error. */
export function parseAmount(input: string): AmountInputResult {
  const text = stripCurrency(normalizeNumericInput(input));
  if (text === '') return createFailure('amount_required');
  if (MINUS_SIGN.test(text)) return createFailure('amount_negative');

  // A space between digits is a group separator, validated like a comma.
  const match = GROUPED_DECIMAL.exec(text.replace(/\s+/g, ','));
  if (!match || !/\d/.test(text)) return createFailure('amount_not_numeric');

  const [, integerPart = '', fractionPart = ''] = match;
  if (!hasValidGrouping(integerPart)) return createFailure('amount_misplaced_separator');
  if (fractionPart.length > 2) return createFailure('amount_too_many_decimals');

  const takaDigits = integerPart.replace(/,/g, '').replace(/^0+/, '');
  if (takaDigits.length > MAX_TAKA_DIGIT_COUNT) return createFailure('amount_too_large');
  return { success: true, amount: parseDecimalTaka(`${takaDigits || 0}.${fractionPart || 0}`) };
}

/** Parses an amount or a sum such as `120+45+30`. Empty terms, as in `120+`, are ignored. */
export function parseAmountSum(input: string): AmountInputResult {
  const terms = normalizeNumericInput(input)
    .split('+')
    .filter((term) => term.trim() !== '');
  if (terms.length === 0) return createFailure('amount_required');
  if (terms.length > MAX_TERM_COUNT) return createFailure('amount_too_large');

  const amounts: Poisha[] = [];
  for (const term of terms) {
    const result = parseAmount(term);
    if (!result.success) return result;
    amounts.push(result.amount);
  }
  return { success: true, amount: sumPoisha(amounts) };
}

/** The text that prefills an amount field: `500` or `19.90`. */
export function toAmountInput(amount: Poisha): string {
  const decimal = formatDecimalTaka(amount);
  return isWholeTaka(amount) ? decimal.slice(0, -'.00'.length) : decimal;
}
