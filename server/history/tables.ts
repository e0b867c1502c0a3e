import { date, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineTakaColumn } from '../db/columns';
import { transactionKind, transactionStatus } from '../payments/tables';

export const totalsPeriod = pgEnum('totals_period', ['day', 'month']);

/** Sums of settled transactions per Dhaka day and month. A trigger on `transactions` writes them. */
export const transactionTotals = pgTable(
  'transaction_totals',
  {
    userId: uuid().notNull(),
    period: totalsPeriod().notNull(),
    periodStart: date().notNull(),
    kind: transactionKind().notNull(),
    status: transactionStatus().notNull(),
    /** Empty for top-ups. */
    operatorOrBiller: text().notNull(),
    transactionCount: integer().notNull(),
    totalCharge: defineTakaColumn().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'transaction_totals_pkey',
      columns: [
        table.userId,
        table.period,
        table.periodStart,
        table.kind,
        table.status,
        table.operatorOrBiller,
      ],
    }),
  ]
);
