import {
  changePasswordRequestSchema,
  setPinRequestSchema,
  userSchema,
} from '@domain/contracts/accounts';
import {
  logoutRequestSchema,
  renewSessionRequestSchema,
  sessionResponseSchema,
} from '@domain/contracts/auth';
import { emptyResponseSchema } from '@domain/contracts/common';
import { credentialSchema } from '@domain/contracts/credentials';
import { createRouter, defineJsonBody, defineJsonResponses } from '../../http/router';
import { changePassword, setPin } from '../changeCredentials';
import { definePrivateRoute } from '../privateRoute';
import { renewSession, signOut } from '../sessions';
import { getUser } from '../users';
import { verifyCredential } from '../verifyCredential';
import { defineAuthRoute } from './authRoute';

const renewRoute = defineAuthRoute({
  path: '/auth/renew',
  summary: 'Renew an expired session with the PIN or password',
  body: renewSessionRequestSchema,
  response: sessionResponseSchema,
});

const unlockRoute = definePrivateRoute({
  method: 'post',
  path: '/auth/unlock',
  summary: 'Verify the PIN or password for the app lock',
  request: { body: defineJsonBody(credentialSchema) },
  responses: defineJsonResponses(userSchema),
});

const logoutRoute = defineAuthRoute({
  path: '/auth/logout',
  summary: "Sign a token's device out and keep it trusted",
  body: logoutRequestSchema,
  response: emptyResponseSchema,
});

const setPinRoute = definePrivateRoute({
  method: 'post',
  path: '/auth/pin',
  summary: 'Set or change the PIN',
  request: { body: defineJsonBody(setPinRequestSchema) },
  responses: defineJsonResponses(userSchema),
});

const changePasswordRoute = definePrivateRoute({
  method: 'post',
  path: '/auth/password',
  summary: 'Change the password and revoke the other sessions',
  request: { body: defineJsonBody(changePasswordRequestSchema) },
  responses: defineJsonResponses(userSchema),
});

export const sessionRoutes = createRouter()
  .openapi(renewRoute, async (context) => {
    const body = context.req.valid('json');
    return context.json(await renewSession(context.var.dependencies, body), 200);
  })
  .openapi(unlockRoute, async (context) => {
    const { dependencies, session } = context.var;
    const { database, clock } = dependencies;
    await verifyCredential(dependencies, session.userId, context.req.valid('json'));
    return context.json(await getUser(database.executor, session.userId, clock.now()), 200);
  })
  .openapi(logoutRoute, async (context) => {
    await signOut(context.var.dependencies, context.req.valid('json').token);
    return context.json({}, 200);
  })
  .openapi(setPinRoute, async (context) => {
    const { dependencies, session } = context.var;
    return context.json(await setPin(dependencies, session, context.req.valid('json')), 200);
  })
  .openapi(changePasswordRoute, async (context) => {
    const { dependencies, session } = context.var;
    const body = context.req.valid('json');
    return context.json(await changePassword(dependencies, session, body), 200);
  });
