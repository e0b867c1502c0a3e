import { syncRequestSchema, syncResponseSchema } from '@domain/contracts/ledger';
import { definePrivateRoute } from '../accounts/privateRoute';
import { createRouter, defineJsonBody, defineJsonResponses } from '../http/router';
import { gzipResponse } from './gzipResponse';
import { syncLedger } from './syncLedger';

const syncRoute = definePrivateRoute({
  method: 'post',
  path: '/sync/ledger',
  summary: 'Send ledger changes and receive what changed since the cursor',
  request: { body: defineJsonBody(syncRequestSchema) },
  responses: defineJsonResponses(syncResponseSchema),
});

export const ledgerRoutes = createRouter();

ledgerRoutes.use(syncRoute.path, gzipResponse);
ledgerRoutes.openapi(syncRoute, async (context) => {
  const { dependencies, session } = context.var;
  return context.json(await syncLedger(dependencies, session, context.req.valid('json')), 200);
});
