import type { TFunction } from 'i18next';
import { MAX_UNREAD_COUNT } from '@domain/contracts/notifications';

/** The server stops counting at `MAX_UNREAD_COUNT`. */
export function formatUnreadCount(unreadCount: number, t: TFunction): string {
  const isExact = unreadCount < MAX_UNREAD_COUNT;
  return t(isExact ? 'notifications.unreadCount' : 'notifications.manyUnread', { unreadCount });
}
