import type { AccountNotificationKind, NotificationContent } from '@domain/contracts/notifications';
import { and, eq, exists, isNotNull, sql } from 'drizzle-orm';
import { devices } from '../accounts/tables';
import { buildChangeInsert } from '../changes/publishChange';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { createPlaceholder, type RowSource, SINGLE_ROW } from '../db/fragments';
import { notifications } from './tables';

interface NewNotification {
  userId: string;
  content: NotificationContent;
  at: Date;
}

/**
 * A CTE that stores a notification and queues its push message, once per row of `source`.
 * Placeholders: `userId`, `content`, `transactionId` and `at`.
 */
export function buildNotificationInsert(executor: QueryExecutor, source: RowSource) {
  const pushDevices = executor
    .select({ id: devices.id })
    .from(devices)
    .where(and(eq(devices.userId, sql.placeholder('userId')), isNotNull(devices.pushToken)));
  const values = {
    id: sql`gen_random_uuid()`.as('id'),
    userId: createPlaceholder('userId').as('user_id'),
    content: createPlaceholder('content').as('content'),
    transactionId: createPlaceholder('transactionId').as('transaction_id'),
    read: sql`false`.as('read'),
    pushPending: exists(pushDevices).as('push_pending'),
    at: createPlaceholder('at').as('at'),
  };
  return executor
    .$with('inserted_notification')
    .as(executor.insert(notifications).select((builder) => builder.select(values).from(source)));
}

const getInsertQuery = definePreparedQuery((executor) => {
  const insertedNotification = buildNotificationInsert(executor, SINGLE_ROW);
  return buildChangeInsert(executor.with(insertedNotification), SINGLE_ROW).prepare(
    'create_notification'
  );
});

/** Stores a notification that has no transaction and publishes the change, in one statement. */
export async function createNotification(
  executor: QueryExecutor,
  notification: NewNotification
): Promise<void> {
  await getInsertQuery(executor).execute({
    ...notification,
    transactionId: null,
    topics: ['notifications'],
    sourceDeviceId: null,
  });
}

export function createAccountNotification(
  executor: QueryExecutor,
  userId: string,
  kind: AccountNotificationKind,
  at: Date
): Promise<void> {
  return createNotification(executor, { userId, content: { kind, params: {} }, at });
}
