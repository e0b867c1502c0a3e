import type { Language } from '@domain/language';
import type { Poisha } from '@domain/money';
import type { CallbackVerifier } from './callback';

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

interface CheckoutSession {
  /** The gateway's own id. A gateway that has none can repeat our reference. */
  sessionId: string;
  checkoutUrl: string;
}

interface CheckoutQuery {
  reference: string;
  sessionId: string;
}

/** In `paid`, copy the three checked fields from the gateway's answer, never from the query. */
export type CheckoutResult =
  | {
      status: 'paid';
      reference: string;
      currency: string;
      /** What the user paid, before the gateway's fees. */
      grossAmount: Poisha;
      providerRef?: string;
    }
  | { status: 'unpaid' }
  | { status: 'pending' }
  | { status: 'failed'; reason: 'declined' | 'cancelled' | 'expired' };

export interface CheckoutProvider extends CallbackVerifier {
  /** How long after its creation an `unpaid` checkout expires as failed. */
  readonly unpaidFinalAfterMs: number;
  createSession(order: CheckoutOrder, signal: AbortSignal): Promise<CheckoutSession>;
  /** A gateway that needs a capture call makes it here. Calls can repeat and overlap. */
  queryPayment(query: CheckoutQuery, signal: AbortSignal): Promise<CheckoutResult>;
}
