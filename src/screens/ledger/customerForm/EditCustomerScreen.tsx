import { useTranslation } from 'react-i18next';
import { RecordFallbackScreen } from '@/components/ledger/RecordFallbackScreen';
import { useCustomer } from '@/hooks/ledger/useCustomerQueries';
import { useLastKnownRecord } from '@/hooks/ledger/useLastKnownRecord';
import type { StackScreenProps } from '@/navigation/types';
import { CustomerForm } from './CustomerForm';
import { DeleteCustomerButton } from './DeleteCustomerButton';

/** This form and the customer's detail screen below it. */
const CUSTOMER_SCREEN_COUNT = 2;

export function EditCustomerScreen({ navigation, route }: StackScreenProps<'EditCustomer'>) {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const customerQuery = useCustomer(customerId);
  const customer = useLastKnownRecord(customerQuery.data);

  if (!customer) {
    return (
      <RecordFallbackScreen
        title={t('ledger.customerForm.editTitle')}
        missingMessage={t('ledger.customer.missing')}
        query={customerQuery}
      />
    );
  }

  return (
    <CustomerForm
      customerId={customerId}
      draft={customer}
      onSaved={navigation.goBack}
      renderActions={(allowLeaving) => (
        <DeleteCustomerButton
          customerId={customerId}
          onDeleted={() => {
            allowLeaving();
            navigation.pop(CUSTOMER_SCREEN_COUNT);
          }}
        />
      )}
    />
  );
}
