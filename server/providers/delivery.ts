import { z } from 'zod';
import type { CallbackVerifier } from './callback';
import { defineOptionalField, providerTextSchema } from './resultFields';

/**
 * Return `failed` only if the provider states that it has not delivered and will not, or has
 * reversed a delivery: it refunds the wallet. A timeout, a 5xx and "reference already used" are
 * `pending`. A thrown error is treated as `pending` too.
 */
export const deliveryResultSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('success'),
    providerRef: defineOptionalField(providerTextSchema),
    meterTokens: defineOptionalField(z.array(providerTextSchema)),
  }),
  z.object({ status: z.literal('pending') }),
  z.object({
    status: z.literal('failed'),
    reason: z.enum(['declined', 'invalid_target', 'provider_unavailable']),
  }),
]);

export const deliveryQueryResultSchema = z.discriminatedUnion('status', [
  deliveryResultSchema,
  z.object({ status: z.literal('not_found') }),
]);

export type DeliveryResult = z.output<typeof deliveryResultSchema>;
type DeliveryQueryResult = z.output<typeof deliveryQueryResultSchema>;

/** What airtime and bill providers have in common. */
export interface DeliveryProvider<Order> extends CallbackVerifier {
  /** How long after the debit `not_found` is final. From then on it refunds the wallet. */
  readonly notFoundFinalAfterMs: number;
  /** Called at most once per reference, after the debit has committed. It must not retry. */
  sendPayment(order: Order, signal: AbortSignal): Promise<DeliveryResult>;
  queryPayment(reference: string, signal: AbortSignal): Promise<DeliveryQueryResult>;
}
