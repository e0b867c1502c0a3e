import { changesQuerySchema, changesResponseSchema } from '@domain/contracts/changes';
import { definePrivateRoute } from '../accounts/privateRoute';
import { createRouter, defineJsonResponses } from '../http/router';
import { waitForChanges } from './waitForChanges';

const pollRoute = definePrivateRoute({
  method: 'get',
  path: '/changes',
  summary: 'Wait until the wallet, the ledger or the notifications change',
  request: { query: changesQuerySchema },
  responses: defineJsonResponses(changesResponseSchema),
});

export const changeRoutes = createRouter().openapi(pollRoute, async (context) => {
  const { dependencies, session } = context.var;
  const { cursor } = context.req.valid('query');
  const { signal } = context.req.raw;
  return context.json(await waitForChanges(dependencies, session, cursor, signal), 200);
});
