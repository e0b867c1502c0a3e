import type { Biller } from '../contracts/paymentCatalog';
import { normalizeNumericInput } from '../text';

const WHITESPACE = /\s/g;
const DASH = /[\u2010-\u2015\u2212]/g;
const SEPARATOR = /[-.,/#()]/g;

/**
 * The canonical form of a typed or pasted bill identifier, or null if the biller cannot have it.
 * Leading zeros are significant. Punctuation is significant only in a user name.
 */
export function parseBillAccount(
  input: string,
  { accountFormat, accountPattern }: Pick<Biller, 'accountFormat' | 'accountPattern'>
): string | null {
  const text = normalizeNumericInput(input.normalize('NFKC'))
    .replace(WHITESPACE, '')
    .replace(DASH, '-');
  const account =
    accountFormat === 'username' ? text.toLowerCase() : text.replace(SEPARATOR, '').toUpperCase();
  return new RegExp(accountPattern).test(account) ? account : null;
}
