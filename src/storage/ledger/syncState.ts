import type { LedgerExecutor } from './executor';
import { LedgerError } from './LedgerError';
import { syncState } from './tables';

export type SyncState = typeof syncState.$inferSelect;

export async function readSyncState(executor: LedgerExecutor): Promise<SyncState> {
  const [state] = await executor.select().from(syncState);
  if (!state) throw new LedgerError('storage_corrupt');
  return state;
}

export async function writeSyncState(executor: LedgerExecutor, state: SyncState): Promise<void> {
  await executor.update(syncState).set(state);
}
