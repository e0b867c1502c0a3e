import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { resolvePaymentKey, startTopup } from '@/api/payments';
import { createTopupSender, type TopupSender } from '@/services/payments/topupSender';
import type { Poisha } from '@domain/money';
import { useAccount } from '../useAccount';
import { useAppRuntime } from '../useAppRuntime';
import { useOpenCheckout } from './useOpenCheckout';

/** Connects a top-up sender to the checkout browser. Unmounting abandons the top-up. */
export function useTopupSender() {
  const runtime = useAppRuntime();
  const accountId = useAccount().id;
  const openCheckout = useOpenCheckout();
  const senderRef = useRef<TopupSender | null>(null);

  useEffect(
    () => () => {
      senderRef.current?.abandonTopup();
      senderRef.current = null;
    },
    []
  );

  return function sendTopup(amount: Poisha) {
    senderRef.current ??= createTopupSender({
      accountId,
      persistence: runtime,
      createKey: randomUUID,
      startTopup,
      resolveKey: resolvePaymentKey,
      showCheckout: openCheckout,
    });
    return senderRef.current.sendTopup(amount);
  };
}
