import { CHANGE_TOPICS } from '@domain/contracts/changes';
import { sql } from 'drizzle-orm';
import { customType, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../db/columns';

const xidColumn = customType<{ data: string }>({ dataType: () => 'xid8' });

/**
 * A short-lived log that tells a poll what it missed. It is append-only, with no foreign key, so
 * publishing takes no row lock and cannot deadlock with the wallet's or the ledger's.
 */
export const changeEvents = pgTable(
  'change_events',
  {
    userId: uuid().notNull(),
    topics: text({ enum: CHANGE_TOPICS }).array().notNull(),
    sourceDeviceId: uuid(),
    xid: xidColumn()
      .notNull()
      .default(sql`pg_current_xact_id()`),
    createdAt: defineInstantColumn().notNull().defaultNow(),
  },
  (table) => [index('change_events_poll_index').on(table.userId, table.xid)]
);
