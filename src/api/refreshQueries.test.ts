import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createPagedQueryOptions } from './pagedQuery';
import { refreshQueries, scheduleFallbackRefresh } from './refreshQueries';

const queryKey = ['wallet'];

test('a first fetch that began before the change is replaced', async () => {
  const queryClient = new QueryClient();
  const staleResponse = new Promise((resolve) => setTimeout(resolve, 0, 'before'));
  const queryFn = vi.fn().mockReturnValueOnce(staleResponse).mockResolvedValue('after');
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => undefined);

  await refreshQueries(queryClient, queryKey);
  await staleResponse;

  expect(queryClient.getQueryData(queryKey)).toBe('after');
});

test('a list that is not on screen keeps one page', async () => {
  const queryClient = new QueryClient();
  const options = createPagedQueryOptions(queryKey, async () => ({ nextCursor: 'next' }));
  await queryClient.prefetchInfiniteQuery({ ...options, pages: 4 });

  await refreshQueries(queryClient, queryKey);

  expect(queryClient.getQueryData(queryKey).pages).toHaveLength(1);
});

describe('scheduleFallbackRefresh', () => {
  const queryFn = vi.fn(async () => 'after');
  let queryClient;

  beforeEach(() => {
    vi.useFakeTimers();
    queryFn.mockClear();
    queryClient = new QueryClient();
    const options = { queryKey, queryFn, initialData: 'before', staleTime: Infinity };
    new QueryObserver(queryClient, options).subscribe(() => undefined);
  });
  afterEach(() => vi.useRealTimers());

  test('refetches if the long poll reports nothing', async () => {
    scheduleFallbackRefresh(queryClient, queryKey);
    await vi.runAllTimersAsync();

    expect(queryClient.getQueryData(queryKey)).toBe('after');
  });

  test('adds no request if the long poll reports the change', async () => {
    scheduleFallbackRefresh(queryClient, queryKey);
    await refreshQueries(queryClient, queryKey);
    await vi.runAllTimersAsync();

    expect(queryFn).toHaveBeenCalledOnce();
  });
});
