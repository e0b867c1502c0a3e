import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, SearchField } from '@/components/ui';
import { useCachedValue, useSetCachedValue } from '@/hooks/ledger/useCachedValue';
import { useLedgerTotals } from '@/hooks/ledger/useCustomerQueries';
import type { TabScreenProps } from '@/navigation/types';
import { createStyles } from '@/theme/createStyles';
import type { BalanceStatus } from '@domain/ledger/balance';
import { CustomerList } from './CustomerList';
import { LedgerHeader } from './LedgerHeader';
import { parseCustomerSort } from './ledgerListViewModel';
import { SortButton } from './SortButton';

const SORT_CACHE_KEY = 'customerSort';

export function LedgerScreen({ navigation, route }: TabScreenProps<'Ledger'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const storedSort = useCachedValue(SORT_CACHE_KEY);
  const setCachedValue = useSetCachedValue();
  const { data: totals } = useLedgerTotals();
  const isLedgerEmpty = totals?.customerCount === 0;
  const sort = parseCustomerSort(storedSort ?? null);

  const setFilter = useCallback(
    (status: BalanceStatus | undefined) => navigation.setParams({ filter: status }),
    [navigation]
  );

  // A filter requested by another screen must not be overridden by an earlier search.
  useEffect(() => setSearch(''), [route.params]);

  return (
    // The offline banner says that the khata works, which is false before its first download.
    <Screen
      header={<LedgerHeader />}
      offlineMessage={totals?.hasDownloadedCustomers ? undefined : null}
    >
      {(!isLedgerEmpty || search !== '') && (
        <View style={styles.toolbar}>
          <SearchField
            label={t('ledger.list.search')}
            value={search}
            onChangeText={setSearch}
            style={styles.searchField}
          />
          <SortButton sort={sort} onChange={(value) => setCachedValue(SORT_CACHE_KEY, value)} />
        </View>
      )}
      {storedSort !== undefined && (
        <CustomerList
          search={search}
          sort={sort}
          filter={route.params?.filter}
          onFilterChange={setFilter}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.pageGutter,
  },
  searchField: { flex: 1 },
}));
