import { eq, isNotNull, sql } from 'drizzle-orm';
import { pgView } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { transactions } from './tables';

/** Support's open payment cases, oldest first. */
export const stuckPayments = pgView('stuck_payments').as((queryBuilder) =>
  queryBuilder
    .select({
      reference: transactions.reference,
      supportReason: transactions.supportReason,
      sentToSupportAt: transactions.sentToSupportAt,
      kind: transactions.kind,
      status: transactions.status,
      target: transactions.target,
      operatorOrBiller: transactions.operatorOrBiller,
      amount: transactions.amount,
      fee: transactions.fee,
      providerRef: transactions.providerRef,
      createdAt: transactions.createdAt,
      accountPhone: sql<string>`${users.phone}`.as('account_phone'),
    })
    .from(transactions)
    .innerJoin(users, eq(users.id, transactions.userId))
    .where(isNotNull(transactions.sentToSupportAt))
    .orderBy(transactions.sentToSupportAt)
);
