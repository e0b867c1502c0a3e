import type { CallbackVerifier } from './callback';

/**
 * Return `failed` only if the provider states that it has not delivered and will not, or has
 * reversed a delivery: it refunds the wallet. A timeout, a 5xx and "reference already used" are
 * `pending`. A thrown error is treated as `pending` too.
 */
export type DeliveryResult =
  | { status: 'success'; providerRef?: string; meterTokens?: string[] }
  | { status: 'pending' }
  | { status: 'failed'; reason: 'declined' | 'invalid_target' | 'provider_unavailable' };

type DeliveryQueryResult = DeliveryResult | { status: 'not_found' };

/** What airtime and bill providers have in common. */
export interface DeliveryProvider<Order> extends CallbackVerifier {
  /** How long after the debit `not_found` is final. From then on it refunds the wallet. */
  readonly notFoundFinalAfterMs: number;
  /** Called at most once per reference, after the debit has committed. It must not retry. */
  sendPayment(order: Order, signal: AbortSignal): Promise<DeliveryResult>;
  queryPayment(reference: string, signal: AbortSignal): Promise<DeliveryQueryResult>;
}
