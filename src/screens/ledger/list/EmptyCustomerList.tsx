import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toCustomerPrefill } from '@/components/ledger/customerFormModel';
import { EmptyState, SkeletonRows } from '@/components/ui';
import { useLedgerTotals } from '@/hooks/ledger/useCustomerQueries';
import { useLedger } from '@/hooks/ledger/useLedger';
import { useLedgerStatus } from '@/hooks/ledger/useLedgerStatus';
import type { FilterProps } from './CustomerListHeader';
import { getEmptyListCause } from './ledgerListViewModel';

interface EmptyCustomerListProps extends FilterProps {
  search: string;
}

export function EmptyCustomerList({ search, filter, onFilterChange }: EmptyCustomerListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncNow } = useLedger();
  const { hasDownloadedCustomers = false, customerCount = 0 } = useLedgerTotals().data ?? {};
  const hasSyncFailed = useLedgerStatus((status) => status.syncErrorCode !== null);
  const cause = getEmptyListCause({ search, filter, hasDownloadedCustomers, hasSyncFailed });

  function addCustomer() {
    // This also clears the search. Either could hide the new customer on the return to the list.
    onFilterChange(undefined);
    navigation.navigate('CustomerForm', toCustomerPrefill(search));
  }

  switch (cause) {
    case 'downloading':
      return <SkeletonRows />;
    case 'notDownloaded':
      return (
        <EmptyState
          icon="cloud-download-outline"
          tone="amber"
          title={t('ledger.restore.notDownloaded')}
          hint={t('ledger.restore.notDownloadedHint')}
          action={{ label: t('common.retry'), onPress: syncNow }}
        />
      );
    case 'noCustomers':
      // The totals can be read before the first rows are.
      if (customerCount > 0) return <SkeletonRows />;
      return (
        <EmptyState
          icon="people-outline"
          title={t('ledger.list.empty')}
          hint={t('ledger.list.emptyHint')}
          action={{ label: t('common.add'), icon: 'add', onPress: addCustomer }}
        />
      );
    case 'noMatch':
      return (
        <EmptyState
          icon="search-outline"
          title={t('ledger.list.noMatch')}
          action={{
            label: t('ledger.list.addSearched', { search: search.trim() }),
            onPress: addCustomer,
          }}
        />
      );
    default:
      return (
        <EmptyState
          icon="people-outline"
          title={t(`ledger.list.emptyFilter.${cause}`)}
          action={{ label: t('ledger.list.showAll'), onPress: () => onFilterChange(undefined) }}
        />
      );
  }
}
