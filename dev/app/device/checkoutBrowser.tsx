import { useEffect } from 'react';
import type { CheckoutBrowser } from '@/services/device/types';
import { openSystemSheet } from '../frame/SystemSheet';

interface CheckoutFrameProps {
  checkoutUrl: string;
  onFinish: () => void;
}

function CheckoutFrame({ checkoutUrl, onFinish }: CheckoutFrameProps) {
  useEffect(() => {
    // In a frame, the checkout page posts this message instead of opening the app's URL scheme.
    function handleMessage(event: MessageEvent) {
      if (event.data === 'checkout-finished') onFinish();
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onFinish]);

  return <iframe className="sheet-browser" title="Checkout page" src={checkoutUrl} />;
}

export const checkoutBrowser: CheckoutBrowser = {
  async openCheckout(checkoutUrl) {
    await openSystemSheet('Checkout', (close) => (
      <CheckoutFrame checkoutUrl={checkoutUrl} onFinish={() => close(null)} />
    ));
  },
};
