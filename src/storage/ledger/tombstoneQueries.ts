import { eq } from 'drizzle-orm';
import type { CustomerRecord } from '@domain/contracts/ledger';
import type { LedgerExecutor } from './executor';
import { tombstones } from './tables';

export async function findDeletedCustomer(
  executor: LedgerExecutor,
  id: string
): Promise<CustomerRecord | null> {
  const [tombstone] = await executor.select().from(tombstones).where(eq(tombstones.id, id));
  return tombstone?.change.kind === 'customer' ? tombstone.change.record : null;
}
