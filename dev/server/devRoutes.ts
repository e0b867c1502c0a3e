import { accountPhoneSchema } from '@domain/contracts/common';
import { DAY_MS } from '@domain/duration';
import { createRoute } from '@hono/zod-openapi';
import { createRouter, defineJsonBody, defineJsonResponses } from '@server/http/router';
import { runAllJobs } from '@server/jobs';
import { z } from 'zod';
import type { MovableClock } from './movableClock';
import type { SmsStandIn } from './smsStandIn';

const MAX_ADVANCE_MS = 3650 * DAY_MS;

const smsSchema = z.object({ id: z.string(), to: z.string(), text: z.string(), code: z.string() });

const listSmsRoute = createRoute({
  method: 'get',
  path: '/dev/sms',
  request: { query: z.object({ phone: accountPhoneSchema.optional() }) },
  responses: defineJsonResponses(z.object({ items: z.array(smsSchema) })),
});

const advanceClockRoute = createRoute({
  method: 'post',
  path: '/dev/clock',
  request: { body: defineJsonBody(z.object({ advanceMs: z.number().min(0).max(MAX_ADVANCE_MS) })) },
  responses: defineJsonResponses(z.object({ now: z.string() })),
});

export function createDevRoutes(clock: MovableClock, sms: SmsStandIn) {
  return createRouter()
    .openapi(listSmsRoute, (context) =>
      context.json({ items: sms.listMessages(context.req.valid('query').phone) }, 200)
    )
    .openapi(advanceClockRoute, async (context) => {
      clock.advance(context.req.valid('json').advanceMs);
      await runAllJobs(context.var.dependencies);
      return context.json({ now: clock.now().toISOString() }, 200);
    });
}
