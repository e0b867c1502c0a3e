import {
  type CustomerChange,
  customerChangeSchema,
  type EntryChange,
  entryChangeSchema,
  type SyncRequest,
} from '@domain/contracts/ledger';
import { MAX_CHANGES_PER_SYNC } from '@domain/ledger/limits';
import { z } from 'zod';
import { RequestError } from '../http/errors';

const identifiedRowSchema = z.object({ id: z.string() });

export interface ChangeSet {
  customers: CustomerChange[];
  entries: EntryChange[];
}

function parseRows<Change>(rows: unknown[], schema: z.ZodType<Change>) {
  const changes: Change[] = [];
  const invalidIds: string[] = [];
  for (const row of rows) {
    const result = schema.safeParse(row);
    if (result.success) changes.push(result.data);
    else invalidIds.push(identifiedRowSchema.safeParse(row).data?.id ?? '');
  }
  return { changes, invalidIds };
}

/** Separates the valid rows of a request from the ids, as sent, of the invalid ones. */
export function parseChanges(request: Pick<SyncRequest, 'customers' | 'entries'>) {
  if (request.customers.length + request.entries.length > MAX_CHANGES_PER_SYNC) {
    throw new RequestError('too_many_changes', `Expected at most ${MAX_CHANGES_PER_SYNC} changes`);
  }
  return {
    customers: parseRows(request.customers, customerChangeSchema),
    entries: parseRows(request.entries, entryChangeSchema),
  };
}
