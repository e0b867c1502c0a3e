import type { PropsWithChildren } from 'react';
import { useChangePolling } from '@/hooks/changes/useChangePolling';
import { usePushChannel } from '@/hooks/notifications/usePushChannel';
import { useReadQueueSender } from '@/hooks/notifications/useReadQueueSender';
import { useHistoryPrefetch } from '@/hooks/transactions/useHistory';

/** Keeps the signed-in account's server data current, whichever screen is open. */
export function LiveUpdates({ children }: PropsWithChildren) {
  useChangePolling();
  useHistoryPrefetch();
  usePushChannel();
  useReadQueueSender();
  return children;
}
