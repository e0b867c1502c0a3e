import { decimalToPoisha, type Poisha, poishaToDecimal } from '@domain/money';
import { customType, timestamp } from 'drizzle-orm/pg-core';

/** Poisha in code, decimal taka in PostgreSQL, where support reads it in a console. */
export const takaColumn = customType<{
  data: Poisha;
  driverData: string;
  config: { precision?: number };
}>({
  dataType: (config) => `numeric(${config?.precision ?? 14}, 2)`,
  toDriver: poishaToDecimal,
  fromDriver: decimalToPoisha,
});

/** Millisecond precision, so that a value round-trips through `Date` and can be a page cursor. */
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });
