import { QueryClient } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createOfflinePersister } from './offlinePersister';
import { createPagedQueryOptions, createSavedPagesSchema } from './pagedQuery';

const queryKey = ['balance'];
const failRequest = () => Promise.reject(new Error('network error'));
const createStorage = (savedText) => ({ getItem: async () => savedText, setItem: vi.fn() });

async function loadQuery(storage, queryFn) {
  const queryClient = new QueryClient();
  await queryClient.prefetchQuery({
    queryKey,
    queryFn,
    persister: createOfflinePersister(storage, z.number()),
  });
  return queryClient;
}

test('a failed fetch leaves the saved value', async () => {
  const queryClient = await loadQuery(createStorage('400'), failRequest);
  expect(queryClient.getQueryData(queryKey)).toBe(400);
});

test.each(['{"truncated', '"wrong type"'])('the saved text %s is ignored', async (savedText) => {
  const queryClient = await loadQuery(createStorage(savedText), failRequest);
  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    data: undefined,
    error: { message: 'network error' },
  });
});

test('a slow read does not replace the fetched value', async () => {
  const slowRead = new Promise((resolve) => setTimeout(resolve, 0, '400'));
  const queryClient = await loadQuery({ ...createStorage(), getItem: () => slowRead }, () => 500);
  await slowRead;
  expect(queryClient.getQueryData(queryKey)).toBe(500);
});

test('a failed write does not fail the query', async () => {
  const storage = { ...createStorage(null), setItem: () => Promise.reject(new Error('disk full')) };
  const queryClient = await loadQuery(storage, () => 500);
  expect(queryClient.getQueryData(queryKey)).toBe(500);
});

test('an infinite query saves its first three pages', async () => {
  const storage = createStorage(null);
  const persister = createOfflinePersister(storage, createSavedPagesSchema(z.unknown()));
  const fetchPage = async (cursor) => ({ nextCursor: String(Number(cursor) + 1) });
  const options = createPagedQueryOptions(queryKey, fetchPage, persister);
  await new QueryClient().prefetchInfiniteQuery({ ...options, pages: 5 });
  expect(JSON.parse(storage.setItem.mock.lastCall[1]).pageParams).toEqual([null, '1', '2']);
});
