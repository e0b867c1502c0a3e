import { MINUTE_MS } from '@domain/duration';
import type { CheckoutOrder, CheckoutProvider, CheckoutResult } from '@server/providers/checkout';
import type { CallbackSigner } from './callbackSigner';
import { deriveDigits } from './derivedValues';

export const CHECKOUT_OUTCOMES = ['success', 'failed', 'pending', 'cancelled'] as const;

type CheckoutOutcome = (typeof CHECKOUT_OUTCOMES)[number];

export interface CheckoutStandIn extends CheckoutProvider {
  findOrder(reference: string): CheckoutOrder | undefined;
  /** Records what the payer did. A paid checkout stays paid. */
  recordOutcome(reference: string, outcome: CheckoutOutcome): void;
  sendCallback(order: CheckoutOrder): Promise<void>;
}

function toCheckoutResult(
  { reference, currency, amount }: CheckoutOrder,
  outcome: CheckoutOutcome
): CheckoutResult {
  if (outcome === 'pending') return { status: 'pending' };
  if (outcome === 'failed') return { status: 'failed', reason: 'declined' };
  if (outcome === 'cancelled') return { status: 'failed', reason: 'cancelled' };
  const providerRef = `C${deriveDigits(reference, 12)}`;
  return { status: 'paid', reference, currency, grossAmount: amount, providerRef };
}

export function createCheckoutStandIn(
  signer: CallbackSigner,
  getServerUrl: () => string
): CheckoutStandIn {
  const orders = new Map<string, CheckoutOrder>();
  const outcomes = new Map<string, CheckoutOutcome>();
  return {
    unpaidFinalAfterMs: 30 * MINUTE_MS,
    verifyCallback: signer.verifyCallback,

    async createSession(order) {
      orders.set(order.reference, order);
      const checkoutUrl = `${getServerUrl()}/dev/checkout/${order.reference}`;
      return { sessionId: order.reference, checkoutUrl };
    },

    async queryPayment({ sessionId }) {
      const order = orders.get(sessionId);
      const outcome = outcomes.get(sessionId);
      return order && outcome ? toCheckoutResult(order, outcome) : { status: 'unpaid' };
    },

    findOrder: (reference) => orders.get(reference),

    recordOutcome(reference, outcome) {
      if (outcomes.get(reference) !== 'success') outcomes.set(reference, outcome);
    },

    async sendCallback({ reference, callbackPath }) {
      const request = signer.createCallbackRequest(reference);
      const response = await fetch(getServerUrl() + callbackPath, request);
      await response.arrayBuffer();
    },
  };
}
