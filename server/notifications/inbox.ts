import { MAX_UNREAD_COUNT, type NotificationPage } from '@domain/contracts/notifications';
import type { Language } from '@domain/language';
import { and, count, desc, eq, inArray, not } from 'drizzle-orm';
import type { Session } from '../accounts/authentication';
import { publishChange } from '../changes/publishChange';
import type { QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import { RequestError } from '../http/errors';
import { encodePageCursor, matchRowsAfter, type PageCursor } from '../http/pageCursor';
import { renderNotification } from './renderNotification';
import { notifications } from './tables';

const PAGE_SIZE = 30;
const MARK_READ_BATCH_SIZE = 500;

/** The order and the limit keep the planner on the unread index even when statistics are stale. */
function selectUnreadIds(executor: QueryExecutor, userId: string, maxCount: number) {
  return executor
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(eq(notifications.userId, userId), not(notifications.read)))
    .orderBy(notifications.at)
    .limit(maxCount);
}

export async function countUnread(executor: QueryExecutor, userId: string): Promise<number> {
  const unread = selectUnreadIds(executor, userId, MAX_UNREAD_COUNT).as('unread');
  return getFirstRow(await executor.select({ rowCount: count() }).from(unread)).rowCount;
}

export async function listNotifications(
  executor: QueryExecutor,
  userId: string,
  language: Language,
  cursor: PageCursor | undefined
): Promise<NotificationPage> {
  const rows = await executor
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), matchRowsAfter(cursor, notifications)))
    .orderBy(desc(notifications.at), desc(notifications.id))
    .limit(PAGE_SIZE + 1);
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;

  return {
    items: rows.slice(0, PAGE_SIZE).map(({ id, content, transactionId, read, at }) => ({
      id,
      ...content,
      ...renderNotification(content, language),
      transactionId,
      read,
      at: at.toISOString(),
    })),
    nextCursor: lastRow ? encodePageCursor(lastRow) : null,
    unreadCount: await countUnread(executor, userId),
  };
}

export async function markNotificationRead(
  executor: QueryExecutor,
  { userId, deviceId }: Session,
  notificationId: string
): Promise<void> {
  const { rowCount } = await executor
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.userId, userId), eq(notifications.id, notificationId)));
  if (rowCount === 0) {
    throw new RequestError('not_found', `No notification has the id ${notificationId}`);
  }
  await publishChange(executor, userId, 'notifications', deviceId);
}

export async function markAllNotificationsRead(
  executor: QueryExecutor,
  { userId, deviceId }: Session
): Promise<void> {
  const batchIds = selectUnreadIds(executor, userId, MARK_READ_BATCH_SIZE).for('no key update');
  let result;
  do {
    result = await executor
      .update(notifications)
      .set({ read: true })
      .where(inArray(notifications.id, batchIds));
  } while (result.rowCount === MARK_READ_BATCH_SIZE);
  await publishChange(executor, userId, 'notifications', deviceId);
}
