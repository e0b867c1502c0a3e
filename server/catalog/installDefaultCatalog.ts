import type { QueryExecutor } from '../db/database';
import { DEFAULT_BILLERS } from './defaultBillers';
import { DEFAULT_OPERATORS } from './defaultOperators';
import { billers, operators } from './tables';

/** Leaves gaps, so that a deployer can insert a row between two others. */
const SORT_ORDER_STEP = 10;

function addSortOrder<Row>(row: Row, index: number) {
  return { ...row, sortOrder: (index + 1) * SORT_ORDER_STEP };
}

/** Fills only an empty table, so that a deployer's edits and deletions survive a restart. */
export async function installDefaultCatalog(executor: QueryExecutor): Promise<void> {
  if ((await executor.$count(operators)) === 0) {
    await executor
      .insert(operators)
      .values(DEFAULT_OPERATORS.map(addSortOrder))
      .onConflictDoNothing();
  }
  if ((await executor.$count(billers)) === 0) {
    await executor.insert(billers).values(DEFAULT_BILLERS.map(addSortOrder)).onConflictDoNothing();
  }
}
