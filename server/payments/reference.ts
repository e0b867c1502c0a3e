import { randomInt } from 'node:crypto';

const REFERENCE_PREFIX = 'DK';
const RANDOM_CHARACTER_COUNT = 10;

/** Omits characters that look or sound like another one, such as 0 and O, or M and N. */
const REFERENCE_ALPHABET = '23456789ACDEFHJKMPQRTUWXY';

export function generateReference(): string {
  const characters = Array.from({ length: RANDOM_CHARACTER_COUNT }, () =>
    REFERENCE_ALPHABET.charAt(randomInt(REFERENCE_ALPHABET.length))
  );
  return REFERENCE_PREFIX + characters.join('');
}
