import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { HISTORY_FEED_QUERY_KEY, NOTIFICATIONS_QUERY_KEY, WALLET_QUERY_KEY } from '@/api/queryKeys';
import { refreshQueries } from '@/api/refreshQueries';
import { changeEmitters } from '@/services/changes/changeEmitters';
import type { ChangeTopic } from '@domain/contracts/changes';
import { ACCOUNT_QUERY_KEY } from '../useAccountCache';

/** The `notifications` topic also covers the profile, the account's status and its events. */
function getChangedQueryKeys(topics: readonly ChangeTopic[]): QueryKey[] {
  const hasWalletChange = topics.includes('wallet');
  if (topics.includes('notifications')) {
    // The wallet key is a prefix of the feed's, and one refresh of the feed is enough.
    const historyKey = hasWalletChange ? WALLET_QUERY_KEY : HISTORY_FEED_QUERY_KEY;
    return [ACCOUNT_QUERY_KEY, NOTIFICATIONS_QUERY_KEY, historyKey];
  }
  return hasWalletChange ? [ACCOUNT_QUERY_KEY, WALLET_QUERY_KEY] : [];
}

/** Notifies the subscribers of `topics` and refreshes the server queries that they affect. */
export async function applyChanges(
  queryClient: QueryClient,
  topics: readonly ChangeTopic[]
): Promise<void> {
  for (const topic of topics) changeEmitters[topic].emit();
  await Promise.all(
    getChangedQueryKeys(topics).map((queryKey) => refreshQueries(queryClient, queryKey))
  );
}
