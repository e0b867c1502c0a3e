import { MINUTE_MS } from '@domain/duration';
import type { Context } from 'hono';
import { createMiddleware } from 'hono/factory';
import type { z } from 'zod';
import type { ServerEnv } from '../../dependencies';
import { consumeRateLimit } from '../../http/rateLimit';
import { getClientAddress, getRequestLanguage } from '../../http/requestOrigin';
import { defineJsonBody, defineJsonResponses } from '../../http/router';
import type { RequestOrigin } from '../sendCode';

export function getRequestOrigin(context: Context<ServerEnv>): RequestOrigin {
  const { trustedProxyCount } = context.var.dependencies.settings;
  return {
    address: getClientAddress(context, trustedProxyCount),
    language: getRequestLanguage(context),
  };
}

const limitByAddress = createMiddleware<ServerEnv>(async (context, next) => {
  const { dependencies } = context.var;
  await consumeRateLimit(dependencies, {
    name: 'sign-in requests per address',
    subject: getRequestOrigin(context).address,
    maxCount: dependencies.settings.addressLimits.authRequestsPerMinute,
    windowMs: MINUTE_MS,
  });
  await next();
});

/** A JSON POST that needs no session, and is therefore rate-limited by client address. */
export function defineAuthRoute<
  Path extends string,
  Body extends z.ZodType,
  ResponseBody extends z.ZodType,
>({
  path,
  summary,
  body,
  response,
}: {
  path: Path;
  summary: string;
  body: Body;
  response: ResponseBody;
}) {
  return {
    method: 'post' as const,
    path,
    summary,
    middleware: limitByAddress,
    request: { body: defineJsonBody(body) },
    responses: defineJsonResponses(response),
  };
}
