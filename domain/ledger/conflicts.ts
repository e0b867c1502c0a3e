import type { CustomerRecord, EntryRecord } from '../contracts/ledger';

type LedgerRecord = CustomerRecord | EntryRecord;
type RecordContent = Omit<CustomerRecord, 'deleted'> | Omit<EntryRecord, 'deleted'>;

/** Only the fields that a user edits: the server may adjust `createdAt` and `transactionId`. */
function serializeContent(record: RecordContent): string {
  return JSON.stringify(
    'name' in record
      ? [record.name, record.phone, record.note, record.promisedDate]
      : [record.customerId, record.type, record.amount, record.date, record.note]
  );
}

export function hasSameContent(left: RecordContent, right: RecordContent): boolean {
  return serializeContent(left) === serializeContent(right);
}

/** A deletion wins and is final, then the later `updatedAt`, then the greater content. */
export function winsConflict<Version extends LedgerRecord>(
  incoming: Version,
  stored: Version
): boolean {
  if (stored.deleted) return false;
  if (incoming.deleted) return true;
  const differenceMs = Date.parse(incoming.updatedAt) - Date.parse(stored.updatedAt);
  if (differenceMs !== 0) return differenceMs > 0;
  return serializeContent(incoming) > serializeContent(stored);
}

/** The `updatedAt` of a version made at `nowMs`. It is later than the version that it replaces. */
export function createTimestamp(nowMs: number, replaced?: { updatedAt: string } | null): string {
  const minimumMs = replaced ? Date.parse(replaced.updatedAt) + 1 : nowMs;
  return new Date(Math.max(nowMs, minimumMs)).toISOString();
}
