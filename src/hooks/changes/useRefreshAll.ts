import { useQueryClient } from '@tanstack/react-query';
import { CHANGE_TOPICS } from '@domain/contracts/changes';
import { applyChanges } from './applyChanges';

/** For pull-to-refresh: acts as if the long poll had reported every topic. */
export function useRefreshAll(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => applyChanges(queryClient, CHANGE_TOPICS);
}
