import { emptyResponseSchema } from '@domain/contracts/common';
import { CHECKOUT_RETURN_URL } from '@domain/contracts/payments';
import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { RequestError } from '../http/errors';
import { createRouter, defineJsonResponses } from '../http/router';
import { verifiedCallbackSchema } from '../providers/callback';
import { callProvider } from '../providers/callProvider';
import { refreshPayment, requeryAfterCallback } from './requery';
import { findTransactionByReference } from './transactionStore';

const TRANSACTION_KIND_BY_PROVIDER = { airtime: 'recharge', bills: 'bill', checkout: 'topup' };

const callbackRoute = createRoute({
  method: 'post',
  path: '/callbacks/{provider}',
  summary: "Verify a provider's callback, then query that provider about the payment",
  request: { params: z.object({ provider: z.enum(['airtime', 'bills', 'checkout']) }) },
  responses: defineJsonResponses(emptyResponseSchema),
});

export const providerRoutes = createRouter().openapi(callbackRoute, async (context) => {
  const { dependencies } = context.var;
  const { provider } = context.req.valid('param');
  const callback = {
    headers: context.req.raw.headers,
    query: new URL(context.req.url).searchParams,
    rawBody: Buffer.from(await context.req.arrayBuffer()),
  };
  const verifiedCallback = await callProvider(
    dependencies.logger,
    `verify ${provider} callback`,
    verifiedCallbackSchema,
    () => dependencies.providers[provider].verifyCallback(callback)
  );
  if (verifiedCallback === null) {
    throw new RequestError('invalid_signature', 'The callback is not verified');
  }

  const transaction = await findTransactionByReference(
    dependencies.database.executor,
    verifiedCallback.reference
  );
  if (transaction?.kind !== TRANSACTION_KIND_BY_PROVIDER[provider]) {
    throw new RequestError('not_found', `No ${provider} payment has this reference`);
  }
  await requeryAfterCallback(dependencies, transaction);
  return context.json({}, 200);
});

// Gateways return the browser by a redirect or a form post. Neither is evidence of payment.
providerRoutes.on(['GET', 'POST'], '/checkout-return/:reference{[A-Z0-9]+}', async (context) => {
  const { dependencies } = context.var;
  const topup = await findTransactionByReference(
    dependencies.database.executor,
    context.req.param('reference')
  );
  if (topup?.kind === 'topup') await refreshPayment(dependencies, topup);
  return context.redirect(CHECKOUT_RETURN_URL, 303);
});
