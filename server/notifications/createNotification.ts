import type { ChangeTopic } from '@domain/contracts/changes';
import type { AccountNotificationKind, NotificationContent } from '@domain/contracts/notifications';
import { and, eq, exists, isNotNull, sql } from 'drizzle-orm';
import { devices } from '../accounts/tables';
import { buildChangeInsert } from '../changes/publishChange';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { notifications } from './tables';

interface NewNotification {
  userId: string;
  content: NotificationContent;
  at: Date;
  transactionId?: string;
  /** Published together with `notifications`, which saves a round trip. */
  otherTopics?: ChangeTopic[];
}

const getInsertQuery = definePreparedQuery((executor) => {
  const userId = sql.placeholder('userId');
  const pushDevices = executor
    .select({ id: devices.id })
    .from(devices)
    .where(and(eq(devices.userId, userId), isNotNull(devices.pushToken)));
  const insertedNotification = executor.$with('inserted_notification').as(
    executor.insert(notifications).values({
      userId,
      content: sql.placeholder('content'),
      transactionId: sql.placeholder('transactionId'),
      pushPending: exists(pushDevices),
      at: sql.placeholder('at'),
    })
  );
  return buildChangeInsert(executor.with(insertedNotification)).prepare('create_notification');
});

/** Stores a notification, queues its push message and publishes the change, in one statement. */
export async function createNotification(
  executor: QueryExecutor,
  { transactionId, otherTopics = [], ...notification }: NewNotification
): Promise<void> {
  await getInsertQuery(executor).execute({
    ...notification,
    transactionId: transactionId ?? null,
    topics: ['notifications', ...otherTopics],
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
