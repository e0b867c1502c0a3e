import {
  type InfiniteData,
  type QueryClient,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { getErrorCode } from '@/api/errors/ApiError';
import { markNotificationRead } from '@/api/notifications';
import {
  NOTIFICATION_LIST_QUERY_KEY,
  NOTIFICATIONS_QUERY_KEY,
  UNREAD_COUNT_QUERY_KEY,
} from '@/api/queryKeys';
import { refreshQueries } from '@/api/refreshQueries';
import { applyReadMarks } from '@/services/notifications/readMarks';
import type { NotificationPage } from '@domain/contracts/notifications';
import { SECOND_MS } from '@domain/duration';
import { useIsLocked } from '../useIsLocked';
import { useIsOnline } from '../useIsOnline';
import { useReadQueue } from './useReadQueue';

const SEND_RETRY_INTERVAL_MS = 5 * SECOND_MS;

async function sendReadMark(queryClient: QueryClient, notificationId: string): Promise<void> {
  try {
    const unreadCount = await markNotificationRead(notificationId);
    // The caches are empty if the account signed out during the request, and must stay so.
    queryClient.setQueryData(UNREAD_COUNT_QUERY_KEY, (data) => data && unreadCount);
    queryClient.setQueriesData<InfiniteData<NotificationPage>>(
      { queryKey: NOTIFICATION_LIST_QUERY_KEY },
      (data) => data && applyReadMarks(data, [notificationId])
    );
  } catch (error) {
    // A notification that a restored server has lost must not block the rest of the queue.
    if (getErrorCode(error) !== 'not_found') throw error;
  }
}

/** Sends the queued read marks in turn, whenever the server is reachable. Mount it once. */
export function useReadQueueSender(): void {
  const queryClient = useQueryClient();
  const { queuedIds, dequeueRead } = useReadQueue();
  const isOnline = useIsOnline();
  const isLocked = useIsLocked();
  const [nextId] = queuedIds;

  async function sendQueuedMark(notificationId: string) {
    await sendReadMark(queryClient, notificationId);
    dequeueRead(notificationId);
    void refreshQueries(queryClient, NOTIFICATIONS_QUERY_KEY);
    return null;
  }

  useQuery({
    queryKey: ['readMark', nextId],
    queryFn: nextId ? () => sendQueuedMark(nextId) : skipToken,
    enabled: nextId !== undefined && isOnline && !isLocked,
    staleTime: 0,
    refetchInterval: SEND_RETRY_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}
