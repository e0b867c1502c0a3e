import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { defineInstantColumn } from '../db/columns';

export const supportAuditLog = pgTable(
  'support_audit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    operator: text().notNull(),
    command: text().notNull(),
    userId: uuid().references(() => users.id),
    /** References, amounts and counts. It outlives the account, so it holds no name or number. */
    details: jsonb().$type<Record<string, string | number>>(),
    /** The operator's free text, which is erased with the account. */
    note: text(),
    at: defineInstantColumn().notNull(),
  },
  (table) => [index('support_audit_log_user_index').on(table.userId)]
);
