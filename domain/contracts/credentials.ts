import { z } from 'zod';
import {
  CODE_LENGTH,
  isValidPassword,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  normalizeDigitSecret,
  normalizePassword,
  PIN_LENGTH,
} from '../credentials';

/** Above `MAX_PASSWORD_LENGTH`, so that a mistyped password is wrong rather than malformed. */
const MAX_PASSWORD_INPUT_LENGTH = 1024;

function createDigitSecretSchema(digitCount: number) {
  return z
    .string()
    .overwrite(normalizeDigitSecret)
    .regex(new RegExp(`^\\d{${digitCount}}$`), `Expected ${digitCount} digits`);
}

export const pinSchema = createDigitSecretSchema(PIN_LENGTH);
export const codeSchema = createDigitSecretSchema(CODE_LENGTH);

export const passwordSchema = z
  .string()
  .min(1)
  .max(MAX_PASSWORD_INPUT_LENGTH, { abort: true })
  .overwrite(normalizePassword);

export const newPasswordSchema = passwordSchema.refine(
  isValidPassword,
  `Expected ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters with a letter and a digit`
);

/** Exactly one of the two is set. */
export interface Credential {
  pin?: string;
  password?: string;
}

/** Add a request's other fields with `credentialSchema.safeExtend()`. */
export const credentialSchema = z
  .object({ pin: pinSchema.optional(), password: passwordSchema.optional() })
  .refine(
    ({ pin, password }) => (pin === undefined) !== (password === undefined),
    'Expected exactly one of pin and password'
  );
