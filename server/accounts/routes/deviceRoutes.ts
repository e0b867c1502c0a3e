import { deviceListSchema, pushTokenRequestSchema } from '@domain/contracts/accounts';
import { emptyResponseSchema, idSchema } from '@domain/contracts/common';
import { z } from 'zod';
import { createRouter, defineJsonBody, defineJsonResponses } from '../../http/router';
import { listTrustedDevices, removeDevice, setPushToken } from '../devices';
import { definePrivateRoute } from '../privateRoute';

const listDevicesRoute = definePrivateRoute({
  method: 'get',
  path: '/devices',
  summary: 'List the trusted devices',
  responses: defineJsonResponses(deviceListSchema),
});

const removeDeviceRoute = definePrivateRoute({
  method: 'delete',
  path: '/devices/{id}',
  summary: "End a device's sessions, trust and push token",
  request: { params: z.object({ id: idSchema }) },
  responses: defineJsonResponses(emptyResponseSchema),
});

const setPushTokenRoute = definePrivateRoute({
  method: 'put',
  path: '/account/push-token',
  summary: "Set or clear this device's push token",
  request: { body: defineJsonBody(pushTokenRequestSchema) },
  responses: defineJsonResponses(emptyResponseSchema),
});

export const deviceRoutes = createRouter()
  .openapi(listDevicesRoute, async (context) => {
    const { executor } = context.var.dependencies.database;
    return context.json({ items: await listTrustedDevices(executor, context.var.session) }, 200);
  })
  .openapi(removeDeviceRoute, async (context) => {
    const { dependencies, session } = context.var;
    await removeDevice(dependencies, session, context.req.valid('param').id);
    return context.json({}, 200);
  })
  .openapi(setPushTokenRoute, async (context) => {
    const { dependencies, session } = context.var;
    await setPushToken(dependencies, session, context.req.valid('json').pushToken);
    return context.json({}, 200);
  });
