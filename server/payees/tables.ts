import { PAYEE_KINDS } from '@domain/contracts/payees';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineUserIdColumn } from '../accounts/tables';
import { defineInstantColumn } from '../db/columns';

/** Saved numbers and bill accounts. */
export const payees = pgTable(
  'payees',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserIdColumn(),
    kind: text({ enum: PAYEE_KINDS }).notNull(),
    target: text().notNull(),
    operatorOrBiller: text().notNull(),
    nickname: text().notNull(),
    createdAt: defineInstantColumn().notNull(),
    updatedAt: defineInstantColumn().notNull(),
  },
  (table) => [index('payees_by_user').on(table.userId)]
);

export type PayeeRow = typeof payees.$inferSelect;
