import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { ServerEnv } from '../dependencies';

/** Logs the route pattern only: URLs, headers and bodies contain personal data and secrets. */
export const logRequest = createMiddleware<ServerEnv>(async (context, next) => {
  const startTimeMs = performance.now();
  await next();
  context.var.dependencies.logger.info(
    {
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTimeMs),
    },
    'Request completed'
  );
});
