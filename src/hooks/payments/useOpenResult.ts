import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { isPaymentFormRoute } from '@/navigation/paymentRoutes';

/** Opens Result and removes the payment's forms from the stack, so Back cannot reach Confirm. */
export function useOpenResult() {
  const navigation = useNavigation();

  return function openResult(transactionId: string) {
    const result = { name: 'Result', params: { transactionId } };
    const state = navigation.getState();
    if (!state?.routes.some(isPaymentFormRoute)) {
      navigation.dispatch(StackActions.push(result.name, result.params));
      return;
    }
    const routes = [...state.routes.filter((route) => !isPaymentFormRoute(route)), result];
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  };
}
