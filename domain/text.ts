import type { Language } from './language';

const BANGLA_DIGITS = '০১২৩৪৫৬৭৮৯';

/** Bangla, Devanagari, Arabic-Indic, Persian and fullwidth digits. */
const NON_LATIN_DIGIT = /[\u09E6-\u09EF\u0966-\u096F\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;
const ZERO_CODE_POINTS_DESCENDING = [0xff10, 0x09e6, 0x0966, 0x06f0, 0x0660];

/** Soft hyphen, zero-width space, bidirectional controls, word joiner and byte order mark. */
const FORMAT_MARK = /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
export const ZERO_WIDTH_JOINERS = /\u200C|\u200D/g;
/** Left behind by an emoji next to a copied number. */
const VARIATION_SELECTOR = /[\uFE00-\uFE0F]/g;
const FULLWIDTH_ASCII = /[\uFF01-\uFF5E]/g;

/** Control characters other than tab and line feed, and unpaired surrogates. */
const UNSTORABLE_CHARACTER = /(?![\t\n])[\p{Cc}\p{Cs}]/gu;

export function toLatinDigits(text: string): string {
  return text.replace(NON_LATIN_DIGIT, (digit) => {
    const codePoint = digit.charCodeAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS_DESCENDING.find((zero) => zero <= codePoint);
    return zeroCodePoint === undefined ? digit : String(codePoint - zeroCodePoint);
  });
}

export function localizeDigits(value: string | number, language: Language): string {
  const text = String(value);
  if (language === 'en') return text;
  return text.replace(/\d/g, (digit) => BANGLA_DIGITS.charAt(Number(digit)));
}

/** Canonical form of a typed or pasted number, code or identifier. */
export function normalizeNumericInput(input: string): string {
  return toLatinDigits(input)
    .replace(FULLWIDTH_ASCII, (character) => character.normalize('NFKC'))
    .replace(FORMAT_MARK, '')
    .replace(ZERO_WIDTH_JOINERS, '')
    .replace(VARIATION_SELECTOR, '')
    .trim();
}

/**
 * Canonical form of free text, such as a note. ZWJ and ZWNJ are kept because they select Bangla
 * conjunct forms. NUL and unpaired surrogates are removed because PostgreSQL rejects them.
 */
export function normalizeText(input: string): string {
  const text = input
    .replace(/\r\n?/g, '\n')
    .replace(UNSTORABLE_CHARACTER, '')
    .replace(FORMAT_MARK, '')
    .normalize('NFC')
    .trim();
  const hasVisibleCharacter = text.replace(ZERO_WIDTH_JOINERS, '').trim() !== '';
  return hasVisibleCharacter ? text : '';
}

/** Canonical form of single-line text, such as a name. */
export function normalizeLine(input: string): string {
  return normalizeText(input).replace(/\s+/g, ' ');
}

/** Length in code points, which is how PostgreSQL counts characters. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
