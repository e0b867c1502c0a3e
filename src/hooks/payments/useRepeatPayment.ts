import { StackActions, useNavigation } from '@react-navigation/native';
import { getPayeeRoute, getRepeatRoute, type PaymentRoute } from '@/navigation/paymentRoutes';
import type { Payee } from '@domain/contracts/payees';
import type { Transaction } from '@domain/contracts/transactions';

function usePushPaymentRoute() {
  const navigation = useNavigation();
  return ({ name, params }: PaymentRoute) => {
    // The second tap of a double tap arrives after this screen has lost focus.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
  };
}

/** Returns a function that opens the form of an earlier payment, filled in. */
export function useRepeatPayment() {
  const pushPaymentRoute = usePushPaymentRoute();
  return (transaction: Transaction) => pushPaymentRoute(getRepeatRoute(transaction));
}

/** Returns a function that opens the form of a saved number or bill account, filled in. */
export function usePayPayee() {
  const pushPaymentRoute = usePushPaymentRoute();
  return (payee: Payee) => pushPaymentRoute(getPayeeRoute(payee));
}
