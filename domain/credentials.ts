import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration';
import { countCharacters, normalizeNumericInput } from './text';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 64;
export const PIN_LENGTH = 4;
export const CODE_LENGTH = 6;

/** Applies separately to the password, the PIN and the code of each challenge. */
export const MAX_FAILED_ATTEMPT_COUNT = 5;
export const LOCKOUT_DURATION_MS = 15 * MINUTE_MS;

export const CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const RESEND_INTERVAL_MS = MINUTE_MS;
export const MAX_RESEND_COUNT = 3;

export const SESSION_LIFETIME_MS = 30 * DAY_MS;
export const RESET_PAYMENT_HOLD_MS = 24 * HOUR_MS;

export const PASSWORD_RULES = ['length', 'letter', 'digit'] as const;

type PasswordRule = (typeof PASSWORD_RULES)[number];

/** Keyboards encode some Bangla letters as one code point and others as two. */
export function normalizePassword(password: string): string {
  return password.normalize('NFC');
}

/** Canonical form of a typed or pasted PIN or code: Latin digits without separators. */
export function normalizeDigitSecret(input: string): string {
  return normalizeNumericInput(input).replace(/[\s-]/g, '');
}

/** Which rules `password` satisfies. Letters and digits of any script count. */
export function checkPasswordRules(password: string): Record<PasswordRule, boolean> {
  const length = countCharacters(normalizePassword(password));
  return {
    length: length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH,
    letter: /\p{L}/u.test(password),
    digit: /\p{Nd}/u.test(password),
  };
}

export function isValidPassword(password: string): boolean {
  return Object.values(checkPasswordRules(password)).every(Boolean);
}
