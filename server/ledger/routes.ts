import { syncRequestSchema, syncResponseSchema } from '@domain/contracts/ledger';
import { compress } from 'hono/compress';
import { definePrivateRoute } from '../accounts/privateRoute';
import { createRouter, defineJsonBody, defineJsonResponses } from '../http/router';
import { syncLedger } from './syncLedger';

const syncRoute = definePrivateRoute({
  method: 'post',
  path: '/sync/ledger',
  summary: 'Send ledger changes and receive what changed since the cursor',
  request: { body: defineJsonBody(syncRequestSchema) },
  responses: defineJsonResponses(syncResponseSchema),
});

export const ledgerRoutes = createRouter();

ledgerRoutes.use(syncRoute.path, compress());
ledgerRoutes.openapi(syncRoute, async (context) => {
  const { dependencies, session } = context.var;
  return context.json(await syncLedger(dependencies, session, context.req.valid('json')), 200);
});
