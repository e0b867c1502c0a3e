import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { Ledger } from '@/services/ledger/openLedger';
import type { Page } from '@/storage/ledger/page';
import { getPageIndex, getWindowRange, padWindow, type RowRange } from './rowWindow';
import { useLedgerQuery } from './useLedgerQuery';

/** Loads only the rows around the scroll position of a `WindowedList`, in one query. */
export function useRowWindow<Item>(
  queryKey: QueryKey,
  readRange: (ledger: Ledger, range: RowRange) => Promise<Page<Item>>,
  { enabled = true } = {}
) {
  const listKey = hashKey(queryKey);
  const [position, setPosition] = useState({ listKey, pageIndex: 0 });
  if (position.listKey !== listKey) setPosition({ listKey, pageIndex: 0 });

  const range = getWindowRange(position.pageIndex);
  const { data, isError, refetch } = useLedgerQuery(
    [...queryKey, range],
    async (ledger) => ({ ...(await readRange(ledger, range)), offset: range.offset, listKey }),
    { enabled, keepsPreviousData: true }
  );
  const rows = useMemo(() => data && padWindow(data.items, data.offset), [data]);

  function setFirstVisibleIndex(rowIndex: number) {
    const pageIndex = getPageIndex(rowIndex);
    if (pageIndex !== position.pageIndex) setPosition({ listKey, pageIndex });
  }

  return {
    /** Undefined until the first read. Rows above the window are null. */
    rows,
    hasMore: Boolean(data?.nextOffset),
    /** Identifies the `queryKey` that `rows` were read for. */
    loadedListKey: data?.listKey,
    isError,
    refetch,
    setFirstVisibleIndex,
  };
}

export type RowWindow<Item> = ReturnType<typeof useRowWindow<Item>>;
