import { useRef, useState } from 'react';
import { type ConfirmationState, getStateAfterSend } from '@/services/payments/confirmationState';
import type { PaymentOrder } from '@/services/payments/paymentOrder';
import type { Credential } from '@domain/contracts/credentials';
import { useAccount } from '../useAccount';
import { useOpenResult } from './useOpenResult';
import { usePaymentSender } from './usePaymentSender';

/** The confirm sheet's state. It lives in the screen, so it survives a visit to Add Money. */
export function usePaymentConfirmation() {
  const { walletBalance } = useAccount();
  const { sendPayment, abandonPayment } = usePaymentSender();
  const openResult = useOpenResult();
  const [state, setState] = useState<ConfirmationState | null>(null);
  const [isSending, setIsSending] = useState(false);
  const [balanceAtSend, setBalanceAtSend] = useState(walletBalance);
  // Two taps can both arrive before `isSending` has rendered.
  const isSendingRef = useRef(false);

  function updateIsSending(value: boolean) {
    isSendingRef.current = value;
    setIsSending(value);
  }

  /** Resolves with the error if the server rejected `credential`, otherwise with null. */
  async function submitPayment(order: PaymentOrder, credential: Credential) {
    if (isSendingRef.current) return null;
    updateIsSending(true);
    if (state?.step.name !== 'outcomeUnknown') setBalanceAtSend(walletBalance);

    const outcome = await sendPayment(order, credential);
    if (outcome.status === 'abandoned') return null;
    if (outcome.status === 'accepted') {
      // `isSending` stays set, so that nothing can be sent while the screen closes.
      setState(null);
      openResult(outcome.response.transaction);
      return null;
    }
    const nextState = getStateAfterSend(order, credential, outcome);
    setState(nextState);
    updateIsSending(false);
    return nextState.step.name === 'credentialRejected' ? nextState.step.error : null;
  }

  function closeSheet() {
    abandonPayment();
    updateIsSending(false);
    setState(null);
  }

  // The live balance may already include this payment's debit while its response is outstanding.
  const isUnresolved = isSending || state?.step.name === 'outcomeUnknown';
  return {
    state,
    isSending,
    balanceBefore: isUnresolved ? balanceAtSend : walletBalance,
    openSheet: (order: PaymentOrder) =>
      setState((current) => current ?? { order, step: { name: 'ready' } }),
    closeSheet,
    submitPayment,
  };
}

export type PaymentConfirmation = ReturnType<typeof usePaymentConfirmation>;
