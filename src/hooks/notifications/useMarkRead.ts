import {
  type InfiniteData,
  type QueryClient,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { markAllNotificationsRead, markNotificationRead } from '@/api/notifications';
import { NOTIFICATION_LIST_QUERY_KEY, NOTIFICATIONS_QUERY_KEY } from '@/api/queryKeys';
import { refreshQueries } from '@/api/refreshQueries';
import type { NotificationPage } from '@domain/contracts/notifications';

function markCachedNotificationRead(queryClient: QueryClient, notificationId: string): void {
  const updatePage = (page: NotificationPage) => ({
    ...page,
    items: page.items.map((item) => (item.id === notificationId ? { ...item, read: true } : item)),
  });
  queryClient.setQueriesData<InfiniteData<NotificationPage>>(
    { queryKey: NOTIFICATION_LIST_QUERY_KEY },
    (data) => data && { ...data, pages: data.pages.map(updatePage) }
  );
}

/** The row changes at once. Offline, the request waits for the connection. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markNotificationRead,
    networkMode: 'online',
    onMutate: (notificationId) => markCachedNotificationRead(queryClient, notificationId),
    onSettled: () => refreshQueries(queryClient, NOTIFICATIONS_QUERY_KEY),
  }).mutate;
}

export function useMarkAllRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markAllNotificationsRead,
    onSuccess: () => refreshQueries(queryClient, NOTIFICATIONS_QUERY_KEY),
  }).mutateAsync;
}
