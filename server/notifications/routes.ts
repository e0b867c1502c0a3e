import { idSchema } from '@domain/contracts/common';
import { notificationPageSchema, unreadCountSchema } from '@domain/contracts/notifications';
import { z } from 'zod';
import { definePrivateRoute } from '../accounts/privateRoute';
import { pageCursorSchema } from '../http/pageCursor';
import { getRequestLanguage } from '../http/requestOrigin';
import { createRouter, defineJsonResponses } from '../http/router';
import {
  countUnread,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './inbox';

const listRoute = definePrivateRoute({
  method: 'get',
  path: '/notifications',
  summary: 'List notifications, newest first',
  request: { query: z.object({ cursor: pageCursorSchema }) },
  responses: defineJsonResponses(notificationPageSchema),
});

const unreadCountRoute = definePrivateRoute({
  method: 'get',
  path: '/notifications/unread-count',
  summary: 'Count unread notifications',
  responses: defineJsonResponses(unreadCountSchema),
});

const markReadRoute = definePrivateRoute({
  method: 'post',
  path: '/notifications/{id}/read',
  summary: 'Mark a notification read',
  request: { params: z.object({ id: idSchema }) },
  responses: defineJsonResponses(unreadCountSchema),
});

const markAllReadRoute = definePrivateRoute({
  method: 'post',
  path: '/notifications/read-all',
  summary: 'Mark every notification read',
  responses: defineJsonResponses(unreadCountSchema),
});

export const notificationRoutes = createRouter()
  .openapi(listRoute, async (context) => {
    const { dependencies, session } = context.var;
    const language = getRequestLanguage(context) ?? session.language;
    const { cursor } = context.req.valid('query');
    const { executor } = dependencies.database;
    return context.json(await listNotifications(executor, session.userId, language, cursor), 200);
  })
  .openapi(unreadCountRoute, async (context) => {
    const { dependencies, session } = context.var;
    const unreadCount = await countUnread(dependencies.database.executor, session.userId);
    return context.json({ unreadCount }, 200);
  })
  .openapi(markReadRoute, async (context) => {
    const { dependencies, session } = context.var;
    const { executor } = dependencies.database;
    await markNotificationRead(executor, session, context.req.valid('param').id);
    return context.json({ unreadCount: await countUnread(executor, session.userId) }, 200);
  })
  .openapi(markAllReadRoute, async (context) => {
    const { dependencies, session } = context.var;
    const { executor } = dependencies.database;
    await markAllNotificationsRead(executor, session);
    return context.json({ unreadCount: await countUnread(executor, session.userId) }, 200);
  });
