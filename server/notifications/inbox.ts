import { MAX_UNREAD_COUNT, type NotificationPage } from '@domain/contracts/notifications';
import type { Language } from '@domain/language';
import { and, count, desc, eq, not } from 'drizzle-orm';
import type { Session } from '../accounts/authentication';
import { publishChange } from '../changes/publishChange';
import type { Database, QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import { RequestError } from '../http/errors';
import { encodePageCursor, matchRowsAfter, type PageCursor } from '../http/pageCursor';
import { renderNotification } from './renderNotification';
import { notifications } from './tables';

const PAGE_SIZE = 30;

function matchUnread(userId: string) {
  return and(eq(notifications.userId, userId), not(notifications.read));
}

export async function countUnread(executor: QueryExecutor, userId: string): Promise<number> {
  const unread = executor
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(matchUnread(userId))
    .limit(MAX_UNREAD_COUNT)
    .as('unread');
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

/** Marks one notification read, or all if `notificationId` is omitted. Returns the unread count. */
export function markRead(
  database: Database,
  { userId, deviceId }: Session,
  notificationId?: string
): Promise<number> {
  const condition =
    notificationId === undefined
      ? matchUnread(userId)
      : and(eq(notifications.userId, userId), eq(notifications.id, notificationId));

  return database.runTransaction(async (executor) => {
    const { rowCount } = await executor.update(notifications).set({ read: true }).where(condition);
    if (rowCount !== 0) await publishChange(executor, userId, 'notifications', deviceId);
    else if (notificationId) throw new RequestError('not_found', 'Unknown notification id');
    return countUnread(executor, userId);
  });
}
