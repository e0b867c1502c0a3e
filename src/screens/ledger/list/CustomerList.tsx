import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard } from 'react-native';
import { PersonRow } from '@/components/ledger/PersonRow';
import { WindowedList } from '@/components/ledger/WindowedList';
import { GroupedRow } from '@/components/ui';
import { useRowWindow } from '@/hooks/ledger/useRowWindow';
import type { CustomerListItem } from '@/services/ledger/ledgerReads';
import type { CustomerSort } from '@/storage/ledger/customerQueries';
import { arePropsDeeplyEqual } from '@/utils/arePropsDeeplyEqual';
import { CustomerListHeader, type FilterProps } from './CustomerListHeader';
import { EmptyCustomerList } from './EmptyCustomerList';

interface CustomerListProps extends FilterProps {
  search: string;
  sort: CustomerSort;
}

export function CustomerList({ search, sort, ...filterProps }: CustomerListProps) {
  const isSearching = search.trim() !== '';
  // A search ignores the filter, or a hidden customer would be offered as a new one.
  const query = { search, sort, filter: isSearching ? undefined : filterProps.filter };
  const rowWindow = useRowWindow(['customers', query], (ledger, range) =>
    ledger.listCustomers({ ...query, ...range })
  );

  return (
    <WindowedList
      testID="customer-list"
      rowWindow={rowWindow}
      header={<CustomerListHeader isSearching={isSearching} {...filterProps} />}
      emptyState={<EmptyCustomerList search={search} {...filterProps} />}
      renderRow={(customer, { isFirst, isLast }) => (
        <CustomerRow customer={customer} isFirst={isFirst} isLast={isLast} />
      )}
    />
  );
}

interface CustomerRowProps {
  customer: CustomerListItem;
  isFirst: boolean;
  isLast: boolean;
}

const CustomerRow = memo(function CustomerRow({ customer, isFirst, isLast }: CustomerRowProps) {
  const navigation = useNavigation();

  function openCustomer() {
    Keyboard.dismiss();
    navigation.navigate('CustomerDetail', { customerId: customer.id });
  }

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <PersonRow customer={customer} onPress={openCustomer} />
    </GroupedRow>
  );
}, arePropsDeeplyEqual);
