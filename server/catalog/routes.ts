import { billerListSchema, operatorListSchema } from '@domain/contracts/paymentCatalog';
import { definePrivateRoute } from '../accounts/privateRoute';
import { createRouter, defineJsonResponses } from '../http/router';
import { listBillers, listOperators } from './catalog';

const operatorListRoute = definePrivateRoute({
  method: 'get',
  path: '/operators',
  summary: 'List the active operators',
  responses: defineJsonResponses(operatorListSchema),
});

const billerListRoute = definePrivateRoute({
  method: 'get',
  path: '/billers',
  summary: 'List the active billers',
  responses: defineJsonResponses(billerListSchema),
});

export const catalogRoutes = createRouter()
  .openapi(operatorListRoute, async (context) => {
    const items = await listOperators(context.var.dependencies.database.executor);
    return context.json({ items }, 200);
  })
  .openapi(billerListRoute, async (context) => {
    const items = await listBillers(context.var.dependencies.database.executor);
    return context.json({ items }, 200);
  });
