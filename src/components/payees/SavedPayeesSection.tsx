import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChipRow, RowGroup, SectionHeading } from '@/components/ui';
import { useOperators } from '@/hooks/payments/useCatalog';
import { usePayees } from '@/hooks/payments/usePayees';
import { groupPayees } from './payeeViewModel';
import { SavedBillRow } from './SavedBillRow';
import { SavedNumberTile } from './SavedNumberTile';

const MAX_NUMBER_COUNT = 10;
const MAX_BILL_COUNT = 3;

/** Home's shortcuts to saved numbers and bills. Renders nothing while there are none. */
export function SavedPayeesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: payees = [] } = usePayees();
  // Loaded ahead, so that Recharge and its confirm sheet open without waiting for the network.
  useOperators();
  if (payees.length === 0) return null;
  const { numbers, bills } = groupPayees(payees);

  return (
    <>
      <SectionHeading
        title={t('payees.homeTitle')}
        onAction={() => navigation.navigate('SavedPayees')}
      />
      {numbers.length > 0 && (
        <ChipRow scrollable>
          {numbers.slice(0, MAX_NUMBER_COUNT).map((payee) => (
            <SavedNumberTile key={payee.id} payee={payee} />
          ))}
        </ChipRow>
      )}
      {bills.length > 0 && (
        <RowGroup>
          {bills.slice(0, MAX_BILL_COUNT).map((payee) => (
            <SavedBillRow key={payee.id} payee={payee} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
