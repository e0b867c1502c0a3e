import type { Poisha } from '@domain/money';
import { publishChange } from '../changes/publishChange';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from '../http/errors';
import { callProvider } from '../providers/callProvider';
import { type CheckoutOrder, checkoutSessionSchema, WALLET_CURRENCY } from '../providers/checkout';
import { lockWallet } from '../wallet/wallets';
import type { PaymentIdentity } from './idempotency';
import { insertTopup } from './insertTransaction';
import type { PaymentContext } from './makePayment';
import { logPayment } from './paymentLog';
import { checkPreconditions } from './preconditions';
import { generateReference } from './reference';
import type { TransactionRow } from './tables';

export const TOPUP_TARGET = 'wallet';

async function createCheckoutSession(
  { providers, logger }: ServerDependencies,
  order: Pick<CheckoutOrder, 'reference' | 'amount' | 'language'>
) {
  const paths = {
    returnPath: `/checkout-return/${order.reference}`,
    callbackPath: '/callbacks/checkout',
  };
  const session = await callProvider(
    logger,
    `create checkout ${order.reference}`,
    checkoutSessionSchema,
    (signal) =>
      providers.checkout.createSession({ ...order, ...paths, currency: WALLET_CURRENCY }, signal)
  );
  if (session === null) {
    throw new RequestError('checkout_unavailable', 'The checkout provider did not open a session');
  }
  return session;
}

/**
 * The session is created before the row, so every stored top-up has a checkout URL. A session
 * that a crash or a parallel request leaves without a row cannot be paid: nobody receives its URL.
 */
export async function startTopup(
  dependencies: ServerDependencies,
  { language, ...key }: PaymentContext,
  amount: Poisha
): Promise<TransactionRow> {
  const { database, clock, logger } = dependencies;
  const identity: PaymentIdentity = { kind: 'topup', target: TOPUP_TARGET, amount };
  const { replayed } = await checkPreconditions(database.executor, key, identity, clock.now());
  if (replayed) return replayed;

  const reference = generateReference();
  const session = await createCheckoutSession(dependencies, { reference, amount, language });
  const topup = await database.runTransaction(async (executor) => {
    await lockWallet(executor, key.userId);
    const now = clock.now();
    const { replayed: parallelTopup } = await checkPreconditions(executor, key, identity, now);
    if (parallelTopup) return parallelTopup;

    await publishChange(executor, key.userId, 'wallet');
    return insertTopup(executor, {
      ...key,
      ...identity,
      reference,
      checkoutSessionId: session.sessionId,
      checkoutUrl: session.checkoutUrl,
      createdAt: now,
    });
  });
  if (topup.reference === reference) logPayment(logger, topup);
  return topup;
}
