import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { fetchNotificationPage, fetchUnreadCount } from '@/api/notifications';
import { createPagedQueryOptions, createSavedPagesSchema } from '@/api/pagedQuery';
import { NOTIFICATION_LIST_QUERY_KEY, UNREAD_COUNT_QUERY_KEY } from '@/api/queryKeys';
import { useLanguage } from '@/i18n/useLanguage';
import { notificationPageSchema, unreadCountSchema } from '@domain/contracts/notifications';
import { useOfflinePersister } from '../useOfflinePersister';

const savedPagesSchema = createSavedPagesSchema(notificationPageSchema);

export function useNotificationList() {
  // The server words each notification in the request's language.
  const queryKey = [...NOTIFICATION_LIST_QUERY_KEY, useLanguage()];
  const persister = useOfflinePersister(savedPagesSchema);
  return useInfiniteQuery(createPagedQueryOptions(queryKey, fetchNotificationPage, persister));
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: UNREAD_COUNT_QUERY_KEY,
    queryFn: ({ signal }) => fetchUnreadCount(signal),
    persister: useOfflinePersister(unreadCountSchema),
  });
  return data?.unreadCount ?? 0;
}
