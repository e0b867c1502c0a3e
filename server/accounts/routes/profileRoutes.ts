import { profileUpdateSchema, userSchema } from '@domain/contracts/accounts';
import { deletionCheckRequestSchema, deletionCheckResponseSchema } from '@domain/contracts/auth';
import { credentialSchema } from '@domain/contracts/credentials';
import { createRouter, defineJsonBody, defineJsonResponses } from '../../http/router';
import { definePrivateRoute } from '../privateRoute';
import { updateProfile } from '../profile';
import { requestDeletion } from '../requestDeletion';
import { getUser, isUserDeleted } from '../users';
import { defineAuthRoute } from './authRoute';

const getAccountRoute = definePrivateRoute({
  method: 'get',
  path: '/account',
  summary: 'Get the account',
  responses: defineJsonResponses(userSchema),
});

const updateProfileRoute = definePrivateRoute({
  method: 'patch',
  path: '/account',
  summary: 'Update the name, language or shop details',
  request: { body: defineJsonBody(profileUpdateSchema) },
  responses: defineJsonResponses(userSchema),
});

const requestDeletionRoute = definePrivateRoute({
  method: 'post',
  path: '/account/deletion-request',
  summary: 'Request deletion of the account, which blocks payments',
  request: { body: defineJsonBody(credentialSchema) },
  responses: defineJsonResponses(userSchema),
});

const deletionCheckRoute = defineAuthRoute({
  path: '/auth/deletion-check',
  summary: 'Check whether an account was deleted, so that a phone can erase its unsynced data',
  body: deletionCheckRequestSchema,
  response: deletionCheckResponseSchema,
});

export const profileRoutes = createRouter()
  .openapi(getAccountRoute, async (context) => {
    const { database, clock } = context.var.dependencies;
    const { userId } = context.var.session;
    return context.json(await getUser(database.executor, userId, clock.now()), 200);
  })
  .openapi(updateProfileRoute, async (context) => {
    const { dependencies, session } = context.var;
    return context.json(await updateProfile(dependencies, session, context.req.valid('json')), 200);
  })
  .openapi(requestDeletionRoute, async (context) => {
    const { dependencies, session } = context.var;
    const credential = context.req.valid('json');
    return context.json(await requestDeletion(dependencies, session, credential), 200);
  })
  .openapi(deletionCheckRoute, async (context) => {
    const { executor } = context.var.dependencies.database;
    const deleted = await isUserDeleted(executor, context.req.valid('json').accountId);
    return context.json({ deleted }, 200);
  });
