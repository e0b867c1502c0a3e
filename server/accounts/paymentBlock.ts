import type { PaymentBlock } from '@domain/contracts/accounts';
import { RequestError } from '../http/errors';
import type { UserRow } from './tables';

type PaymentRestrictions = Pick<UserRow, 'status' | 'paymentsHeldUntil'>;

export function getPaymentBlock(
  { status, paymentsHeldUntil }: PaymentRestrictions,
  now: Date
): PaymentBlock | null {
  if (status === 'locked') return { reason: 'frozen', until: null };
  if (status === 'deletionRequested') return { reason: 'deletionRequested', until: null };
  if (paymentsHeldUntil !== null && paymentsHeldUntil > now) {
    return { reason: 'passwordReset', until: paymentsHeldUntil.toISOString() };
  }
  return null;
}

export function assertPaymentsAllowed(restrictions: PaymentRestrictions, now: Date): void {
  const block = getPaymentBlock(restrictions, now);
  if (block === null) return;
  const { reason, until } = block;
  throw new RequestError('payments_blocked', `Payments are blocked: ${reason}`, {
    reason,
    ...(until !== null && { until }),
  });
}
