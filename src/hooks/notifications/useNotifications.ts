import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { fetchNotificationPage, fetchUnreadCount } from '@/api/notifications';
import { createPagedQueryOptions, createSavedPagesSchema } from '@/api/pagedQuery';
import { NOTIFICATION_LIST_QUERY_KEY, UNREAD_COUNT_QUERY_KEY } from '@/api/queryKeys';
import { useLanguage } from '@/i18n/useLanguage';
import { applyReadMarks, reduceUnreadCount } from '@/services/notifications/readMarks';
import { notificationPageSchema, unreadCountSchema } from '@domain/contracts/notifications';
import { useOfflinePersister } from '../useOfflinePersister';
import { useReadQueue } from './useReadQueue';

const savedPagesSchema = createSavedPagesSchema(notificationPageSchema);

export function useNotificationList() {
  // The server renders each notification in the request's language.
  const queryKey = [...NOTIFICATION_LIST_QUERY_KEY, useLanguage()];
  const persister = useOfflinePersister(savedPagesSchema);
  const { queuedIds } = useReadQueue();
  return useInfiniteQuery({
    ...createPagedQueryOptions(queryKey, fetchNotificationPage, persister),
    select: (list) => applyReadMarks(list, queuedIds),
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: UNREAD_COUNT_QUERY_KEY,
    queryFn: ({ signal }) => fetchUnreadCount(signal),
    persister: useOfflinePersister(unreadCountSchema),
  });
  const { queuedIds } = useReadQueue();
  return reduceUnreadCount(data?.unreadCount ?? 0, queuedIds.length);
}
