import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { ActiveFilterChips } from '@/components/history/ActiveFilterChips';
import { FilterForm } from '@/components/history/FilterForm';
import { HistoryFeed } from '@/components/history/HistoryFeed';
import {
  DEFAULT_SELECTION,
  type HistorySelection,
  toHistoryFilter,
} from '@/components/history/historySelection';
import { TotalsStrip } from '@/components/history/TotalsStrip';
import { TypeChips } from '@/components/history/TypeChips';
import {
  EmptyState,
  HeaderButton,
  Screen,
  SearchField,
  Sheet,
  TabHeader,
  useIsKeyboardVisible,
} from '@/components/ui';
import { useToday } from '@/hooks/ledger/useToday';
import { useHistory } from '@/hooks/transactions/useHistory';
import { createStyles } from '@/theme/createStyles';
import { MAX_TARGET_INPUT_LENGTH } from '@domain/contracts/payees';

const SEARCH_DELAY_MS = 250;

export function HistoryScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [debouncedSearchText] = useDebounce(searchText ?? '', SEARCH_DELAY_MS);

  const filter = toHistoryFilter(selection, searchText ? debouncedSearchText : '', today);
  const history = useHistory(filter);
  const totals = selection.type === 'event' ? undefined : history.totals;
  const isSearchOpen = searchText !== null;
  const hasSheetFilter = selection.period !== 'all' || selection.status !== 'all';
  const isFilterUnloaded = Object.keys(filter).length > 0 && !history.feed.data;
  const offlineMessage = t(isFilterUnloaded ? 'history.filters.offline' : 'history.offline');
  const subtitleParts = [
    t(`history.filters.periods.${selection.period}`),
    totals && t('history.transactionCount', { count: totals.transactionCount }),
  ];

  function applySelection(nextSelection: HistorySelection) {
    setSelection(nextSelection);
    setIsFilterSheetOpen(false);
  }

  function clearFilters() {
    setSelection(DEFAULT_SELECTION);
    setSearchText(null);
  }

  const header = (
    <TabHeader
      title={t('history.title')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      actions={
        <>
          <HeaderButton
            icon={isSearchOpen ? 'close' : 'search-outline'}
            label={t(isSearchOpen ? 'history.closeSearch' : 'history.openSearch')}
            onPress={() => setSearchText(isSearchOpen ? null : '')}
          />
          <HeaderButton
            icon="funnel-outline"
            label={t('history.filters.title')}
            hasDot={hasSheetFilter}
            onPress={() => setIsFilterSheetOpen(true)}
          />
        </>
      }
    >
      {!isKeyboardVisible && <TotalsStrip totals={totals} />}
    </TabHeader>
  );

  // The unfiltered feed is never empty: it has at least the first sign-in.
  const emptyState = (
    <EmptyState
      icon="search-outline"
      title={t('history.noMatch.title')}
      hint={t('history.noMatch.hint')}
      action={{ label: t('history.filters.clear'), onPress: clearFilters }}
    />
  );

  return (
    <Screen header={header} offlineMessage={offlineMessage}>
      <View style={styles.controls}>
        {isSearchOpen && (
          <SearchField
            autoFocus
            label={t('history.search')}
            value={searchText}
            onChangeText={setSearchText}
            maxLength={MAX_TARGET_INPUT_LENGTH}
            style={styles.search}
          />
        )}
        <TypeChips selection={selection} onChange={setSelection} />
        {hasSheetFilter && (
          <ActiveFilterChips selection={selection} today={today} onChange={setSelection} />
        )}
      </View>
      {/* The key starts each filter's list at the top. */}
      <HistoryFeed key={JSON.stringify(filter)} history={history} emptyState={emptyState} />
      <Sheet
        visible={isFilterSheetOpen}
        title={t('history.filters.title')}
        onClose={() => setIsFilterSheetOpen(false)}
      >
        <FilterForm initialSelection={selection} today={today} onApply={applySelection} />
      </Sheet>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { paddingTop: spacing.sm, paddingHorizontal: spacing.pageGutter },
  search: { marginVertical: spacing.xs },
}));
