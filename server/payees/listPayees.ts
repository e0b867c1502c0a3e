import type { Payee } from '@domain/contracts/payees';
import type { TransactionStatus } from '@domain/contracts/transactions';
import { getDhakaDayStart, getMonthStart, toDhakaDate } from '@domain/dates';
import { and, desc, eq, exists, or, sql } from 'drizzle-orm';
import { loadCatalogNames } from '../catalog/catalogNames';
import { definePreparedQuery } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { transactions } from '../payments/tables';
import { payees } from './tables';

function matchPayeePayments(status: TransactionStatus) {
  return and(
    eq(transactions.userId, payees.userId),
    eq(transactions.target, payees.target),
    eq(transactions.status, status),
    // A number keeps its history when it is ported. A bill identifier belongs to one biller.
    or(
      eq(transactions.kind, 'recharge'),
      eq(transactions.operatorOrBiller, payees.operatorOrBiller)
    )
  );
}

const getListQuery = definePreparedQuery((executor) => {
  const lastPayment = executor
    .select({
      transactionId: transactions.id,
      operatorOrBiller: transactions.operatorOrBiller,
      amount: transactions.amount,
      at: transactions.createdAt,
    })
    .from(transactions)
    .where(matchPayeePayments('success'))
    .orderBy(desc(transactions.createdAt))
    .limit(1)
    .as('lastPayment');
  const pendingPayments = executor
    .select({ id: transactions.id })
    .from(transactions)
    .where(matchPayeePayments('pending'));
  const { transactionId, operatorOrBiller, amount, at } = lastPayment;
  return executor
    .select({
      payee: payees,
      lastPayment: { transactionId, operatorOrBiller, amount, at },
      hasPendingPayment: exists(pendingPayments).mapWith(Boolean),
    })
    .from(payees)
    .leftJoinLateral(lastPayment, sql`true`)
    .where(eq(payees.userId, sql.placeholder('userId')))
    .orderBy(payees.createdAt, payees.id)
    .prepare('list_payees');
});

/** In the order in which they were saved. */
export async function listPayees(
  { database: { executor }, clock }: ServerDependencies,
  userId: string
): Promise<Payee[]> {
  const [rows, getCatalogName] = await Promise.all([
    getListQuery(executor).execute({ userId }),
    loadCatalogNames(executor),
  ]);
  const monthStart = getDhakaDayStart(getMonthStart(toDhakaDate(clock.now())));

  return rows.map(({ payee, lastPayment, hasPendingPayment }) => {
    const paymentSinceSaving = lastPayment && lastPayment.at > payee.updatedAt ? lastPayment : null;
    const operatorOrBiller = paymentSinceSaving?.operatorOrBiller ?? payee.operatorOrBiller;
    const { name, billCategory } = getCatalogName(payee.kind, operatorOrBiller);
    return {
      id: payee.id,
      kind: payee.kind,
      nickname: payee.nickname,
      target: payee.target,
      operatorOrBiller,
      operatorOrBillerName: name,
      billCategory,
      lastPayment: lastPayment && {
        transactionId: lastPayment.transactionId,
        amount: lastPayment.amount,
        at: lastPayment.at.toISOString(),
      },
      paidThisMonth: lastPayment !== null && lastPayment.at >= monthStart,
      hasPendingPayment,
    };
  });
}
