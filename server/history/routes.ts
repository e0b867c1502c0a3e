import { idSchema } from '@domain/contracts/common';
import {
  historyFilterSchema,
  historyPageSchema,
  historyQuerySchema,
  historyTotalsSchema,
  spendingQuerySchema,
  spendingReportSchema,
  transactionPageSchema,
} from '@domain/contracts/history';
import { transactionDetailSchema } from '@domain/contracts/transactions';
import { z } from 'zod';
import { definePrivateRoute } from '../accounts/privateRoute';
import { pageCursorSchema } from '../http/pageCursor';
import { createRouter, defineJsonResponses } from '../http/router';
import { findCreditSaleEntry } from '../ledger/creditSales';
import { serializeTransaction } from '../payments/serialization';
import { getTransaction } from '../payments/transactionStore';
import { getHistoryPage, getTransactionPage } from './feed';
import { getSpendingReport } from './spendingReport';
import { getHistoryTotals } from './totals';

const pageQuerySchema = historyQuerySchema.extend({ cursor: pageCursorSchema });

const historyRoute = definePrivateRoute({
  method: 'get',
  path: '/history',
  summary: 'List transactions and account events, newest first',
  request: { query: pageQuerySchema },
  responses: defineJsonResponses(historyPageSchema),
});

const totalsRoute = definePrivateRoute({
  method: 'get',
  path: '/history/totals',
  summary: 'Sum the transactions that match a filter',
  request: { query: historyFilterSchema },
  responses: defineJsonResponses(historyTotalsSchema),
});

const transactionListRoute = definePrivateRoute({
  method: 'get',
  path: '/transactions',
  summary: 'List transactions, newest first',
  request: { query: pageQuerySchema },
  responses: defineJsonResponses(transactionPageSchema),
});

const transactionRoute = definePrivateRoute({
  method: 'get',
  path: '/transactions/{id}',
  summary: 'Get a transaction and its ledger entry',
  request: { params: z.object({ id: idSchema }) },
  responses: defineJsonResponses(transactionDetailSchema),
});

const spendingRoute = definePrivateRoute({
  method: 'get',
  path: '/reports/spending',
  summary: 'Sum spending by kind, operator, biller and month',
  request: { query: spendingQuerySchema },
  responses: defineJsonResponses(spendingReportSchema),
});

export const historyRoutes = createRouter()
  .openapi(historyRoute, async (context) => {
    const { executor } = context.var.dependencies.database;
    const { userId } = context.var.session;
    return context.json(await getHistoryPage(executor, userId, context.req.valid('query')), 200);
  })
  .openapi(totalsRoute, async (context) => {
    const { executor } = context.var.dependencies.database;
    const { userId } = context.var.session;
    return context.json(await getHistoryTotals(executor, userId, context.req.valid('query')), 200);
  })
  .openapi(transactionListRoute, async (context) => {
    const { executor } = context.var.dependencies.database;
    const { userId } = context.var.session;
    const page = await getTransactionPage(executor, userId, context.req.valid('query'));
    return context.json(page, 200);
  })
  .openapi(transactionRoute, async (context) => {
    const { executor } = context.var.dependencies.database;
    const { userId } = context.var.session;
    const row = await getTransaction(executor, { userId, ...context.req.valid('param') });
    const ledgerEntry =
      row.customerId === null ? null : await findCreditSaleEntry(executor, userId, row.id);
    return context.json({ transaction: serializeTransaction(row), ledgerEntry }, 200);
  })
  .openapi(spendingRoute, async (context) => {
    const { executor } = context.var.dependencies.database;
    const { userId } = context.var.session;
    return context.json(await getSpendingReport(executor, userId, context.req.valid('query')), 200);
  });
