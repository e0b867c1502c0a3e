import type { RouteConfig } from '@hono/zod-openapi';
import { createMiddleware } from 'hono/factory';
import type { ServerEnv } from '../dependencies';
import { RequestError } from '../http/errors';
import { authenticateSession, type Session } from './authentication';
import { hashToken } from './secrets';

const BEARER_HEADER = /^Bearer +(\S+)$/i;

interface SessionEnv {
  Variables: ServerEnv['Variables'] & { session: Session };
}

const requireSession = createMiddleware<SessionEnv>(async (context, next) => {
  const token = BEARER_HEADER.exec(context.req.header('Authorization') ?? '')?.[1];
  if (token === undefined) throw new RequestError('unauthorized', 'Expected a bearer token');
  context.set('session', await authenticateSession(context.var.dependencies, hashToken(token)));
  await next();
});

/** `createRoute` for a route that needs a session, which its handler reads as `var.session`. */
export function definePrivateRoute<
  Path extends string,
  Config extends Omit<RouteConfig, 'path' | 'middleware' | 'security'> & { path: Path },
>(config: Config) {
  return { ...config, security: [{ bearerAuth: [] }], middleware: requireSession };
}
