import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Poisha } from '@domain/money';

export function sumMatchingRows(amount: SQLWrapper, condition: SQL) {
  return sql<Poisha>`coalesce(sum(${amount}) filter (where ${condition}), 0)`;
}

export function countMatchingRows(condition: SQL) {
  return sql<number>`count(*) filter (where ${condition})`;
}

/** An aggregate query without `group by` returns exactly one row. */
export function getAggregateRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('Expected the aggregate query to return a row');
  return row;
}
