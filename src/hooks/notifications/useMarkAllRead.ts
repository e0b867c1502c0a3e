import { useQueryClient } from '@tanstack/react-query';
import { markAllNotificationsRead } from '@/api/notifications';
import { NOTIFICATIONS_QUERY_KEY } from '@/api/queryKeys';
import { refreshQueries } from '@/api/refreshQueries';

/** Never queued: sent later, it would also mark notifications that the user has not seen. */
export function useMarkAllRead() {
  const queryClient = useQueryClient();
  return async function markAllRead() {
    await markAllNotificationsRead();
    await refreshQueries(queryClient, NOTIFICATIONS_QUERY_KEY);
  };
}
