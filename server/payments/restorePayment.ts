import { getCreditSaleAmount, getTotalCharge } from '@domain/payments/transactionRules';
import { normalizeTarget } from '../catalog/catalog';
import { loadCatalogNames } from '../catalog/catalogNames';
import { publishChange } from '../changes/publishChange';
import type { QueryExecutor } from '../db/database';
import { ledgerCreditSales } from '../ledger/tables';
import { lockWallet } from '../wallet/wallets';
import { insertAndDebitPayment, insertTopup } from './insertTransaction';
import { assertSufficientBalance } from './paymentChecks';
import type { LoggedPayment } from './paymentLog';
import { TOPUP_TARGET } from './topups';

/**
 * Stores a payment that a database restore lost, as it was before its provider responded. It is
 * never sent again: the sweep's query or support settles it.
 */
export async function restorePayment(
  executor: QueryExecutor,
  payment: LoggedPayment,
  target = ''
): Promise<void> {
  const { kind, userId, reference } = payment;
  const wallet = await lockWallet(executor, userId);
  await publishChange(executor, userId, 'wallet');
  if (kind === 'topup') {
    // The URL is lost, so a retry of the client's key must open a new checkout.
    const checkout = { target: TOPUP_TARGET, checkoutUrl: null, idempotencyKey: reference };
    await insertTopup(executor, { ...payment, ...checkout });
    return;
  }

  const operatorOrBiller = payment.operatorOrBiller ?? '';
  const getCatalogName = await loadCatalogNames(executor);
  const { name, billCategory } = getCatalogName(kind, operatorOrBiller);
  assertSufficientBalance(wallet.balance, getTotalCharge(payment));
  await insertAndDebitPayment(executor, wallet, {
    ...payment,
    target: await normalizeTarget(executor, { kind, target, operatorOrBiller }),
    operatorOrBillerName: name,
    billCategory,
  });
  if (payment.customerId === null) return;

  // The phones resend the sale's entry. This row lets it keep its link to the payment.
  await executor
    .insert(ledgerCreditSales)
    .values({ ownerId: userId, transactionId: payment.id, amount: getCreditSaleAmount(payment) });
}
