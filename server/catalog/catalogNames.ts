import type { PayeeKind } from '@domain/contracts/payees';
import type { BillCategory } from '@domain/contracts/paymentCatalog';
import { sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { billers, operators } from './tables';

const getNamesQuery = definePreparedQuery((executor) =>
  executor
    .select({
      kind: sql<PayeeKind>`'bill'`,
      code: billers.code,
      name: billers.localizedName,
      billCategory: sql<BillCategory | null>`${billers.category}`,
    })
    .from(billers)
    .unionAll(
      executor
        .select({
          kind: sql<PayeeKind>`'recharge'`,
          code: operators.code,
          name: operators.localizedName,
          billCategory: sql<null>`null`,
        })
        .from(operators)
    )
    .prepare('get_catalog_names')
);

/** Returns a lookup of current names. A row that the deployer has deleted is named by its code. */
export async function loadCatalogNames(executor: QueryExecutor) {
  const items = await getNamesQuery(executor).execute();
  return (kind: PayeeKind, code: string) =>
    items.find((item) => item.kind === kind && item.code === code) ?? {
      name: { en: code, bn: code },
      billCategory: null,
    };
}
