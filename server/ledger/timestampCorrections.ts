import { addMilliseconds } from '@domain/duration';
import { createTimestamp } from '@domain/ledger/conflicts';
import { and, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { matchAnyId } from './records';
import { ledgerTimestampCorrections as corrections } from './tables';

export interface TimestampCorrector {
  /** The `updatedAt` under which `change` competes with the `stored` version. */
  correctUpdatedAt(
    change: { id: string; updatedAt: string },
    stored?: { updatedAt: string }
  ): string;
  correctCreatedAt(createdAt: string): string;
  save(): Promise<void>;
}

const getCorrectionKey = (recordId: string, sentAt: Date) => `${recordId}/${sentAt.getTime()}`;

/** PostgreSQL can print an earlier instant with a historical zone offset that `Date` cannot parse. */
const clampToUnixEpoch = (instant: string) => new Date(Math.max(Date.parse(instant), 0));

/** Replaces timestamps that are later than `now`. Call it while the account's counter is locked. */
export async function loadTimestampCorrector(
  executor: QueryExecutor,
  ownerId: string,
  recordIds: string[],
  now: Date
): Promise<TimestampCorrector> {
  const storedRows = await executor
    .select()
    .from(corrections)
    .where(and(eq(corrections.ownerId, ownerId), matchAnyId(corrections.recordId, recordIds)));
  const correctedTimes = new Map(
    storedRows.map((row) => [getCorrectionKey(row.recordId, row.sentAt), row.correctedAt])
  );
  const newRows: (typeof corrections.$inferInsert)[] = [];
  let creationTime = addMilliseconds(now, -recordIds.length);

  return {
    correctUpdatedAt(change, stored) {
      const sentAt = clampToUnixEpoch(change.updatedAt);
      const key = getCorrectionKey(change.id, sentAt);
      if (sentAt > now && !correctedTimes.has(key)) {
        const winningTime = new Date(createTimestamp(now.getTime(), stored));
        // Never later than `sentAt`: the phone's next edit of the record only outranks that value.
        const correctedAt = winningTime < sentAt ? winningTime : sentAt;
        correctedTimes.set(key, correctedAt);
        newRows.push({ ownerId, recordId: change.id, sentAt, correctedAt });
      }
      return (correctedTimes.get(key) ?? sentAt).toISOString();
    },

    correctCreatedAt(createdAt) {
      if (new Date(createdAt) <= now) return clampToUnixEpoch(createdAt).toISOString();
      // Consecutive values keep the timeline in the order of the request.
      creationTime = addMilliseconds(creationTime, 1);
      return creationTime.toISOString();
    },

    async save() {
      if (newRows.length > 0) await executor.insert(corrections).values(newRows);
    },
  };
}
