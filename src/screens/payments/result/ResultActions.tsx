import {
  StackActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaymentBlockBanner } from '@/components/payments/PaymentBlockBanner';
import { Button, useToast } from '@/components/ui';
import { useShareReceipt } from '@/hooks/documents/useShareReceipt';
import { useOpenCheckout } from '@/hooks/payments/useOpenCheckout';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePaymentBlock } from '@/hooks/usePaymentBlock';
import { getRepeatRoute, isPaymentFormRoute } from '@/navigation/paymentRoutes';
import type { RootNavigation } from '@/navigation/types';
import { createStyles } from '@/theme/createStyles';
import type { Transaction } from '@domain/contracts/transactions';
import { listResultActions, type ResultAction } from './resultViewModel';

interface ResultActionsProps {
  transaction: Transaction;
  isStatusVerified: boolean;
  checkoutUrl: string | undefined;
}

function useIsAbovePaymentForm(): boolean {
  const routeKey = useRoute().key;
  return useNavigationState(({ routes }) => {
    const previousRoute = routes[routes.findIndex(({ key }) => key === routeKey) - 1];
    return previousRoute !== undefined && isPaymentFormRoute(previousRoute);
  });
}

export function ResultActions({ transaction, isStatusVerified, checkoutUrl }: ResultActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const shareReceipt = useShareReceipt(transaction);
  const openCheckout = useOpenCheckout();
  const isAbovePaymentForm = useIsAbovePaymentForm();
  const paymentBlock = usePaymentBlock();
  const actions = listResultActions(
    { ...transaction, isStatusVerified },
    checkoutUrl !== undefined
  );
  // The other actions open a form, which enforces the block itself.
  const checkoutBlock = actions.includes('reopenCheckout') ? paymentBlock : null;

  function reopenForm() {
    const { name, params } = getRepeatRoute(transaction);
    navigation.dispatch(StackActions.replace(name, params));
  }

  async function reopenCheckout() {
    if (!checkoutUrl) return;
    try {
      await openCheckout({ transaction, checkoutUrl });
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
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
      <View style={styles.row}>
        {actions.map((name) => (
          <Button
            key={name}
            variant="outline"
            label={t(`payments.result.${name}`)}
            disabled={checkoutBlock !== null}
            onPress={pressHandlers[name]}
            style={styles.action}
          />
        ))}
      </View>
      <Button
        label={t(isAbovePaymentForm ? 'payments.result.resumePayment' : 'common.done')}
        onPress={navigation.goBack}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // Buttons with long labels or large text stack.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
