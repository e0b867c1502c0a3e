import type { Language } from '@domain/language';
import { type Poisha, poishaSchema } from '@domain/money';
import { z } from 'zod';
import type { CallbackVerifier } from './callback';
import { defineOptionalField, providerTextSchema } from './resultFields';

export const WALLET_CURRENCY = 'BDT';

export interface CheckoutOrder {
  reference: string;
  amount: Poisha;
  currency: typeof WALLET_CURRENCY;
  language: Language;
  /** The path on this server to which the gateway returns the browser, whatever the outcome. */
  returnPath: string;
  /** The path on this server to which the gateway posts its callback. */
  callbackPath: string;
}

export const checkoutSessionSchema = z.object({
  /** The gateway's own id. A gateway that has none can repeat our reference. */
  sessionId: z.string().min(1),
  checkoutUrl: z.url({ protocol: /^https?$/ }),
});

type CheckoutSession = z.output<typeof checkoutSessionSchema>;

interface CheckoutQuery {
  reference: string;
  sessionId: string;
}

/** In `paid`, copy the three checked fields from the gateway's response, never from the query. */
export const checkoutResultSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('paid'),
    reference: z.string(),
    currency: z.string(),
    /** What the user paid, before the gateway's fees. */
    grossAmount: poishaSchema,
    providerRef: defineOptionalField(providerTextSchema),
  }),
  z.object({ status: z.literal('unpaid') }),
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('failed'), reason: z.enum(['declined', 'cancelled', 'expired']) }),
]);

export type CheckoutResult = z.output<typeof checkoutResultSchema>;

export interface CheckoutProvider extends CallbackVerifier {
  /** How long after its creation an `unpaid` checkout expires as failed. */
  readonly unpaidFinalAfterMs: number;
  createSession(order: CheckoutOrder, signal: AbortSignal): Promise<CheckoutSession>;
  /** A gateway that needs a capture call makes it here. Calls can repeat and overlap. */
  queryPayment(query: CheckoutQuery, signal: AbortSignal): Promise<CheckoutResult>;
}
