import type { InfiniteData } from '@tanstack/react-query';
import { z, type ZodType } from 'zod';

const MAX_SAVED_PAGE_COUNT = 3;

type PageCursor = string | null;

interface CursorPaging {
  initialPageParam: PageCursor;
  getNextPageParam: (lastPage: { nextCursor: PageCursor }) => PageCursor;
}

/** The paging options of an infinite query over one of the server's lists. */
export const CURSOR_PAGING: CursorPaging = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
};

export function takeFirstPages<Page, PageParam>(
  { pages, pageParams }: InfiniteData<Page, PageParam>,
  pageCount: number
): InfiniteData<Page, PageParam> {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}

/** The offline cache's schema for an infinite query. It drops all but the first few pages. */
export function createSavedPagesSchema(pageSchema: ZodType) {
  return z
    .object({ pages: z.array(z.unknown()), pageParams: z.array(z.string().nullable()) })
    .overwrite((data) => takeFirstPages(data, MAX_SAVED_PAGE_COUNT))
    .refine(({ pages }) => pages.every((page) => pageSchema.safeParse(page).success));
}
