import { type InfiniteData, infiniteQueryOptions, type QueryKey } from '@tanstack/react-query';
import { z, type ZodType } from 'zod';
import type { OfflinePersister } from './offlinePersister';

const MAX_SAVED_PAGE_COUNT = 3;

type PageCursor = string | null;

/** An infinite query over one of the server's cursor-paged lists. */
export function createPagedQueryOptions<Page extends { nextCursor: PageCursor }>(
  queryKey: QueryKey,
  fetchPage: (cursor: PageCursor, signal: AbortSignal) => Promise<Page>,
  persister?: OfflinePersister
) {
  return infiniteQueryOptions<Page, Error, InfiniteData<Page>, QueryKey, PageCursor>({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    persister,
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}

export function truncatePages<Page, PageParam>(
  { pages, pageParams }: InfiniteData<Page, PageParam>,
  pageCount: number
): InfiniteData<Page, PageParam> {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}

/** The offline cache's schema for an infinite query. It drops all but the first few pages. */
export function createSavedPagesSchema(pageSchema: ZodType) {
  return z
    .object({ pages: z.array(z.unknown()), pageParams: z.array(z.string().nullable()) })
    .overwrite((data) => truncatePages(data, MAX_SAVED_PAGE_COUNT))
    .refine(({ pages }) => pages.every((page) => pageSchema.safeParse(page).success));
}
