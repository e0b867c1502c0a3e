import { MINUTE_MS, SECOND_MS } from '../duration';
import { type Poisha, convertTakaToPoisha, toPoisha } from '../money';

/** Both ends are inclusive. */
export interface AmountRange {
  minAmount: Poisha;
  maxAmount: Poisha;
}

export const TOPUP_RANGE: AmountRange = {
  minAmount: convertTakaToPoisha(10),
  maxAmount: convertTakaToPoisha(25_000),
};

export const RECHARGE_RANGE: AmountRange = {
  minAmount: convertTakaToPoisha(10),
  maxAmount: convertTakaToPoisha(1000),
};

export const MAX_SERVICE_CHARGE = convertTakaToPoisha(1000);
export const MAX_SAVED_PAYEE_COUNT = 100;

/** The same target and amount within this window needs an extra confirmation. */
export const DUPLICATE_WINDOW_MS = 2 * MINUTE_MS;

/** The shortest interval between two provider queries that a client can prompt. */
export const REFRESH_THROTTLE_MS = 2 * SECOND_MS;

/** The intersection of the product's range and the operator's. */
export function getRechargeRange(operator: AmountRange): AmountRange {
  return {
    minAmount: toPoisha(Math.max(RECHARGE_RANGE.minAmount, operator.minAmount)),
    maxAmount: toPoisha(Math.min(RECHARGE_RANGE.maxAmount, operator.maxAmount)),
  };
}

export function isAmountInRange(amount: Poisha, { minAmount, maxAmount }: AmountRange): boolean {
  return amount >= minAmount && amount <= maxAmount;
}
