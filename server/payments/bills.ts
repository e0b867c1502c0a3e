import type { Bill, BillPaymentRequest } from '@domain/contracts/payments';
import { getBiller } from '../catalog/catalog';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from '../http/errors';
import {
  assertBillerActive,
  assertBillUnpaid,
  queryBiller,
  requireDueBill,
  toBillQuery,
} from './billLookup';
import { makePayment, type PaymentContext } from './makePayment';
import { assertAmountInRange } from './paymentChecks';
import type { PaymentState } from './serialization';

function assertBillUnchanged(bill: Bill, { amount, billNumber }: BillPaymentRequest): void {
  if (bill.amount === amount && (!billNumber || billNumber === bill.number)) return;
  throw new RequestError('bill_changed', "amount or billNumber differs from the biller's", {
    amount: bill.amount,
    billNumber: bill.number,
  });
}

export async function payBill(
  dependencies: ServerDependencies,
  context: PaymentContext,
  request: BillPaymentRequest
): Promise<PaymentState> {
  const { amount } = request;
  const biller = await getBiller(dependencies.database.executor, request.biller);
  const query = toBillQuery(biller, request);
  // Fetched before the wallet is locked, but validated under the lock, after the replay check.
  const fetchResult =
    biller.active && biller.fetchSupported ? await queryBiller(dependencies, query) : null;

  return makePayment(dependencies, context, {
    request,
    identity: {
      kind: 'bill',
      target: query.account,
      amount,
      operatorOrBiller: biller.code,
      billMonth: query.month ?? undefined,
      billNumber: request.billNumber || undefined,
    },
    async resolveTerms(executor) {
      assertBillerActive(biller);
      const bill = fetchResult && requireDueBill(fetchResult);
      const billNumber = bill?.number || request.billNumber || null;
      if (billNumber !== null) await assertBillUnpaid(executor, query, billNumber);
      if (bill) assertBillUnchanged(bill, request);
      assertAmountInRange(amount, biller);
      return {
        fee: biller.fee,
        operatorOrBillerName: biller.localizedName,
        billCategory: biller.category,
        billNumber,
        billMonth: query.month ?? bill?.month ?? null,
        billAccountName: bill?.name || null,
      };
    },
    sendProviderOrder: ({ reference, billNumber }, signal) =>
      dependencies.providers.bills.sendPayment({ ...query, reference, billNumber, amount }, signal),
  });
}
