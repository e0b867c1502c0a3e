import { useMemo } from 'react';
import type { ZodType } from 'zod';
import { createOfflinePersister } from '@/api/offlinePersister';
import { useLedger } from './ledger/useLedger';

/**
 * The `persister` of a query that must show its last result offline. Each query key takes a row
 * in the account's SQLite file until sign-out, so use it only for a bounded set of keys.
 */
export function useOfflinePersister(schema: ZodType) {
  const { cache } = useLedger();
  return useMemo(() => createOfflinePersister(cache, schema), [cache, schema]);
}
