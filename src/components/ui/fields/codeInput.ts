import { CODE_LENGTH } from '@domain/credentials';
import { normalizeNumericInput } from '@domain/text';

/** The code's digits in typed or pasted text, which may be a full SMS with other numbers in it. */
function extractCode(input: string): string {
  const digitRuns = normalizeNumericInput(input).match(/\d+/g) ?? [];
  const completeCode = digitRuns.find((digits) => digits.length === CODE_LENGTH);
  return completeCode ?? digitRuns.join('').slice(0, CODE_LENGTH);
}

/** The code after an edit. A pasted code, or a digit typed after a complete one, replaces it. */
export function getNextCode(currentCode: string, input: string): string {
  const addedCode = input.startsWith(currentCode)
    ? extractCode(input.slice(currentCode.length))
    : '';
  const isReplacement =
    addedCode.length === CODE_LENGTH || (currentCode.length === CODE_LENGTH && addedCode !== '');
  return isReplacement ? addedCode : extractCode(input);
}
