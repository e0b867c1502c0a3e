import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupPayees } from '@/components/payees/payeeViewModel';
import { SavedBillRow } from '@/components/payees/SavedBillRow';
import { CatalogPlaceholder } from '@/components/payments/form/CatalogPlaceholder';
import { PaymentScreen } from '@/components/payments/form/PaymentScreen';
import { BILL_CATEGORY_APPEARANCE } from '@/components/transactions/transactionAppearance';
import {
  ChipGroup,
  EmptyState,
  IconTile,
  ListRow,
  type Option,
  RowGroup,
  SearchField,
  SectionHeading,
} from '@/components/ui';
import { useBillers } from '@/hooks/payments/useCatalog';
import { usePayees } from '@/hooks/payments/usePayees';
import { useLanguage } from '@/i18n/useLanguage';
import type { StackScreenProps } from '@/navigation/types';
import { BILL_CATEGORIES, type BillCategory } from '@domain/contracts/paymentCatalog';
import { getBillerMode, groupBillers } from './billViewModel';

const MAX_SAVED_BILL_COUNT = 3;

export function BillPayScreen({ navigation }: StackScreenProps<'BillPay'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: billers, error, refetch } = useBillers();
  const { data: payees = [] } = usePayees();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<BillCategory | 'all'>('all');
  const title = t('payments.billers.title');
  if (!billers) return <CatalogPlaceholder title={title} error={error} onRetry={refetch} />;

  const getCategoryLabel = (value: BillCategory) => t(`payments.billers.categories.${value}`);
  const groups = groupBillers(billers, { search, category, getCategoryLabel });
  const savedBills = search === '' && category === 'all' ? groupPayees(payees).bills : [];
  const categoryOptions: Option<BillCategory | 'all'>[] = [
    { value: 'all', label: t('common.all') },
    ...BILL_CATEGORIES.map((value) => ({
      value,
      label: getCategoryLabel(value),
      icon: BILL_CATEGORY_APPEARANCE[value].icon,
    })),
  ];

  function clearFilter() {
    setSearch('');
    setCategory('all');
  }

  return (
    <PaymentScreen title={title}>
      <SearchField label={t('payments.billers.search')} value={search} onChangeText={setSearch} />
      <ChipGroup
        scrollable
        label={t('payments.billers.category')}
        options={categoryOptions}
        value={category}
        onChange={setCategory}
      />
      {savedBills.length > 0 && (
        <>
          <SectionHeading
            title={t('payees.bills')}
            onAction={() => navigation.navigate('SavedPayees')}
          />
          <RowGroup>
            {savedBills.slice(0, MAX_SAVED_BILL_COUNT).map((payee) => (
              <SavedBillRow key={payee.id} payee={payee} />
            ))}
          </RowGroup>
        </>
      )}
      {groups.map((group) => (
        <Fragment key={group.category}>
          <SectionHeading title={getCategoryLabel(group.category)} />
          <RowGroup>
            {group.billers.map((biller) => (
              <ListRow
                key={biller.code}
                leading={
                  <IconTile
                    {...BILL_CATEGORY_APPEARANCE[biller.category]}
                    {...(biller.prepaid && { icon: 'keypad-outline' })}
                  />
                }
                title={biller.localizedName[language]}
                subtitle={t(`payments.billers.${getBillerMode(biller)}`)}
                hasChevron
                onPress={() => navigation.navigate('BillForm', { biller: biller.code })}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {groups.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('payments.billers.noMatchTitle')}
          hint={t('payments.billers.noMatchHint')}
          action={{ label: t('payments.billers.showAll'), onPress: clearFilter }}
        />
      )}
    </PaymentScreen>
  );
}
