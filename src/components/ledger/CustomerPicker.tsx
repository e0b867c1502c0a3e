import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState, IconTile, ListRow, RowGroup, SearchField, Text } from '@/components/ui';
import { useLedgerQuery } from '@/hooks/ledger/useLedgerQuery';
import type { CustomerPrefill } from '@/navigation/params/ledger';
import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import { createStyles } from '@/theme/createStyles';
import { toCustomerPrefill } from './customerFormModel';
import { PersonRow } from './PersonRow';
import { QuickCustomerForm } from './QuickCustomerForm';

const MAX_RESULT_COUNT = 5;

interface CustomerPickerProps {
  initialName?: string;
  initialPhone?: string | null;
  /** If set, the picker opens on the form for a new customer, with these values. */
  initialDraft: CustomerPrefill | null;
  onDraftChange: (draft: CustomerPrefill | null) => void;
  onSelect: (customer: StoredCustomer) => void;
}

export function CustomerPicker({
  initialName,
  initialPhone,
  initialDraft,
  onDraftChange,
  onSelect,
}: CustomerPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const [formPrefill, setFormPrefill] = useState(initialDraft);
  const {
    data: page,
    isError,
    refetch,
  } = useLedgerQuery(
    ['customerPicker', search],
    (ledger) => ledger.listCustomers({ search, sort: 'lastActivity', limit: MAX_RESULT_COUNT }),
    { keepsPreviousData: true }
  );

  function openForm() {
    setFormPrefill({ name: initialName, phone: initialPhone, ...toCustomerPrefill(search) });
  }

  function closeForm() {
    setFormPrefill(null);
    onDraftChange(null);
  }

  if (formPrefill) {
    return (
      <QuickCustomerForm
        prefill={formPrefill}
        onChange={onDraftChange}
        onSelect={onSelect}
        onCancel={closeForm}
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
          onPress={openForm}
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
