import type { ApiError, ErrorCode } from '@/api/errors/ApiError';
import type { Credential } from '@domain/contracts/credentials';
import { type Poisha, subtractPoisha, toPoisha } from '@domain/money';
import { TOPUP_RANGE } from '@domain/payments/limits';
import { getTotalCharge } from '@domain/payments/transactionRules';
import type { PaymentOrder } from './paymentOrder';
import type { SendOutcome, UnsentReason } from './paymentSender';

/** A credential is held in memory only in the steps whose button sends the payment again. */
type ConfirmationStep =
  | { name: 'ready' }
  | { name: 'credentialRejected'; error: ApiError }
  | { name: 'termsChanged'; error: ApiError }
  | { name: 'unsent'; reason: UnsentReason }
  | { name: 'duplicate'; credential: Credential; previousPaymentAt: string }
  | { name: 'outcomeUnknown'; credential: Credential }
  | { name: 'rejected'; error: ApiError };

export interface ConfirmationState {
  order: PaymentOrder;
  step: ConfirmationStep;
}

type UnsuccessfulOutcome = Exclude<SendOutcome, { status: 'accepted' | 'abandoned' }>;

const CREDENTIAL_ERROR_CODES: ErrorCode[] = [
  'wrong_pin',
  'wrong_password',
  'pin_disabled',
  'pin_not_set',
  'locked',
  'session_expired',
];

function applyRejection(
  order: PaymentOrder,
  credential: Credential,
  error: ApiError
): ConfirmationState {
  const { code, details } = error;
  switch (code) {
    case 'fee_changed':
      return {
        order: { ...order, fee: toPoisha(Number(details.fee)) },
        step: { name: 'termsChanged', error },
      };
    case 'bill_changed':
      return {
        order: {
          ...order,
          amount: toPoisha(Number(details.amount)),
          billNumber: String(details.billNumber),
          confirmDuplicate: false,
        },
        step: { name: 'termsChanged', error },
      };
    case 'duplicate_payment':
      return {
        order,
        step: { name: 'duplicate', credential, previousPaymentAt: String(details.createdAt) },
      };
    // The sheet derives the shortfall from the balance, so that it clears once money is added.
    case 'insufficient_balance':
      return { order, step: { name: 'ready' } };
    default:
      return {
        order,
        step: {
          name: CREDENTIAL_ERROR_CODES.includes(code) ? 'credentialRejected' : 'rejected',
          error,
        },
      };
  }
}

export function getStateAfterSend(
  order: PaymentOrder,
  credential: Credential,
  outcome: UnsuccessfulOutcome
): ConfirmationState {
  switch (outcome.status) {
    case 'rejected':
      return applyRejection(order, credential, outcome.error);
    case 'unsent':
      return { order, step: { name: 'unsent', reason: outcome.reason } };
    case 'outcomeUnknown':
      return { order, step: { name: 'outcomeUnknown', credential } };
  }
}

/** Null if `walletBalance` covers the order. `topupAmount` is the nearest amount Add Money takes. */
export function getShortfall(order: Pick<PaymentOrder, 'amount' | 'fee'>, walletBalance: Poisha) {
  const amount = subtractPoisha(getTotalCharge(order), walletBalance);
  if (amount <= 0) return null;
  const { minAmount, maxAmount } = TOPUP_RANGE;
  return { amount, topupAmount: toPoisha(Math.min(Math.max(amount, minAmount), maxAmount)) };
}
