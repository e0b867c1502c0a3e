import { normalizeNumericInput } from '@domain/text';

export const CODE_LENGTH = 6;

/** The code's digits in typed or pasted text, which may be a whole SMS with other numbers in it. */
export function extractCode(input: string): string {
  const digitRuns = normalizeNumericInput(input).match(/\d+/g) ?? [];
  const completeCode = digitRuns.find((digits) => digits.length === CODE_LENGTH);
  return completeCode ?? digitRuns.join('').slice(0, CODE_LENGTH);
}
