import type { ChangeTopic } from '@domain/contracts/changes';
import { sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { changeEvents } from './tables';

export const CHANGE_CHANNEL = 'account_changes';

/** Takes the placeholders `userId`, `topics` and `sourceDeviceId`. */
export function buildChangeInsert(builder: Pick<QueryExecutor, 'insert'>) {
  return builder
    .insert(changeEvents)
    .values({
      userId: sql.placeholder('userId'),
      topics: sql.placeholder('topics'),
      sourceDeviceId: sql.placeholder('sourceDeviceId'),
    })
    .returning({ notified: sql`pg_notify(${CHANGE_CHANNEL}, ${changeEvents.userId}::text)` });
}

const getPublishQuery = definePreparedQuery((executor) =>
  buildChangeInsert(executor).prepare('publish_change')
);

/**
 * Wakes the account's long polls, on every instance, when the transaction commits. The poll of
 * `sourceDeviceId` is skipped: that device gets the result in the reply to its own request.
 */
export async function publishChange(
  executor: QueryExecutor,
  userId: string,
  topics: ChangeTopic | ChangeTopic[],
  sourceDeviceId: string | null = null
): Promise<void> {
  await getPublishQuery(executor).execute({ userId, topics: [topics].flat(), sourceDeviceId });
}
