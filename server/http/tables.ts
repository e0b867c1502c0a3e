import { pgTable, text } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../db/columns';

export const rateLimits = pgTable('rate_limits', {
  /** A keyed hash, so that the table holds no phone number or address. */
  key: text().primaryKey(),
  /** When each counted request leaves the window. */
  expiryTimes: defineInstantColumn().array().notNull(),
});
