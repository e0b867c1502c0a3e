import { z } from 'zod';
import type { Language } from './language';
import { localizeDigits } from './text';

const POISHA_PER_TAKA = 100;
const DECIMAL_TAKA = /^(-?)(\d+)(?:\.(\d{1,2}))?$/;

export const poishaSchema = z.int().brand<'Poisha'>();

/** An integer number of poisha: 10000 is ৳100. */
export type Poisha = z.output<typeof poishaSchema>;

export function toPoisha(value: number): Poisha {
  if (!Number.isSafeInteger(value)) throw new RangeError('A poisha value must be a safe integer');
  // Negative zero would otherwise be formatted with a minus sign.
  return (value === 0 ? 0 : value) as Poisha;
}

export const ZERO_POISHA = toPoisha(0);

export function convertTakaToPoisha(wholeTaka: number): Poisha {
  return toPoisha(wholeTaka * POISHA_PER_TAKA);
}

export function addPoisha(left: Poisha, right: Poisha): Poisha {
  return toPoisha(left + right);
}

export function subtractPoisha(left: Poisha, right: Poisha): Poisha {
  return toPoisha(left - right);
}

export function sumPoisha(amounts: readonly Poisha[]): Poisha {
  return amounts.reduce(addPoisha, ZERO_POISHA);
}

export function toAbsolutePoisha(amount: Poisha): Poisha {
  return toPoisha(Math.abs(amount));
}

export function isWholeTaka(amount: Poisha): boolean {
  return amount % POISHA_PER_TAKA === 0;
}

/** Parses an ungrouped decimal such as PostgreSQL's `-1250.50`, without floating point. */
export function parseDecimalTaka(decimal: string): Poisha {
  const match = DECIMAL_TAKA.exec(decimal);
  if (!match) throw new RangeError('decimal must be digits with at most 2 decimal places');
  const [, sign, takaDigits, poishaDigits = ''] = match;
  return toPoisha(Number(`${sign}${takaDigits}${poishaDigits.padEnd(2, '0')}`));
}

function splitDigits(amount: Poisha) {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return { takaDigits: digits.slice(0, -2), poishaDigits: digits.slice(-2) };
}

/** The inverse of `parseDecimalTaka`, always with 2 decimal places. */
export function formatDecimalTaka(amount: Poisha): string {
  const { takaDigits, poishaDigits } = splitDigits(amount);
  return `${amount < 0 ? '-' : ''}${takaDigits}.${poishaDigits}`;
}

function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
}

/** Formats a count or other plain number with lakh grouping: `1,00,000`. */
export function formatNumber(value: number, language: Language): string {
  return localizeDigits(String(value).replace(/\d+/, groupDigits), language);
}

interface TakaFormatOptions {
  /** Keeps `.00`, as receipts and statements do. */
  alwaysShowPoisha?: boolean;
}

/**
 * Formats with lakh grouping: `৳1,23,45,678.50`. `Intl` is not used because no locale gives this
 * form in both scripts, and Hermes's locale data differs between phones.
 */
export function formatTaka(
  amount: Poisha,
  language: Language,
  { alwaysShowPoisha = false }: TakaFormatOptions = {}
): string {
  const { takaDigits, poishaDigits } = splitDigits(amount);
  const groupedTaka = groupDigits(takaDigits);
  const fraction = alwaysShowPoisha || !isWholeTaka(amount) ? `.${poishaDigits}` : '';
  return localizeDigits(`${amount < 0 ? '−' : ''}৳${groupedTaka}${fraction}`, language);
}
