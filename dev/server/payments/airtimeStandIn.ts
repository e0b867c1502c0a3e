import type { AirtimeOrder, AirtimeProvider } from '@server/providers/airtime';
import type { CallbackSigner } from './callbackSigner';
import { createDeliveryStandIn } from './deliveryStandIn';
import { deriveDigits } from './derivedValues';
import type { OutcomeSettings } from './outcomeSettings';

export function createAirtimeStandIn(
  outcomeSettings: OutcomeSettings,
  signer: CallbackSigner
): AirtimeProvider {
  return createDeliveryStandIn<AirtimeOrder>({
    outcomeSettings,
    signer,
    getTarget: ({ phone }) => phone,
    deliverOrder: ({ reference }) => ({
      status: 'success',
      providerRef: `R${deriveDigits(reference, 12)}`,
    }),
  });
}
