import { useTranslation } from 'react-i18next';
import { ENTRY_ICONS } from '@/components/ledger/ledgerTones';
import { RecordFallbackScreen } from '@/components/ledger/RecordFallbackScreen';
import { WindowedList } from '@/components/ledger/WindowedList';
import { Button, ButtonRow, EmptyState, Screen, SkeletonRows } from '@/components/ui';
import { useCustomer } from '@/hooks/ledger/useCustomerQueries';
import { useLedgerStatus } from '@/hooks/ledger/useLedgerStatus';
import { useRowWindow } from '@/hooks/ledger/useRowWindow';
import type { StackScreenProps } from '@/navigation/types';
import { ENTRY_TYPES } from '@domain/contracts/ledger';
import { CustomerHeader } from './CustomerHeader';
import { CustomerSummary } from './CustomerSummary';
import { TimelineRow } from './TimelineRow';
import { getMonthBoundaries } from './timelineViewModel';

export function CustomerDetailScreen({ navigation, route }: StackScreenProps<'CustomerDetail'>) {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const isRestoring = useLedgerStatus((status) => status.isRestoring);
  const customerQuery = useCustomer(customerId);
  const rowWindow = useRowWindow(['timeline', customerId], (ledger, range) =>
    ledger.listTimeline({ customerId, ...range })
  );
  const customer = customerQuery.data;

  if (!customer) {
    return (
      <RecordFallbackScreen
        title={t('ledger.customer.title')}
        missingMessage={t('ledger.customer.missing')}
        query={customerQuery}
      />
    );
  }

  const entryButtons = ENTRY_TYPES.map((type) => (
    <Button
      key={type}
      label={t(`ledger.entryType.${type}`)}
      icon={ENTRY_ICONS[type]}
      variant={type === 'credit' ? 'amber' : 'main'}
      onPress={() => navigation.navigate('EntryForm', { customerId, type })}
    />
  ));
  const noEntries = (
    <EmptyState
      icon="create-outline"
      title={t('ledger.customer.noEntries')}
      hint={t('ledger.customer.noEntriesHint')}
    />
  );

  return (
    <Screen
      header={<CustomerHeader customer={customer} />}
      footer={<ButtonRow>{entryButtons}</ButtonRow>}
    >
      <WindowedList
        testID="timeline"
        rowWindow={rowWindow}
        header={<CustomerSummary customer={customer} />}
        emptyState={isRestoring ? <SkeletonRows rowCount={3} /> : noEntries}
        renderRow={(entry, { previousItem, nextItem }) => (
          <TimelineRow entry={entry} {...getMonthBoundaries(entry, previousItem, nextItem)} />
        )}
      />
    </Screen>
  );
}
