import { toLatinDigits } from '../text';

const ROW_OF_20_DIGITS = /\d{1,20}/g;
const GROUP_OF_4_DIGITS = /\d{4}(?=\d)/g;

/**
 * One row for each entry on the meter's keypad, in order: `1234 5678 9012 3456 7890`.
 * The digits are Latin in both languages, as on the keypad.
 */
export function formatMeterTokenRows(tokens: readonly string[]): string[] {
  return tokens
    .flatMap((token) => toLatinDigits(token).replace(/\D/g, '').match(ROW_OF_20_DIGITS) ?? [])
    .map((row) => row.replace(GROUP_OF_4_DIGITS, '$& '));
}
