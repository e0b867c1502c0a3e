import { normalizeNumericInput } from './text';

const COUNTRY_CODE = '+880';
const SEPARATOR = /[\s().\-\u2010-\u2015\u2212]/g;

/** An optional country code, an optional trunk prefix 0, then the 10-digit subscriber number. */
const MOBILE_NUMBER = /^(?:(?:\+|00)?880)?0?(1\d{9})$/;
const ALLOCATED_MOBILE_RANGE = /^\+8801[3-9]/;
/** No landline begins with 01. */
const MOBILE_PREFIX = /^(?:\+8800?|0)1/;
const LANDLINE_OR_FOREIGN_NUMBER = /^\+?\d{5,15}$/;

function stripSeparators(input: string): string {
  return normalizeNumericInput(input).replace(/^tel:/i, '').replace(SEPARATOR, '');
}

/** Any 11-digit `01…` number in E.164, or null. A recharge accepts unallocated prefixes too. */
export function parseMobileNumber(input: string): string | null {
  const match = MOBILE_NUMBER.exec(stripSeparators(input));
  return match ? `${COUNTRY_CODE}${match[1]}` : null;
}

/** A number that can own an account (013 to 019) in E.164, or null. */
export function parseAccountPhone(input: string): string | null {
  const phone = parseMobileNumber(input);
  return phone !== null && ALLOCATED_MOBILE_RANGE.test(phone) ? phone : null;
}

/** A ledger customer's number: E.164 for a national mobile, otherwise the digits as dialled. */
export function parseContactPhone(input: string): string | null {
  const dialledNumber = stripSeparators(input).replace(/^00/, '+');
  if (!LANDLINE_OR_FOREIGN_NUMBER.test(dialledNumber)) return null;
  return parseMobileNumber(dialledNumber) ?? dialledNumber;
}

/** True for a number that begins like a national mobile but has too few or too many digits. */
export function isMistypedMobileNumber(input: string): boolean {
  return MOBILE_PREFIX.test(stripSeparators(input)) && parseMobileNumber(input) === null;
}

/** `+8801712345678` becomes `01712-345678`. Any other number is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+880(1\d{3})(\d{6})$/, '0$1-$2');
}

/** The digits after the country code and trunk prefix, of a complete or partly typed number. */
export function getSubscriberDigits(input: string): string {
  return stripSeparators(input).replace(/^(?:(?:\+|00)?880)?0?/, '');
}
