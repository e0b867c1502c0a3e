import { useNavigation } from '@react-navigation/native';
import type { HistoryFilter } from '@domain/contracts/history';
import { PAYEE_KINDS } from '@domain/contracts/payees';
import { CHARGED_STATUSES } from '@domain/payments/transactionRules';

/** Opens the rows behind a spending figure: recharges and bills that were not refunded. */
export function useOpenPayments() {
  const navigation = useNavigation();
  return (title: string, filter: HistoryFilter) =>
    navigation.navigate('FilteredHistory', {
      title,
      filter: { type: [...PAYEE_KINDS], status: [...CHARGED_STATUSES], ...filter },
    });
}
