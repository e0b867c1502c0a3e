import {
  challengeResponseSchema,
  loginRequestSchema,
  loginResponseSchema,
  phoneCheckRequestSchema,
  phoneCheckResponseSchema,
  registerRequestSchema,
  resendCodeRequestSchema,
  sessionResponseSchema,
  verifyCodeRequestSchema,
} from '@domain/contracts/auth';
import { createRouter } from '../../http/router';
import { resendCode } from '../sendCode';
import { signInWithCode, signInWithPassword, startRegistration } from '../signIn';
import { findUserByPhone } from '../users';
import { defineAuthRoute, getRequestOrigin } from './authRoute';

const phoneCheckRoute = defineAuthRoute({
  path: '/auth/phone-check',
  summary: 'Check whether a number has an account',
  body: phoneCheckRequestSchema,
  response: phoneCheckResponseSchema,
});

const registerRoute = defineAuthRoute({
  path: '/auth/register',
  summary: 'Start a registration and send its code',
  body: registerRequestSchema,
  response: challengeResponseSchema,
});

const loginRoute = defineAuthRoute({
  path: '/auth/login',
  summary: 'Sign in, or send a code if the device is not trusted',
  body: loginRequestSchema,
  response: loginResponseSchema,
});

const resendCodeRoute = defineAuthRoute({
  path: '/auth/otp/send',
  summary: "Replace a challenge's code and send it",
  body: resendCodeRequestSchema,
  response: challengeResponseSchema,
});

const verifyCodeRoute = defineAuthRoute({
  path: '/auth/otp/verify',
  summary: 'Verify a code, trust the device and sign in',
  body: verifyCodeRequestSchema,
  response: sessionResponseSchema,
});

export const signInRoutes = createRouter()
  .openapi(phoneCheckRoute, async (context) => {
    const { executor } = context.var.dependencies.database;
    const user = await findUserByPhone(executor, context.req.valid('json').phone);
    return context.json({ known: user !== undefined }, 200);
  })
  .openapi(registerRoute, async (context) => {
    const body = context.req.valid('json');
    const origin = getRequestOrigin(context);
    return context.json(await startRegistration(context.var.dependencies, body, origin), 200);
  })
  .openapi(loginRoute, async (context) => {
    const body = context.req.valid('json');
    const origin = getRequestOrigin(context);
    return context.json(await signInWithPassword(context.var.dependencies, body, origin), 200);
  })
  .openapi(resendCodeRoute, async (context) => {
    const { challengeId } = context.req.valid('json');
    const origin = getRequestOrigin(context);
    return context.json(await resendCode(context.var.dependencies, challengeId, origin), 200);
  })
  .openapi(verifyCodeRoute, async (context) => {
    const body = context.req.valid('json');
    return context.json(await signInWithCode(context.var.dependencies, body), 200);
  });
