import { parseDecimalTaka, type Poisha, formatDecimalTaka } from '@domain/money';
import { customType, timestamp } from 'drizzle-orm/pg-core';

/** Poisha in code, decimal taka in PostgreSQL, where support reads it in a console. */
export const defineTakaColumn = customType<{
  data: Poisha;
  driverData: string;
  config: { precision?: number };
}>({
  dataType: (config) => `numeric(${config?.precision ?? 14}, 2)`,
  toDriver: formatDecimalTaka,
  fromDriver: parseDecimalTaka,
});

/** Millisecond precision, so that a value round-trips through `Date` and can be a page cursor. */
export const defineInstantColumn = () => timestamp({ withTimezone: true, precision: 3 });
