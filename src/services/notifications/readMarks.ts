import type { InfiniteData } from '@tanstack/react-query';
import { z } from 'zod';
import type { KeyValueStorage } from '@/storage/guardedStorage';
import { idSchema } from '@domain/contracts/common';
import { MAX_UNREAD_COUNT, type NotificationPage } from '@domain/contracts/notifications';

const QUEUE_STORAGE_KEY = 'notificationReadQueue';

/** An unreadable queue counts as empty, which at worst leaves a notification unread. */
export async function loadQueuedReadIds(storage: KeyValueStorage): Promise<string[]> {
  try {
    const savedText = await storage.getItem(QUEUE_STORAGE_KEY);
    return z.array(idSchema).parse(JSON.parse(savedText ?? '[]'));
  } catch {
    return [];
  }
}

/** Never rejects: on a full disk, the queue is still sent from memory. */
export async function saveQueuedReadIds(storage: KeyValueStorage, ids: string[]): Promise<void> {
  await storage.setItem(QUEUE_STORAGE_KEY, JSON.stringify(ids)).catch(() => undefined);
}

/** A saturated count stays as it is, since the true count is unknown. */
export function reduceUnreadCount(unreadCount: number, readCount: number): number {
  return unreadCount < MAX_UNREAD_COUNT ? Math.max(unreadCount - readCount, 0) : unreadCount;
}

/** The list as the server returns it once the notifications in `readIds` are read. */
export function applyReadMarks(
  list: InfiniteData<NotificationPage>,
  readIds: readonly string[]
): InfiniteData<NotificationPage> {
  const newlyReadItems = list.pages
    .flatMap((page) => page.items)
    .filter(({ id, read }) => !read && readIds.includes(id));

  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (readIds.includes(item.id) ? { ...item, read: true } : item)),
    unreadCount: reduceUnreadCount(page.unreadCount, newlyReadItems.length),
  }));
  return { ...list, pages };
}
