import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../db/database';
import type { ledgerCustomers, ledgerEntries } from './tables';

/**
 * Inserts or replaces complete rows. It binds one array per column: building a `values` list of 500
 * rows takes Drizzle longer than the rest of the request.
 */
export async function upsertRows(
  executor: QueryExecutor,
  table: typeof ledgerCustomers | typeof ledgerEntries,
  rows: Record<string, unknown>[]
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries<PgColumn>(getTableColumns(table));
  const columnArrays = columns.map(([key, column]) => {
    const values = rows.map((row) =>
      row[key] === null ? null : column.mapToDriverValue(row[key])
    );
    return sql`${sql.param(values)}::${sql.raw(column.getSQLType())}[]`;
  });
  const excludedColumns = columns.map(([key]) => [key, sql.raw(`excluded.${toSnakeCase(key)}`)]);

  await executor
    .insert(table)
    .select(sql`select * from unnest${columnArrays}`)
    .onConflictDoUpdate({
      target: [table.ownerId, table.id],
      set: Object.fromEntries(excludedColumns),
    });
}
