import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CollectCard } from '@/components/collect/CollectCard';
import { type RowContext, WindowedList } from '@/components/ledger/WindowedList';
import { FilterChips } from '@/components/reports/FilterChips';
import { RestoreGate } from '@/components/reports/RestoreGate';
import { EmptyState, ListHeading, PushedHeader, Screen, SummaryStrip } from '@/components/ui';
import { useToday } from '@/hooks/ledger/useToday';
import { useCollectSummary, useCustomersToCollect } from '@/hooks/reports/useCollect';
import { useFormatters } from '@/i18n/useFormatters';
import type { StackScreenProps } from '@/navigation/types';
import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import type { ForegroundColor } from '@/theme/foregroundColor';
import { COLLECT_GROUPS, type CollectGroup, getCollectGroup } from '@domain/ledger/dueGroups';

const GROUP_COLORS: Record<CollectGroup, ForegroundColor> = {
  overdue: 'red',
  today: 'amber',
  unpaid: 'text',
};

export function CollectScreen({ navigation }: StackScreenProps<'Collect'>) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const today = useToday();
  const [filter, setFilter] = useState<CollectGroup>();
  const { data: summary } = useCollectSummary(today);
  const rowWindow = useCustomersToCollect(today, filter);
  const hasDues = summary !== undefined && summary.all.customerCount > 0;

  function renderRow(customer: StoredCustomer, { previousItem }: RowContext<StoredCustomer>) {
    const group = getCollectGroup(customer, today);
    const startsGroup = !previousItem || getCollectGroup(previousItem, today) !== group;
    return (
      <>
        {startsGroup && (
          <ListHeading
            title={t(`collect.headings.${group}`)}
            trailing={
              summary && t('reports.customerCount', { count: summary[group].customerCount })
            }
          />
        )}
        <CollectCard customer={customer} today={today} />
      </>
    );
  }

  const header = (
    <PushedHeader
      title={t('collect.title')}
      subtitle={hasDues ? t('collect.owingCount', { count: summary.all.customerCount }) : undefined}
    >
      {hasDues && (
        <SummaryStrip
          cells={COLLECT_GROUPS.map((group) => ({
            label: t(`collect.groups.${group}`),
            value: formatTaka(summary[group].amount),
            color: GROUP_COLORS[group],
            onPress: () => setFilter(group),
          }))}
        />
      )}
    </PushedHeader>
  );

  const filterChips = (
    <FilterChips
      label={t('collect.filter')}
      options={COLLECT_GROUPS.map((value) => ({ value, label: t(`collect.groups.${value}`) }))}
      value={filter}
      onChange={setFilter}
    />
  );

  const emptyState =
    hasDues && filter ? (
      <EmptyState
        icon="calendar-outline"
        title={t(`collect.emptyGroup.${filter}`)}
        hint={filter === 'unpaid' ? undefined : t('collect.emptyGroupHint')}
        action={{ label: t('collect.showAll'), onPress: () => setFilter(undefined) }}
      />
    ) : (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('collect.empty')}
        hint={t('collect.emptyHint')}
        action={{
          label: t('collect.openLedger'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Ledger' }),
        }}
      />
    );

  return (
    <Screen header={header}>
      <RestoreGate>
        <WindowedList
          testID="collect-list"
          rowWindow={rowWindow}
          renderRow={renderRow}
          header={hasDues ? filterChips : undefined}
          emptyState={emptyState}
        />
      </RestoreGate>
    </Screen>
  );
}
