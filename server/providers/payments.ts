import type { AirtimeProvider } from './airtime';
import type { BillProvider } from './bills';
import type { CheckoutProvider } from './checkout';

export interface PaymentProviders {
  airtime: AirtimeProvider;
  bills: BillProvider;
  checkout: CheckoutProvider;
}
