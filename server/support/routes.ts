import { supportContactSchema } from '@domain/contracts/accounts';
import { createRoute } from '@hono/zod-openapi';
import { createRouter, defineJsonResponses } from '../http/router';

// Public, because a user who cannot sign in needs it most.
const supportContactRoute = createRoute({
  method: 'get',
  path: '/support-contact',
  summary: "Get support's phone number and email address",
  responses: defineJsonResponses(supportContactSchema),
});

export const supportRoutes = createRouter().openapi(supportContactRoute, (context) =>
  context.json(context.var.dependencies.settings.supportContact, 200)
);
