import { normalizeLine, toLatinDigits, ZERO_WIDTH_JOINERS } from '../text';

/** Spellings that look the same and that Unicode normalisation leaves distinct. */
const A_WITH_VOWEL_SIGN_AA = /\u0985\u09BE/g;
const LEGACY_KHANDA_TA = /\u09A4\u09CD\u200D/g;
const LATIN_DIACRITIC = /[\u0300-\u036F]/g;

/** Folds letter case, accents, the script of digits and Bangla encoding variants. */
export function toSearchKey(text: string): string {
  const foldedText = toLatinDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(LATIN_DIACRITIC, '')
    .replace(LEGACY_KHANDA_TA, 'ৎ')
    .replace(ZERO_WIDTH_JOINERS, '')
    .replace(A_WITH_VOWEL_SIGN_AA, 'আ');
  return normalizeLine(foldedText);
}
