import { z } from 'zod';
import { SERVER_ERROR_CODES } from '../errors/errorCodes';
import { LANGUAGES } from '../language';
import { parseAccountPhone, parseContactPhone, parseMobileNumber } from '../phone';
import { countCharacters, normalizeLine, normalizeText } from '../text';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
export const MAX_REQUEST_BODY_BYTES = 1024 * 1024;

// ISO 8601 permits years that PostgreSQL rejects (0000) or that `Date` misparses (0001 to 0099).
const hasSupportedYear = (isoText: string) => isoText >= '1900' && isoText < '9999';
const UNSUPPORTED_YEAR_MESSAGE = 'Expected a year from 1900 to 9998';

/** Lower case, so that an id compares equal to the one PostgreSQL returns. */
export const idSchema = z.guid().toLowerCase();
export const languageSchema = z.enum(LANGUAGES);
export const dateSchema = z.iso.date().refine(hasSupportedYear, UNSUPPORTED_YEAR_MESSAGE);
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, UNSUPPORTED_YEAR_MESSAGE);

/** Text that is normalised first and then limited to `maxLength` code points. */
export function createTextSchema(maxLength: number, normalize = normalizeLine) {
  return z
    .string()
    .overwrite(normalize)
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `Expected at most ${maxLength} characters`
    );
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH, normalizeText);

function createPhoneSchema(parsePhone: (input: string) => string | null, message: string) {
  return z
    .string()
    .overwrite((input) => parsePhone(input) ?? input)
    .refine((phone) => parsePhone(phone) !== null, message);
}

export const accountPhoneSchema = createPhoneSchema(
  parseAccountPhone,
  'Expected a Bangladeshi mobile number with a prefix from 013 to 019'
);
export const mobileNumberSchema = createPhoneSchema(
  parseMobileNumber,
  'Expected an 11-digit mobile number that starts with 01'
);
export const contactPhoneSchema = createPhoneSchema(
  parseContactPhone,
  'Expected a phone number of 5 to 15 digits'
);

export const emptyResponseSchema = z.object({});

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(SERVER_ERROR_CODES),
      message: z.string(),
      /** Values that the app's message for `code` needs, such as `retryAfterSeconds`. */
      details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.output<typeof errorResponseSchema>;
export type ErrorDetails = NonNullable<ErrorResponse['error']['details']>;
