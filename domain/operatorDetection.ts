import { getSubscriberDigits } from './phone';

const PREFIX_LENGTH = 3;

/** Matches the first 3 digits after the country code. `input` may be partly typed. */
export function detectOperator<Operator extends { prefixes: readonly string[] }>(
  input: string,
  operators: readonly Operator[]
): Operator | undefined {
  const prefix = getSubscriberDigits(input).slice(0, PREFIX_LENGTH);
  return operators.find((operator) => operator.prefixes.includes(prefix));
}
