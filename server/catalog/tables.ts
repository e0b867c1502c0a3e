import {
  BILL_ACCOUNT_FORMATS,
  BILL_CATEGORIES,
  type LocalizedText,
} from '@domain/contracts/paymentCatalog';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, jsonb, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { defineTakaColumn } from '../db/columns';

// A deployer edits these tables in a console, so the database validates what the app relies on.
const VALID_CATALOG_ITEM = sql`code ~ '^[A-Za-z0-9_-]{1,40}$' and localized_name ?& array['en', 'bn'] and min_amount > 0 and max_amount >= min_amount and fee >= 0`;

function createCatalogColumns() {
  return {
    code: text().primaryKey(),
    localizedName: jsonb().$type<LocalizedText>().notNull(),
    minAmount: defineTakaColumn().notNull(),
    maxAmount: defineTakaColumn().notNull(),
    fee: defineTakaColumn()
      .notNull()
      .default(sql`0`),
    active: boolean().notNull().default(true),
    sortOrder: integer().notNull().default(0),
  };
}

export const billCategory = pgEnum('bill_category', BILL_CATEGORIES);
export const billAccountFormat = pgEnum('bill_account_format', BILL_ACCOUNT_FORMATS);

export const operators = pgTable(
  'operators',
  { ...createCatalogColumns(), prefixes: text().array().notNull() },
  () => [check('operators_valid', VALID_CATALOG_ITEM)]
);

export const billers = pgTable(
  'billers',
  {
    ...createCatalogColumns(),
    category: billCategory().notNull(),
    fetchSupported: boolean().notNull().default(false),
    prepaid: boolean().notNull().default(false),
    monthRequired: boolean().notNull().default(false),
    accountLabel: jsonb().$type<LocalizedText>().notNull(),
    accountHint: jsonb().$type<LocalizedText>().notNull(),
    accountFormat: billAccountFormat().notNull(),
    accountPattern: text().notNull(),
  },
  () => [check('billers_valid', VALID_CATALOG_ITEM)]
);

export type OperatorRow = typeof operators.$inferSelect;
export type BillerRow = typeof billers.$inferSelect;
