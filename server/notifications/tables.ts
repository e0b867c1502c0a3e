import type { NotificationContent } from '@domain/contracts/notifications';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { defineUserIdColumn } from '../accounts/tables';
import { defineInstantColumn } from '../db/columns';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserIdColumn(),
    /** The kind and parameters. The text is rendered on read, in the reader's language. */
    content: jsonb().$type<NotificationContent>().notNull(),
    transactionId: uuid(),
    read: boolean().notNull().default(false),
    pushPending: boolean().notNull().default(false),
    at: defineInstantColumn().notNull(),
  },
  (table) => [
    index('notifications_page_index').on(table.userId, table.at, table.id),
    index('notifications_unread_index')
      .on(table.userId, table.at)
      .where(sql`not read`),
    index('notifications_push_index')
      .on(table.at)
      .where(sql`push_pending`),
  ]
);
