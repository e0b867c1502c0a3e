import type { Bill, BillFetchRequest } from '@domain/contracts/payments';
import { and, eq } from 'drizzle-orm';
import { getBiller, requireBillAccount } from '../catalog/catalog';
import type { BillerRow } from '../catalog/tables';
import type { QueryExecutor } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from '../http/errors';
import { type BillFetchResult, billFetchResultSchema, type BillQuery } from '../providers/bills';
import { callProvider } from '../providers/callProvider';
import { IS_CHARGED_BILL, transactions } from './tables';

const ERROR_CODE_BY_FETCH_STATUS = {
  already_paid: 'bill_already_paid',
  no_bill: 'no_bill_due',
  unknown_account: 'unknown_bill_account',
  unavailable: 'biller_unavailable',
} as const;

export function assertBillerActive({ active, code }: BillerRow): void {
  if (!active) throw new RequestError('unknown_biller', `The biller ${code} is inactive`);
}

export function toBillQuery(
  biller: BillerRow,
  { account, month = null }: BillFetchRequest
): BillQuery {
  if (biller.monthRequired && month === null) {
    throw new RequestError('invalid_request', `month: required by the biller ${biller.code}`);
  }
  return {
    biller: biller.code,
    account: requireBillAccount(account, biller),
    month: biller.monthRequired ? month : null,
  };
}

export async function queryBiller(
  { providers, logger }: ServerDependencies,
  query: BillQuery
): Promise<BillFetchResult> {
  const result = await callProvider(
    logger,
    `fetch from ${query.biller}`,
    billFetchResultSchema,
    (signal) => providers.bills.fetchBill(query, signal)
  );
  return result ?? { status: 'unavailable' };
}

export function requireDueBill(result: BillFetchResult): Bill {
  if (result.status !== 'due') {
    throw new RequestError(
      ERROR_CODE_BY_FETCH_STATUS[result.status],
      `The biller returned ${result.status}`
    );
  }
  const { amount } = result.bill;
  if (amount <= 0) throw new RequestError('no_bill_due', `The bill's amount is ${amount}`);
  return result.bill;
}

/** A biller reports a bill as due until our payment reaches it, so our own records count too. */
export async function assertBillUnpaid(
  executor: QueryExecutor,
  { biller, account }: BillQuery,
  billNumber: string
): Promise<void> {
  const [payment] = await executor
    .select({ status: transactions.status })
    .from(transactions)
    .where(
      and(
        eq(transactions.operatorOrBiller, biller),
        eq(transactions.target, account),
        eq(transactions.billNumber, billNumber),
        IS_CHARGED_BILL
      )
    );
  if (!payment) return;
  const code = payment.status === 'success' ? 'bill_already_paid' : 'bill_pending';
  throw new RequestError(code, `This bill has a payment with the status ${payment.status}`);
}

export async function fetchBill(
  dependencies: ServerDependencies,
  request: BillFetchRequest
): Promise<Bill> {
  const { executor } = dependencies.database;
  const biller = await getBiller(executor, request.biller);
  assertBillerActive(biller);
  if (!biller.fetchSupported) {
    throw new RequestError('invalid_request', `biller: ${biller.code} does not support fetching`);
  }
  const query = toBillQuery(biller, request);
  const bill = requireDueBill(await queryBiller(dependencies, query));
  await assertBillUnpaid(executor, query, bill.number);
  return bill;
}
