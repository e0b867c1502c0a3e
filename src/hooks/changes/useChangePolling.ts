import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchChanges } from '@/api/changes';
import { createChangePoller } from '@/services/changes/changePoller';
import { useIsInForeground } from '../useIsInForeground';
import { useIsLocked } from '../useIsLocked';
import { useIsOnline } from '../useIsOnline';
import { applyChanges } from './applyChanges';

/** Holds the app's one long poll while the app is in the foreground, online and unlocked. */
export function useChangePolling(): void {
  const queryClient = useQueryClient();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const isLocked = useIsLocked();
  const [poller] = useState(() =>
    createChangePoller({
      fetchChanges,
      onChange: (topics) => void applyChanges(queryClient, topics),
    })
  );

  const shouldPoll = isInForeground && isOnline && !isLocked;
  useEffect(() => (shouldPoll ? poller.startPolling() : undefined), [poller, shouldPoll]);
}
