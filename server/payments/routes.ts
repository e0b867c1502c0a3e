import { idSchema } from '@domain/contracts/common';
import {
  billFetchRequestSchema,
  billFetchResponseSchema,
  billPaymentRequestSchema,
  IDEMPOTENCY_KEY_HEADER,
  idempotencyKeySchema,
  paymentResponseSchema,
  rechargeRequestSchema,
  resolveKeyRequestSchema,
  resolveKeyResponseSchema,
  topupRequestSchema,
  topupResponseSchema,
} from '@domain/contracts/payments';
import { HOUR_MS } from '@domain/duration';
import { z } from 'zod';
import type { Session } from '../accounts/authentication';
import { definePrivateRoute } from '../accounts/privateRoute';
import { verifyCredential } from '../accounts/verifyCredential';
import { consumeRateLimit } from '../http/rateLimit';
import { createRouter, defineJsonBody, defineJsonResponses } from '../http/router';
import { fetchBill } from './billLookup';
import { payBill } from './bills';
import { resolvePaymentKey } from './idempotency';
import type { PaymentContext } from './makePayment';
import { providerRoutes } from './providerRoutes';
import { payRecharge } from './recharges';
import { refreshPayment } from './requery';
import { serializePaymentState, serializeTransaction } from './serialization';
import { startTopup } from './topups';
import { getPaymentState, getTransaction } from './transactionStore';

/** A fetched bill shows its holder's name, so one account must not be able to enumerate them. */
const BILL_FETCH_LIMIT = { name: 'bill fetch', maxCount: 300, windowMs: HOUR_MS };

const paymentHeadersSchema = z.object({ [IDEMPOTENCY_KEY_HEADER]: idempotencyKeySchema });

const rechargeRoute = definePrivateRoute({
  method: 'post',
  path: '/recharges',
  summary: 'Recharge a prepaid number',
  request: { headers: paymentHeadersSchema, body: defineJsonBody(rechargeRequestSchema) },
  responses: defineJsonResponses(paymentResponseSchema),
});

const billFetchRoute = definePrivateRoute({
  method: 'post',
  path: '/bills/fetch',
  summary: 'Fetch the bill that is due on an account',
  request: { body: defineJsonBody(billFetchRequestSchema) },
  responses: defineJsonResponses(billFetchResponseSchema),
});

const billPaymentRoute = definePrivateRoute({
  method: 'post',
  path: '/bills',
  summary: 'Pay a bill',
  request: { headers: paymentHeadersSchema, body: defineJsonBody(billPaymentRequestSchema) },
  responses: defineJsonResponses(paymentResponseSchema),
});

const topupRoute = definePrivateRoute({
  method: 'post',
  path: '/wallet/topups',
  summary: 'Open a checkout that adds money to the wallet',
  request: { headers: paymentHeadersSchema, body: defineJsonBody(topupRequestSchema) },
  responses: defineJsonResponses(topupResponseSchema),
});

const resolveKeyRoute = definePrivateRoute({
  method: 'post',
  path: '/payments/resolve',
  summary: 'Return the payment made with an idempotency key, or void the key',
  request: { body: defineJsonBody(resolveKeyRequestSchema) },
  responses: defineJsonResponses(resolveKeyResponseSchema),
});

const refreshRoute = definePrivateRoute({
  method: 'post',
  path: '/transactions/{id}/refresh',
  summary: 'Query the provider about an unsettled payment, subject to a throttle',
  request: { params: z.object({ id: idSchema }) },
  responses: defineJsonResponses(paymentResponseSchema),
});

function toPaymentContext(
  { userId, language }: Session,
  headers: z.output<typeof paymentHeadersSchema>
): PaymentContext {
  return { userId, language, idempotencyKey: headers[IDEMPOTENCY_KEY_HEADER] };
}

export const paymentRoutes = createRouter()
  .openapi(rechargeRoute, async (context) => {
    const { dependencies, session } = context.var;
    const request = context.req.valid('json');
    await verifyCredential(dependencies, session.userId, request);
    const paymentContext = toPaymentContext(session, context.req.valid('header'));
    const state = await payRecharge(dependencies, paymentContext, request);
    return context.json(serializePaymentState(state), 200);
  })
  .openapi(billFetchRoute, async (context) => {
    const { dependencies, session } = context.var;
    await consumeRateLimit(dependencies, { ...BILL_FETCH_LIMIT, subject: session.userId });
    const bill = await fetchBill(dependencies, context.req.valid('json'));
    return context.json({ bill }, 200);
  })
  .openapi(billPaymentRoute, async (context) => {
    const { dependencies, session } = context.var;
    const request = context.req.valid('json');
    await verifyCredential(dependencies, session.userId, request);
    const paymentContext = toPaymentContext(session, context.req.valid('header'));
    const state = await payBill(dependencies, paymentContext, request);
    return context.json(serializePaymentState(state), 200);
  })
  .openapi(topupRoute, async (context) => {
    const { dependencies, session } = context.var;
    const paymentContext = toPaymentContext(session, context.req.valid('header'));
    const topup = await startTopup(dependencies, paymentContext, context.req.valid('json').amount);
    if (topup.checkoutUrl === null) throw new Error(`Top-up ${topup.id} has no checkoutUrl`);
    return context.json(
      { transaction: serializeTransaction(topup), checkoutUrl: topup.checkoutUrl },
      200
    );
  })
  .openapi(resolveKeyRoute, async (context) => {
    const { dependencies, session } = context.var;
    const key = { userId: session.userId, ...context.req.valid('json') };
    return context.json(await resolvePaymentKey(dependencies, key), 200);
  })
  .openapi(refreshRoute, async (context) => {
    const { dependencies, session } = context.var;
    const { executor } = dependencies.database;
    const key = { userId: session.userId, ...context.req.valid('param') };
    await refreshPayment(dependencies, await getTransaction(executor, key));
    return context.json(serializePaymentState(await getPaymentState(executor, key.id)), 200);
  })
  .route('/', providerRoutes);
