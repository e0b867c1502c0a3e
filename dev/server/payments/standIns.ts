import type { Clock } from '@server/dependencies';
import { createAirtimeStandIn } from './airtimeStandIn';
import { createBillStandIn } from './billStandIn';
import { createCallbackSigner } from './callbackSigner';
import { createCheckoutStandIn } from './checkoutStandIn';
import { createOutcomeSettings } from './outcomeSettings';
import { createPaymentDevRoutes } from './routes';

interface PaymentStandInOptions {
  clock: Clock;
  getServerUrl: () => string;
}

/** In-memory airtime, bill and checkout providers, with their `/dev` routes. */
export function createPaymentStandIns({ clock, getServerUrl }: PaymentStandInOptions) {
  const outcomeSettings = createOutcomeSettings();
  const signer = createCallbackSigner();
  const providers = {
    airtime: createAirtimeStandIn(outcomeSettings, signer),
    bills: createBillStandIn(outcomeSettings, signer, clock),
    checkout: createCheckoutStandIn(signer, getServerUrl),
  };
  return {
    providers,
    routes: createPaymentDevRoutes(outcomeSettings, providers.checkout),
    setOutcome: outcomeSettings.setOutcome,
    createCallbackRequest: signer.createCallbackRequest,
  };
}
