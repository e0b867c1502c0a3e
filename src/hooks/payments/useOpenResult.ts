import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { isPaymentFormRoute } from '@/navigation/paymentRoutes';
import type { Transaction } from '@domain/contracts/transactions';

/** Opens Result and removes the payment's forms from the stack, so Back cannot reach Confirm. */
export function useOpenResult() {
  const navigation = useNavigation();

  return function openResult({ id, kind }: Transaction) {
    const result = { name: 'Result', params: { transactionId: id } };
    const state = navigation.getState();
    // A top-up may be covering the shortfall of a form that is still open.
    if (kind === 'topup' || !state?.routes.some(isPaymentFormRoute)) {
      navigation.dispatch(StackActions.push(result.name, result.params));
      return;
    }
    const routes = [...state.routes.filter((route) => !isPaymentFormRoute(route)), result];
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  };
}
