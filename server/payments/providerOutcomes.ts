import { addMilliseconds } from '@domain/duration';
import type { ServerDependencies } from '../dependencies';
import { callProvider } from '../providers/callProvider';
import { type CheckoutResult, checkoutResultSchema, WALLET_CURRENCY } from '../providers/checkout';
import { deliveryQueryResultSchema, type DeliveryResult } from '../providers/delivery';
import type { TransactionRow } from './tables';
import type { PaymentOutcome } from './transitions';

type PaidCheckout = Extract<CheckoutResult, { status: 'paid' }>;

/** Null if the payment's state is still unknown. */
export function toDeliveryOutcome(result: DeliveryResult | null): PaymentOutcome | null {
  return result?.status === 'pending' ? null : result;
}

async function queryDelivery(
  { providers, clock, logger }: ServerDependencies,
  { kind, reference, createdAt }: TransactionRow
): Promise<PaymentOutcome | null> {
  const provider = kind === 'recharge' ? providers.airtime : providers.bills;
  // Evaluated before the query: a slow response describes the time at which it was requested.
  const isNotFoundFinal = addMilliseconds(createdAt, provider.notFoundFinalAfterMs) <= clock.now();
  const result = await callProvider(
    logger,
    `query ${reference}`,
    deliveryQueryResultSchema,
    (signal) => provider.queryPayment(reference, signal)
  );
  if (result?.status !== 'not_found') return toDeliveryOutcome(result);
  return isNotFoundFinal ? { status: 'failed', reason: 'not_received' } : null;
}

function matchesTopup(result: PaidCheckout, topup: TransactionRow): boolean {
  return (
    result.reference === topup.reference &&
    result.currency === WALLET_CURRENCY &&
    result.grossAmount === topup.amount
  );
}

async function queryCheckout(
  { providers: { checkout }, clock, logger }: ServerDependencies,
  topup: TransactionRow
): Promise<PaymentOutcome | null> {
  const { reference, createdAt, checkoutSessionId } = topup;
  const isUnpaidFinal = addMilliseconds(createdAt, checkout.unpaidFinalAfterMs) <= clock.now();
  const result = await callProvider(logger, `query ${reference}`, checkoutResultSchema, (signal) =>
    checkout.queryPayment({ reference, sessionId: checkoutSessionId ?? reference }, signal)
  );
  switch (result?.status) {
    case 'paid':
      return matchesTopup(result, topup)
        ? { status: 'success', providerRef: result.providerRef }
        : { status: 'mismatch' };
    case 'unpaid':
      return isUnpaidFinal ? { status: 'failed', reason: 'expired' } : null;
    default:
      return result;
  }
}

/** Queries the provider about a payment. Null if the response establishes nothing. */
export function queryOutcome(
  dependencies: ServerDependencies,
  transaction: TransactionRow
): Promise<PaymentOutcome | null> {
  return transaction.kind === 'topup'
    ? queryCheckout(dependencies, transaction)
    : queryDelivery(dependencies, transaction);
}
