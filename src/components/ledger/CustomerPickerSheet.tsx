import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState, IconTile, ListRow, RowGroup, SearchField, Sheet, Text } from '@/components/ui';
import { useLedgerQuery } from '@/hooks/ledger/useLedgerQuery';
import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import { createStyles } from '@/theme/createStyles';
import { toCustomerPrefill } from './customerFormModel';
import { PersonRow } from './PersonRow';
import { QuickCustomerForm } from './QuickCustomerForm';

const MAX_RESULT_COUNT = 5;

interface CustomerPickerProps {
  /** Prefill the form for a new customer. */
  initialName?: string;
  initialPhone?: string | null;
  onSelect: (customer: StoredCustomer) => void;
}

interface CustomerPickerSheetProps extends CustomerPickerProps {
  visible: boolean;
  title?: string;
  onClose: () => void;
}

/** Finds a customer or adds one on the spot. Choosing a customer also closes the sheet. */
export function CustomerPickerSheet({
  visible,
  title,
  onClose,
  onSelect,
  ...prefillProps
}: CustomerPickerSheetProps) {
  const { t } = useTranslation();

  function selectCustomer(customer: StoredCustomer) {
    onClose();
    onSelect(customer);
  }

  return (
    <Sheet visible={visible} title={title ?? t('ledger.picker.title')} onClose={onClose}>
      <CustomerPicker {...prefillProps} onSelect={selectCustomer} />
    </Sheet>
  );
}

function CustomerPicker({ initialName, initialPhone, onSelect }: CustomerPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const {
    data: page,
    isError,
    refetch,
  } = useLedgerQuery(
    ['customerPicker', search],
    (ledger) => ledger.listCustomers({ search, sort: 'lastActivity', limit: MAX_RESULT_COUNT }),
    { keepsPreviousData: true }
  );

  if (isAdding) {
    return (
      <QuickCustomerForm
        prefill={{ name: initialName, phone: initialPhone, ...toCustomerPrefill(search) }}
        onSelect={onSelect}
        onCancel={() => setIsAdding(false)}
      />
    );
  }

  return (
    <View style={styles.content}>
      <SearchField
        onPage={false}
        label={t('ledger.list.search')}
        value={search}
        onChangeText={setSearch}
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="person-add-outline" round />}
          title={t('ledger.picker.newCustomer')}
          titleColor="accent"
          subtitle={search.trim() || initialName}
          hasChevron
          onPress={() => setIsAdding(true)}
        />
        {page?.items.map((customer) => (
          <PersonRow key={customer.id} customer={customer} onPress={() => onSelect(customer)} />
        ))}
      </RowGroup>
      {isError && <ErrorState onRetry={refetch} />}
      {page?.nextOffset ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('ledger.picker.hasMore')}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The height of a full result list, so that the search field stays still while typing.
  content: { minHeight: 500, gap: spacing.md },
}));
