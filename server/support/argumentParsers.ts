import { parseAmount } from '@domain/amountInput';
import { normalizeDigitSecret } from '@domain/credentials';
import type { Poisha } from '@domain/money';
import { parseAccountPhone } from '@domain/phone';
import { InvalidArgumentError } from 'commander';
import { type LoggedPayment, loggedPaymentSchema } from '../payments/paymentLog';

const METER_TOKEN = /^(\d{20})+$/;

export function parsePhoneArgument(input: string): string {
  const phone = parseAccountPhone(input);
  if (phone === null) throw new InvalidArgumentError('Expected a number such as 01712345678.');
  return phone;
}

export function parseAmountArgument(input: string): Poisha {
  const result = parseAmount(input);
  if (!result.success) throw new InvalidArgumentError('Expected taka, such as 1250.50.');
  return result.amount;
}

export function parseReferenceArgument(input: string): string {
  return normalizeDigitSecret(input).toUpperCase();
}

export function parseLogLineArgument(input: string): LoggedPayment {
  try {
    return loggedPaymentSchema.parse(JSON.parse(input).payment);
  } catch {
    throw new InvalidArgumentError('Expected a complete "Payment created" log line.');
  }
}

export function appendMeterToken(input: string, previousTokens: string[] = []): string[] {
  const token = normalizeDigitSecret(input);
  if (!METER_TOKEN.test(token)) throw new InvalidArgumentError('Expected a multiple of 20 digits.');
  return [...previousTokens, token];
}
