import type { ChangeTopic } from '@domain/contracts/changes';
import { sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { createPlaceholder, type RowSource, SINGLE_ROW } from '../db/fragments';
import { changeEvents } from './tables';

export const CHANGE_CHANNEL = 'account_changes';

/** Publishes once per row of `source`. Placeholders: `userId`, `topics` and `sourceDeviceId`. */
export function buildChangeInsert(builder: Pick<QueryExecutor, 'insert'>, source: RowSource) {
  const values = {
    userId: createPlaceholder('userId').as('user_id'),
    topics: createPlaceholder('topics').as('topics'),
    sourceDeviceId: createPlaceholder('sourceDeviceId').as('source_device_id'),
    xid: sql`pg_current_xact_id()`.as('xid'),
    createdAt: sql`now()`.as('created_at'),
  };
  return builder
    .insert(changeEvents)
    .select((queryBuilder) => queryBuilder.select(values).from(source))
    .returning({
      notified: sql`pg_notify(${CHANGE_CHANNEL}, ${changeEvents.userId}::text)`.as('notified'),
    });
}

const getPublishQuery = definePreparedQuery((executor) =>
  buildChangeInsert(executor, SINGLE_ROW).prepare('publish_change')
);

/**
 * Wakes the account's long polls, on every instance, when the transaction commits. The poll of
 * `sourceDeviceId` is skipped: that device gets the result in the response to its own request.
 */
export async function publishChange(
  executor: QueryExecutor,
  userId: string,
  topic: ChangeTopic,
  sourceDeviceId: string | null = null
): Promise<void> {
  await getPublishQuery(executor).execute({ userId, topics: [topic], sourceDeviceId });
}
