import {
  challengeResponseSchema,
  completeResetRequestSchema,
  sessionResponseSchema,
  startResetRequestSchema,
  verifyCodeRequestSchema,
  verifyResetResponseSchema,
} from '@domain/contracts/auth';
import { createRouter } from '../../http/router';
import { completePasswordReset, startPasswordReset, verifyResetCode } from '../passwordReset';
import { defineAuthRoute, getRequestOrigin } from './authRoute';

const startResetRoute = defineAuthRoute({
  path: '/auth/password-reset',
  summary: 'Start a password reset and send its code',
  body: startResetRequestSchema,
  response: challengeResponseSchema,
});

const verifyResetRoute = defineAuthRoute({
  path: '/auth/password-reset/verify',
  summary: 'Exchange the code for a reset token',
  body: verifyCodeRequestSchema,
  response: verifyResetResponseSchema,
});

const completeResetRoute = defineAuthRoute({
  path: '/auth/password-reset/complete',
  summary: 'Set the new password and sign in',
  body: completeResetRequestSchema,
  response: sessionResponseSchema,
});

export const passwordResetRoutes = createRouter()
  .openapi(startResetRoute, async (context) => {
    const body = context.req.valid('json');
    const origin = getRequestOrigin(context);
    return context.json(await startPasswordReset(context.var.dependencies, body, origin), 200);
  })
  .openapi(verifyResetRoute, async (context) => {
    const body = context.req.valid('json');
    return context.json(await verifyResetCode(context.var.dependencies, body), 200);
  })
  .openapi(completeResetRoute, async (context) => {
    const body = context.req.valid('json');
    return context.json(await completePasswordReset(context.var.dependencies, body), 200);
  });
