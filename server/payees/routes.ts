import { emptyResponseSchema, idSchema } from '@domain/contracts/common';
import {
  payeeListSchema,
  payeeResponseSchema,
  recentNumberListSchema,
  recentNumberQuerySchema,
  savePayeeRequestSchema,
} from '@domain/contracts/payees';
import { z } from 'zod';
import { definePrivateRoute } from '../accounts/privateRoute';
import { createRouter, defineJsonBody, defineJsonResponses } from '../http/router';
import { listPayees } from './listPayees';
import { listRecentNumbers } from './recentNumbers';
import { deletePayee, savePayee } from './savePayee';

const paramsSchema = z.object({ id: idSchema });

const listRoute = definePrivateRoute({
  method: 'get',
  path: '/payees',
  summary: 'List saved numbers and bill accounts',
  responses: defineJsonResponses(payeeListSchema),
});

const saveRoute = definePrivateRoute({
  method: 'post',
  path: '/payees',
  summary: 'Save a number or a bill account',
  request: { body: defineJsonBody(savePayeeRequestSchema) },
  responses: defineJsonResponses(payeeResponseSchema),
});

const editRoute = definePrivateRoute({
  method: 'put',
  path: '/payees/{id}',
  summary: 'Edit a saved number or bill account',
  request: { params: paramsSchema, body: defineJsonBody(savePayeeRequestSchema) },
  responses: defineJsonResponses(payeeResponseSchema),
});

const deleteRoute = definePrivateRoute({
  method: 'delete',
  path: '/payees/{id}',
  summary: 'Delete a saved number or bill account',
  request: { params: paramsSchema },
  responses: defineJsonResponses(emptyResponseSchema),
});

const recentNumbersRoute = definePrivateRoute({
  method: 'get',
  path: '/recent-numbers',
  summary: 'List recharged numbers, each with its last successful operator and amount',
  request: { query: recentNumberQuerySchema },
  responses: defineJsonResponses(recentNumberListSchema),
});

export const payeeRoutes = createRouter()
  .openapi(listRoute, async (context) => {
    const { dependencies, session } = context.var;
    return context.json({ items: await listPayees(dependencies, session.userId) }, 200);
  })
  .openapi(saveRoute, async (context) => {
    const { dependencies, session } = context.var;
    const payee = await savePayee(dependencies, session.userId, context.req.valid('json'));
    return context.json({ payee }, 200);
  })
  .openapi(editRoute, async (context) => {
    const { dependencies, session } = context.var;
    const { id } = context.req.valid('param');
    const payee = await savePayee(dependencies, session.userId, context.req.valid('json'), id);
    return context.json({ payee }, 200);
  })
  .openapi(deleteRoute, async (context) => {
    const { executor } = context.var.dependencies.database;
    await deletePayee(executor, context.var.session.userId, context.req.valid('param').id);
    return context.json({}, 200);
  })
  .openapi(recentNumbersRoute, async (context) => {
    const { executor } = context.var.dependencies.database;
    const { search } = context.req.valid('query');
    const items = await listRecentNumbers(executor, context.var.session.userId, search);
    return context.json({ items }, 200);
  });
