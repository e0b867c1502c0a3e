import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { loadQueuedReadIds, saveQueuedReadIds } from '@/services/notifications/readMarks';
import { useLedger } from '../ledger/useLedger';

const NO_IDS: string[] = [];

/** The notifications that were read on this phone and that the server still counts as unread. */
export function useReadQueue() {
  const queryClient = useQueryClient();
  const { cache } = useLedger();
  const queueOptions = queryOptions({
    queryKey: ['readQueue'],
    queryFn: () => loadQueuedReadIds(cache),
    staleTime: Infinity,
  });
  const { data: queuedIds = NO_IDS } = useQuery(queueOptions);

  function updateQueue(getNextIds: (ids: string[]) => string[]) {
    const nextIds = queryClient.setQueryData(
      queueOptions.queryKey,
      (ids) => ids && getNextIds(ids)
    );
    if (nextIds) void saveQueuedReadIds(cache, nextIds);
  }

  return {
    queuedIds,
    async enqueueRead(notificationId: string) {
      // A tap on a system notification can start the app before the saved queue has loaded.
      await queryClient.prefetchQuery(queueOptions);
      updateQueue((ids) => [...new Set([...ids, notificationId])]);
    },
    dequeueRead: (notificationId: string) =>
      updateQueue((ids) => ids.filter((id) => id !== notificationId)),
  };
}
