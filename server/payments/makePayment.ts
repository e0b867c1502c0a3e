import type { PaymentRequest } from '@domain/contracts/payments';
import type { Language } from '@domain/language';
import { ZERO_POISHA } from '@domain/money';
import { getCreditSaleAmount, getTotalCharge } from '@domain/payments/transactionRules';
import { publishChange } from '../changes/publishChange';
import type { QueryExecutor } from '../db/database';
import type { Clock, ServerDependencies } from '../dependencies';
import { recordCreditSale } from '../ledger/creditSales';
import { callProvider } from '../providers/callProvider';
import { type DeliveryResult, deliveryResultSchema } from '../providers/delivery';
import { lockWallet } from '../wallet/wallets';
import { formatCreditSaleNote } from './creditSaleNote';
import type { PaymentIdentity, PaymentKey } from './idempotency';
import { insertAndDebitPayment } from './insertTransaction';
import { assertFeeUnchanged, assertNoDuplicate, assertSufficientBalance } from './paymentChecks';
import { logPayment } from './paymentLog';
import { checkPreconditions } from './preconditions';
import { toDeliveryOutcome } from './providerOutcomes';
import { generateReference } from './reference';
import type { PaymentState } from './serialization';
import { settlePayment } from './settle';
import type { TransactionRow } from './tables';
import { getPaymentState } from './transactionStore';

export interface PaymentContext extends PaymentKey {
  language: Language;
}

/** The fields that the server decides. */
type PaymentTerms = Pick<TransactionRow, 'fee' | 'operatorOrBillerName'> &
  Partial<Pick<TransactionRow, 'billCategory' | 'billNumber' | 'billMonth' | 'billAccountName'>>;

/** What differs between a recharge and a bill payment. */
interface PaymentOrder {
  request: PaymentRequest;
  identity: PaymentIdentity;
  /** Runs under the wallet's lock and never for a replay. Throws to reject the payment. */
  resolveTerms(executor: QueryExecutor): PaymentTerms | Promise<PaymentTerms>;
  sendProviderOrder(transaction: TransactionRow, signal: AbortSignal): Promise<DeliveryResult>;
}

function getCreditSaleFields({ customerId, serviceCharge = ZERO_POISHA }: PaymentRequest) {
  return customerId
    ? { customerId, serviceCharge }
    : { customerId: null, serviceCharge: ZERO_POISHA };
}

async function debitWallet(
  executor: QueryExecutor,
  clock: Clock,
  { language, ...key }: PaymentContext,
  order: PaymentOrder
): Promise<PaymentState & { isReplay: boolean }> {
  const identity = { ...order.identity, ...getCreditSaleFields(order.request) };
  const wallet = await lockWallet(executor, key.userId);
  const now = clock.now();
  const { replayed, duplicate } = await checkPreconditions(executor, key, identity, now);
  if (replayed) return { transaction: replayed, walletBalance: wallet.balance, isReplay: true };

  const payment = { ...identity, ...(await order.resolveTerms(executor)) };
  assertFeeUnchanged(payment.fee, order.request.expectedFee);
  if (!order.request.confirmDuplicate) assertNoDuplicate(duplicate);
  assertSufficientBalance(wallet.balance, getTotalCharge(payment));

  const { transaction, walletBalance } = await insertAndDebitPayment(executor, wallet, {
    ...key,
    ...payment,
    reference: generateReference(),
    createdAt: now,
  });
  if (transaction.customerId !== null) {
    await recordCreditSale(executor, {
      ownerId: key.userId,
      customerId: transaction.customerId,
      transactionId: transaction.id,
      amount: getCreditSaleAmount(transaction),
      note: formatCreditSaleNote(transaction, language),
      now,
    });
  }
  return { transaction, walletBalance, isReplay: false };
}

/**
 * The path of every recharge and bill payment. The caller has verified the PIN or password.
 * Only the request that commits the debit sends; after a crash, the sweep's query settles it.
 */
export async function makePayment(
  dependencies: ServerDependencies,
  context: PaymentContext,
  order: PaymentOrder
): Promise<PaymentState> {
  const { database, clock, logger } = dependencies;
  const debit = await database.runTransaction((executor) =>
    debitWallet(executor, clock, context, order)
  );
  if (debit.isReplay) return debit;

  const { transaction } = debit;
  logPayment(logger, transaction);
  const result = await callProvider(
    logger,
    `send ${transaction.reference}`,
    deliveryResultSchema,
    (signal) => order.sendProviderOrder(transaction, signal)
  );
  const outcome = toDeliveryOutcome(result);
  if (outcome !== null) return settlePayment(dependencies, transaction, outcome);

  // Settling publishes the change, so only a payment that stays pending needs this.
  await publishChange(database.executor, context.userId, 'wallet');
  return getPaymentState(database.executor, transaction.id);
}
