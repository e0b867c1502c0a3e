import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui';
import type { PaymentConfirmation } from '@/hooks/payments/usePaymentConfirmation';
import { ConfirmStep } from './ConfirmStep';
import { OrderSummary } from './OrderSummary';

interface ConfirmSheetProps {
  confirmation: PaymentConfirmation;
}

export function ConfirmSheet({ confirmation }: ConfirmSheetProps) {
  const { t } = useTranslation();
  const { state, isSending, balanceBefore, closeSheet } = confirmation;

  return (
    <Sheet
      visible={state !== null}
      title={state ? t(`payments.confirm.${state.order.kind}Title`) : ''}
      dismissible={!isSending}
      onClose={closeSheet}
    >
      {state && (
        <>
          <OrderSummary order={state.order} balanceBefore={balanceBefore} />
          <ConfirmStep {...state} confirmation={confirmation} />
        </>
      )}
    </Sheet>
  );
}
