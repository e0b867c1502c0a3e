import { selectCustomers } from '../ledger/customerQueries';
import { type LedgerExecutor, matchAnyId } from '../ledger/executor';
import { customers, entries } from '../ledger/tables';

const NAME_ORDER = [customers.nameKey, customers.id];

/** An export fixes its order first, so that a rename while it runs repeats or skips no row. */
export async function listCustomerSizes(executor: LedgerExecutor) {
  return executor
    .select({ id: customers.id, entryCount: customers.entryCount })
    .from(customers)
    .orderBy(...NAME_ORDER);
}

export async function listCustomersById(executor: LedgerExecutor, ids: string[]) {
  return selectCustomers(executor)
    .where(matchAnyId(customers.id, ids))
    .orderBy(...NAME_ORDER);
}

/** All entries of these customers, each customer's oldest first. */
export async function listEntriesOfCustomers(executor: LedgerExecutor, customerIds: string[]) {
  const { customerId, date, createdAt, id, type, amount, note } = entries;
  return executor
    .select({ customerId, date, type, amount, note })
    .from(entries)
    .where(matchAnyId(customerId, customerIds))
    .orderBy(customerId, date, createdAt, id);
}
