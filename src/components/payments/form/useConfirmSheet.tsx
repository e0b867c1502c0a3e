import { useNewPaymentBlock } from '@/hooks/payments/useNewPaymentBlock';
import { usePaymentConfirmation } from '@/hooks/payments/usePaymentConfirmation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { PaymentOrder } from '@/services/payments/paymentOrder';
import { ConfirmSheet } from '../confirm/ConfirmSheet';

/** A payment form's confirm sheet and discard dialog. Render `formOverlays` in the screen. */
export function useConfirmSheet(hasUnsubmittedText: boolean) {
  const block = useNewPaymentBlock();
  const confirmation = usePaymentConfirmation();
  const { discardDialog, allowLeaving } = useUnsavedChangesGuard(hasUnsubmittedText);

  function openConfirmSheet(order: PaymentOrder) {
    // The keyboard's return key and a one-tap repeat both bypass the disabled button.
    if (block) return;
    // From here on Result may replace the form, also after the sheet has closed.
    allowLeaving();
    confirmation.openSheet(order);
  }

  const formOverlays = (
    <>
      <ConfirmSheet confirmation={confirmation} />
      {discardDialog}
    </>
  );
  return { openConfirmSheet, formOverlays };
}
