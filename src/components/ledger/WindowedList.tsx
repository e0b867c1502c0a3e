import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { ErrorState, SkeletonRows, useListContentStyle, useRefreshControl } from '@/components/ui';
import { useLedger } from '@/hooks/ledger/useLedger';
import type { RowWindow } from '@/hooks/ledger/useRowWindow';

/** By default FlashList scrolls past a row inserted at the top, which would hide a new entry. */
const CONTENT_POSITION_CONFIG = { disabled: true };

export interface RowContext<Item> {
  previousItem: Item | null;
  nextItem: Item | null;
  isFirst: boolean;
  isLast: boolean;
}

interface WindowedListProps<Item> {
  rowWindow: RowWindow<Item>;
  renderRow: (item: Item, context: RowContext<Item>) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
  testID?: string;
}

/** A list of ledger rows, with its loading and error states. Pulling it down syncs the ledger. */
export function WindowedList<Item extends { id: string }>({
  rowWindow,
  renderRow,
  header,
  emptyState,
  testID,
}: WindowedListProps<Item>) {
  const { rows, hasMore, loadedListKey, isError, refetch, setFirstVisibleIndex } = rowWindow;
  const listRef = useRef<FlashListRef<Item | null>>(null);
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(useLedger().syncNow);
  const data = rows && !isError ? rows : [];

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [loadedListKey]);

  function renderItem({ item, index }: ListRenderItemInfo<Item | null>) {
    // An unloaded row keeps its measured height, so that the rows below it do not move.
    if (!item) return <View style={{ height: listRef.current?.getLayout(index)?.height }} />;
    return renderRow(item, {
      previousItem: data[index - 1] ?? null,
      nextItem: data[index + 1] ?? null,
      isFirst: index === 0,
      isLast: index === data.length - 1 && !hasMore,
    });
  }

  function renderEmptyList() {
    if (isError) return <ErrorState onRetry={refetch} />;
    return rows ? emptyState : <SkeletonRows />;
  }

  return (
    <FlashList
      ref={listRef}
      testID={testID}
      data={data}
      renderItem={renderItem}
      keyExtractor={(item, index) => item?.id ?? String(index)}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyList()}
      onScroll={() => setFirstVisibleIndex(listRef.current?.getFirstVisibleIndex() ?? 0)}
      maintainVisibleContentPosition={CONTENT_POSITION_CONFIG}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
    />
  );
}
