import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { createPagedQueryOptions } from './pagedQuery';
import { refreshQueries } from './refreshQueries';

const queryKey = ['wallet'];

test('a first fetch that began before the change is replaced', async () => {
  const queryClient = new QueryClient();
  const staleReply = new Promise((resolve) => setTimeout(resolve, 0, 'before'));
  const queryFn = vi.fn().mockReturnValueOnce(staleReply).mockResolvedValue('after');
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => undefined);

  await refreshQueries(queryClient, queryKey);
  await staleReply;

  expect(queryClient.getQueryData(queryKey)).toBe('after');
});

test('a list that is not on screen keeps one page', async () => {
  const queryClient = new QueryClient();
  const options = createPagedQueryOptions(queryKey, async () => ({ nextCursor: 'next' }));
  await queryClient.prefetchInfiniteQuery({ ...options, pages: 4 });

  await refreshQueries(queryClient, queryKey);

  expect(queryClient.getQueryData(queryKey).pages).toHaveLength(1);
});
