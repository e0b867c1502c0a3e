import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RequestErrorBanner } from '@/components/app/RequestErrorBanner';
import {
  Button,
  ErrorState,
  GroupedRow,
  ListHeading,
  SkeletonRows,
  Spinner,
  useListContentStyle,
  useRefreshControl,
} from '@/components/ui';
import { useToday } from '@/hooks/ledger/useToday';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useFormatters } from '@/i18n/useFormatters';
import { createStyles } from '@/theme/createStyles';
import { type DatedItem, groupByDay } from './groupByDay';

/** New items arrive at the top, where FlashList's default would leave them out of view. */
const UNANCHORED_SCROLL = { disabled: true };

interface DayGroupedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  onRefresh: () => unknown;
}

/** A paged server list with one card per day, and its loading and error states. */
export function DayGroupedList<Item extends DatedItem>({
  query,
  renderRow,
  emptyState,
  onRefresh,
}: DayGroupedListProps<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayHeading } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const isOnline = useIsOnline();
  const today = useToday();
  const { data, error, isFetching, isRefetchError, hasNextPage, fetchNextPage } = query;
  const rows = useMemo(() => groupByDay(data?.pages.flatMap((page) => page.items) ?? []), [data]);

  function loadNextPage() {
    if (hasNextPage && !isFetching && isOnline) void fetchNextPage();
  }

  function renderPlaceholder() {
    if (data) return emptyState;
    if (error) return <ErrorState hint={getErrorMessage(error)} onRetry={onRefresh} />;
    return <SkeletonRows />;
  }

  function renderRefreshError() {
    if (!isRefetchError || !isOnline) return null;
    return (
      <View style={styles.block}>
        <RequestErrorBanner error={error} onRetry={onRefresh} />
      </View>
    );
  }

  function renderFooter() {
    if (!hasNextPage || !isOnline) return null;
    if (isFetching) return <Spinner />;
    return <Button variant="text" label={t('history.showMore')} onPress={loadNextPage} />;
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.item.id}
      getItemType={(row) => (row.isFirstOfDay ? 'withHeading' : 'plain')}
      renderItem={({ item: row }) => (
        <>
          {row.isFirstOfDay && <ListHeading title={formatDayHeading(row.date, today)} />}
          <GroupedRow isFirst={row.isFirstOfDay} isLast={row.isLastOfDay}>
            {renderRow(row.item)}
          </GroupedRow>
        </>
      )}
      ListHeaderComponent={renderRefreshError()}
      ListEmptyComponent={<View style={styles.block}>{renderPlaceholder()}</View>}
      ListFooterComponent={renderFooter()}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={UNANCHORED_SCROLL}
      contentContainerStyle={{ ...contentStyle, paddingTop: 0 }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  block: { paddingTop: spacing.md },
}));
