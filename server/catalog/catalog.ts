import type { SavePayeeRequest } from '@domain/contracts/payees';
import type { Biller, LocalizedText, Operator } from '@domain/contracts/paymentCatalog';
import { parseBillAccount } from '@domain/payments/billAccount';
import { parseMobileNumber } from '@domain/phone';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { RequestError } from '../http/errors';
import { type BillerRow, billers, type OperatorRow, operators } from './tables';

const getOperatorQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(operators)
    .where(eq(operators.code, sql.placeholder('code')))
    .prepare('get_operator')
);

function toCatalogItem<Row extends { localizedName: LocalizedText; sortOrder: number }>({
  sortOrder,
  ...item
}: Row) {
  return { ...item, name: item.localizedName.en };
}

export async function listOperators(executor: QueryExecutor): Promise<Operator[]> {
  const rows = await executor
    .select()
    .from(operators)
    .where(eq(operators.active, true))
    .orderBy(operators.sortOrder, operators.code);
  return rows.map(toCatalogItem);
}

export async function listBillers(executor: QueryExecutor): Promise<Biller[]> {
  const rows = await executor
    .select()
    .from(billers)
    .where(eq(billers.active, true))
    .orderBy(billers.sortOrder, billers.code);
  return rows.map(toCatalogItem);
}

/** Also returns an inactive operator, because a replay of its payment must still succeed. */
export async function getOperator(executor: QueryExecutor, code: string): Promise<OperatorRow> {
  const [operator] = await getOperatorQuery(executor).execute({ code });
  if (!operator) throw new RequestError('unknown_operator', `No operator has the code ${code}`);
  return operator;
}

/** Also returns an inactive biller. */
export async function getBiller(executor: QueryExecutor, code: string): Promise<BillerRow> {
  const [biller] = await executor.select().from(billers).where(eq(billers.code, code));
  if (!biller) throw new RequestError('unknown_biller', `No biller has the code ${code}`);
  return biller;
}

export function requireBillAccount(input: string, biller: BillerRow): string {
  const account = parseBillAccount(input, biller);
  if (account === null) {
    throw new RequestError('invalid_bill_account', `account: expected ${biller.accountHint.en}`);
  }
  return account;
}

/** The canonical form of a typed number or bill identifier. Throws if it is invalid. */
export async function normalizeTarget(
  executor: QueryExecutor,
  { kind, target, operatorOrBiller }: Omit<SavePayeeRequest, 'nickname'>
): Promise<string> {
  if (kind === 'bill') {
    return requireBillAccount(target, await getBiller(executor, operatorOrBiller));
  }
  await getOperator(executor, operatorOrBiller);
  const phone = parseMobileNumber(target);
  if (phone === null) throw new RequestError('invalid_request', 'target: expected a mobile number');
  return phone;
}
