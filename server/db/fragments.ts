import { type SQL, sql, type Subquery } from 'drizzle-orm';

/** The `from` clause of an `insert … select`, which inserts nothing if the source has no rows. */
export type RowSource = Subquery | SQL;

export const SINGLE_ROW: RowSource = sql`(values (1)) as single_row`;

/**
 * A placeholder for a `set` or `select` list. Its value bypasses the column's encoder, which Drizzle
 * applies even to null, so `pg` encodes it: an object as JSON and an array as a PostgreSQL array.
 */
export function createPlaceholder(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}
