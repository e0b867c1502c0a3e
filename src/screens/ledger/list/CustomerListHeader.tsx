import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RestoreProgress } from '@/components/ledger/RestoreProgress';
import { Banner, ChipGroup } from '@/components/ui';
import { useLedgerTotals } from '@/hooks/ledger/useCustomerQueries';
import { useLedgerStatus } from '@/hooks/ledger/useLedgerStatus';
import { createStyles } from '@/theme/createStyles';
import type { BalanceStatus } from '@domain/ledger/balance';
import { NeedsAttentionLink } from '../attention/NeedsAttentionLink';

const FILTERS = ['due', 'advance', 'settled'] as const satisfies BalanceStatus[];

export interface FilterProps {
  filter: BalanceStatus | undefined;
  onFilterChange: (filter: BalanceStatus | undefined) => void;
}

interface CustomerListHeaderProps extends FilterProps {
  isSearching: boolean;
}

export const CustomerListHeader = memo(function CustomerListHeader({
  isSearching,
  filter,
  onFilterChange,
}: CustomerListHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: totals } = useLedgerTotals();
  const isStorageFull = useLedgerStatus((status) => status.syncErrorCode === 'storage_full');
  const hasCustomers = totals !== undefined && totals.customerCount > 0;

  function createOption(value: BalanceStatus | 'all', label: string, total: number) {
    return { value, label: t('ledger.list.filterChip', { label, total }) };
  }

  if (isSearching) return <View style={[styles.header, styles.belowSearch]} />;

  return (
    <View style={[styles.header, hasCustomers && styles.belowSearch]}>
      {hasCustomers && (
        <ChipGroup
          scrollable
          label={t('ledger.list.filter')}
          options={[
            createOption('all', t('common.all'), totals.customerCount),
            ...FILTERS.map((status) =>
              createOption(status, t(`ledger.balanceStatus.${status}`), totals[`${status}Count`])
            ),
          ]}
          value={filter ?? 'all'}
          onChange={(value) => onFilterChange(value === 'all' ? undefined : value)}
        />
      )}
      <NeedsAttentionLink />
      {isStorageFull && (
        <Banner
          tone="red"
          title={t('ledger.sync.storageFull')}
          message={t('ledger.errors.storage_full')}
        />
      )}
      {hasCustomers && <RestoreProgress />}
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  // Cancels the list's top padding: the chips' touch targets already separate them from the search.
  belowSearch: { marginTop: -spacing.lg },
}));
