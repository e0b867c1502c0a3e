import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useRef } from 'react';
import type { ApiError } from '@/api/errors/ApiError';
import { resolvePaymentKey } from '@/api/payments';
import { type PaymentOrder, sendPaymentOrder } from '@/services/payments/paymentOrder';
import { createPaymentSender, type PaymentSender } from '@/services/payments/paymentSender';
import type { Credential } from '@domain/contracts/credentials';
import { toPoisha } from '@domain/money';
import { useLedger } from '../ledger/useLedger';
import { useStorePayment } from '../transactions/useStorePayment';
import { useAccount } from '../useAccount';
import { useAccountCache } from '../useAccountCache';
import { useAppRuntime } from '../useAppRuntime';
import { BILL_QUERY_KEY } from './useBillLookup';
import { CATALOG_QUERY_KEY } from './useCatalog';

/** Connects a payment sender to the account's caches. Unmounting abandons the payment. */
export function usePaymentSender() {
  const runtime = useAppRuntime();
  const account = useAccount();
  const { ensureCustomerSynced } = useLedger();
  const queryClient = useQueryClient();
  const { refreshAccount, setWalletBalance } = useAccountCache();
  const storePayment = useStorePayment();
  const senderRef = useRef<PaymentSender | null>(null);

  const abandonPayment = useCallback(() => {
    senderRef.current?.abandonPayment();
    senderRef.current = null;
  }, []);
  useEffect(() => abandonPayment, [abandonPayment]);

  // Any rejection other than a mistyped secret means that this phone's data is out of date.
  function refreshStaleData({ code, details }: ApiError) {
    if (code === 'wrong_pin' || code === 'wrong_password') return;
    if (code === 'insufficient_balance') setWalletBalance(toPoisha(Number(details.walletBalance)));
    void refreshAccount();
    void queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY });
    void queryClient.invalidateQueries({ queryKey: BILL_QUERY_KEY });
  }

  async function sendOrder(order: PaymentOrder, credential: Credential, idempotencyKey: string) {
    const response = await sendPaymentOrder(order, credential, idempotencyKey);
    // Keeps a salted hash, so that a PIN set on another phone also opens the lock offline here.
    runtime.sessionManager.cacheCredential(credential, account);
    return response;
  }

  async function sendPayment(order: PaymentOrder, credential: Credential) {
    senderRef.current ??= createPaymentSender({
      accountId: account.id,
      persistence: runtime,
      createKey: randomUUID,
      ensureCustomerSynced,
      sendOrder,
      resolveKey: resolvePaymentKey,
    });
    const outcome = await senderRef.current.sendPayment(order, credential);
    if (outcome.status === 'accepted') storePayment(outcome.response);
    if (outcome.status === 'rejected') refreshStaleData(outcome.error);
    return outcome;
  }

  return { sendPayment, abandonPayment };
}
