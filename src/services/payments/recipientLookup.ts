import type { Payee, RecentNumber } from '@domain/contracts/payees';
import type { Operator } from '@domain/contracts/paymentCatalog';
import { detectOperator } from '@domain/operatorDetection';
import { getSubscriberDigits, parseMobileNumber } from '@domain/phone';

const MAX_SUGGESTION_COUNT = 8;

export interface NumberSources {
  payees: readonly Payee[];
  recentNumbers: readonly RecentNumber[];
}

export interface NumberSuggestion {
  phone: string;
  name?: string;
}

/** What the account's history knows about the typed number. */
export function lookUpNumber(phoneInput: string, { payees, recentNumbers }: NumberSources) {
  const phone = parseMobileNumber(phoneInput);
  return {
    payee: payees.find(({ kind, target }) => kind === 'recharge' && target === phone),
    lastRecharge: recentNumbers.find((recentNumber) => recentNumber.phone === phone),
  };
}

/** Numbers are portable, so the saved or last successful operator outranks the prefix. */
export function inferOperator(
  phoneInput: string,
  operators: readonly Operator[],
  sources: NumberSources
): Operator | undefined {
  const { payee, lastRecharge } = lookUpNumber(phoneInput, sources);
  const knownCode = payee?.operatorOrBiller ?? lastRecharge?.operator;
  return operators.find(({ code }) => code === knownCode) ?? detectOperator(phoneInput, operators);
}

/** The user's own number, then saved numbers, then recent ones, that contain the typed digits. */
export function suggestNumbers(
  phoneInput: string,
  ownNumber: NumberSuggestion,
  { payees, recentNumbers }: NumberSources
): NumberSuggestion[] {
  if (parseMobileNumber(phoneInput) !== null) return [];

  const digits = getSubscriberDigits(phoneInput);
  const candidates: NumberSuggestion[] = [
    ownNumber,
    ...payees
      .filter(({ kind }) => kind === 'recharge')
      .map(({ target, nickname }) => ({ phone: target, name: nickname })),
    ...recentNumbers.map(({ phone }) => ({ phone })),
  ];
  return candidates
    .filter(({ phone }) => getSubscriberDigits(phone).includes(digits))
    .filter(
      ({ phone }, index, matches) => matches.findIndex((match) => match.phone === phone) === index
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
