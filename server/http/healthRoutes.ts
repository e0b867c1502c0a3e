import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { RequestError } from './errors';
import { createRouter, defineJsonResponses } from './router';

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Check that the server can reach its database',
  responses: defineJsonResponses(z.object({ status: z.literal('ok') })),
});

export const healthRoutes = createRouter().openapi(healthRoute, async (context) => {
  const { database, logger } = context.var.dependencies;
  try {
    await database.pool.query('select 1');
  } catch (err) {
    logger.error({ err }, 'Health check failed');
    throw new RequestError('service_unavailable', 'The database is unreachable');
  }
  return context.json({ status: 'ok' as const }, 200);
});
