import { useErrorToast } from '@/hooks/useErrorToast';
import {
  StackActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PaymentBlockBanner } from '@/components/payments/PaymentBlockBanner';
import { Button, ButtonRow } from '@/components/ui';
import { useShareReceipt } from '@/hooks/documents/useShareReceipt';
import { useCustomer } from '@/hooks/ledger/useCustomerQueries';
import { useOpenCheckout } from '@/hooks/payments/useOpenCheckout';
import { usePaymentBlock } from '@/hooks/usePaymentBlock';
import { getRepeatRoute } from '@/navigation/paymentRoutes';
import type { RootNavigation } from '@/navigation/types';
import type { Transaction } from '@domain/contracts/transactions';
import { listResultActions, type ResultAction } from './resultViewModel';

interface ResultActionsProps {
  transaction: Transaction;
  isStatusVerified: boolean;
  checkoutUrl: string | undefined;
}

/** A top-up of a shortfall returns to the form that needed it. */
function useCloseLabelKey() {
  const routeKey = useRoute().key;
  const previousRouteName = useNavigationState(
    ({ routes }) => routes[routes.findIndex(({ key }) => key === routeKey) - 1]?.name
  );
  if (previousRouteName === 'Recharge') return 'payments.result.resumeRecharge';
  return previousRouteName === 'BillForm' ? 'payments.result.resumeBill' : 'common.done';
}

export function ResultActions({ transaction, isStatusVerified, checkoutUrl }: ResultActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const showErrorToast = useErrorToast();
  const shareReceipt = useShareReceipt(transaction);
  const openCheckout = useOpenCheckout();
  const closeLabelKey = useCloseLabelKey();
  const { data: customer } = useCustomer(transaction.customerId);
  const paymentBlock = usePaymentBlock();
  const actions = listResultActions(
    { ...transaction, isStatusVerified },
    checkoutUrl !== undefined
  );
  // The other actions open a form, which enforces the block itself.
  const checkoutBlock = actions.includes('reopenCheckout') ? paymentBlock : null;

  function reopenForm() {
    // The user chose credit for this very sale, and would not notice that a retry had lost it.
    const creditSale = customer
      ? {
          customerId: customer.id,
          customerName: customer.name,
          serviceCharge: transaction.serviceCharge,
        }
      : undefined;
    const { name, params } = getRepeatRoute(transaction, creditSale);
    navigation.dispatch(StackActions.replace(name, params));
  }

  async function reopenCheckout() {
    if (!checkoutUrl) return;
    try {
      await openCheckout({ transaction, checkoutUrl });
    } catch (error) {
      showErrorToast(error);
    }
  }

  const pressHandlers: Record<ResultAction, () => unknown> = {
    shareReceipt,
    newRecharge: () => navigation.replace('Recharge'),
    tryAgain: reopenForm,
    reopenCheckout,
  };

  return (
    <>
      {checkoutBlock && <PaymentBlockBanner block={checkoutBlock} />}
      <ButtonRow>
        {actions.map((name) => (
          <Button
            key={name}
            variant="outline"
            label={t(`payments.result.${name}`)}
            disabled={checkoutBlock !== null}
            onPress={pressHandlers[name]}
          />
        ))}
      </ButtonRow>
      <Button label={t(closeLabelKey)} onPress={navigation.goBack} />
    </>
  );
}
