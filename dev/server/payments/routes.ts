import { readFile } from 'node:fs/promises';
import { RequestError } from '@server/http/errors';
import type { CheckoutOrder } from '@server/providers/checkout';
import { Hono } from 'hono';
import { z } from 'zod';
import { PROVIDER_OUTCOMES } from '../../providerOutcomes';
import { renderCheckoutPage, renderExpiredPage, renderReturnPage } from './checkoutPage';
import { CHECKOUT_OUTCOMES, type CheckoutStandIn } from './checkoutStandIn';
import { CHECKOUT_FONT_PATH } from './checkoutStyles';
import type { OutcomeSettings } from './outcomeSettings';

const FONT_FILE = 'assets/fonts/NotoSansBengali-Medium.ttf';

const providerSettingSchema = z.object({
  outcome: z.enum(PROVIDER_OUTCOMES),
  target: z.string().optional(),
});
const checkoutOutcomeSchema = z.object({ outcome: z.enum(CHECKOUT_OUTCOMES) });

function parseBody<Schema extends z.ZodType>(schema: Schema, body: unknown): z.output<Schema> {
  const result = schema.safeParse(body);
  if (!result.success) throw new RequestError('invalid_request', z.prettifyError(result.error));
  return result.data;
}

/** The payment stand-ins' controls and the hosted checkout page. */
export function createPaymentDevRoutes(
  outcomeSettings: OutcomeSettings,
  checkout: CheckoutStandIn
) {
  async function completeCheckout(order: CheckoutOrder, body: unknown) {
    checkout.recordOutcome(order.reference, parseBody(checkoutOutcomeSchema, body).outcome);
    await checkout.sendCallback(order);
  }

  return new Hono()
    .get('/dev/providers', (context) => context.json({ outcome: outcomeSettings.getOutcome() }))
    .post('/dev/providers', async (context) => {
      const body: unknown = await context.req.json().catch(() => null);
      const { outcome, target } = parseBody(providerSettingSchema, body);
      outcomeSettings.setOutcome(outcome, target);
      return context.json({});
    })
    .post('/dev/checkout/:reference', async (context) => {
      const order = checkout.findOrder(context.req.param('reference'));
      if (!order) throw new RequestError('not_found', 'No checkout has this reference');
      await completeCheckout(order, await context.req.json().catch(() => null));
      return context.json({});
    })
    .get('/dev/checkout/:reference', (context) => {
      const order = checkout.findOrder(context.req.param('reference'));
      return order
        ? context.html(renderCheckoutPage(order))
        : context.html(renderExpiredPage(), 404);
    })
    .post('/dev/checkout/:reference/submit', async (context) => {
      const order = checkout.findOrder(context.req.param('reference'));
      if (!order) return context.html(renderExpiredPage(), 404);
      await completeCheckout(order, await context.req.parseBody());
      return context.html(renderReturnPage(order.language, order.returnPath));
    })
    .get(CHECKOUT_FONT_PATH, async (context) => {
      const headers = { 'Content-Type': 'font/ttf', 'Cache-Control': 'max-age=86400' };
      return context.body(new Uint8Array(await readFile(FONT_FILE)), 200, headers);
    });
}
