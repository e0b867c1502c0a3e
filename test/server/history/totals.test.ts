import { seedPayments } from '@dev/server/payments/seedPayments';
import { addDays, getMonthStart, toDhakaDate } from '@domain/dates';
import { settlePaymentManually } from '@server/payments/manualSettlement';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { createRecharge } from '@test/support/testPayments';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

const TODAY = '2026-08-17';
const server = setUpTestServer();
let account;
let transactions;

const listTransactions = async () => (await account.api.get('/transactions?limit=1000')).body.items;

beforeAll(async () => {
  server.clock.setTime(new Date(`${TODAY}T10:00Z`));
  account = await server.createAccount();
  await seedPayments(server.dependencies, account.userId, 'individual');
  const { reference } = (await listTransactions()).findLast(({ kind }) => kind === 'bill');
  await server.dependencies.database.runTransaction((executor) =>
    settlePaymentManually(executor, { reference, outcome: 'failed' }, server.clock.now())
  );
  await createRecharge(account, 'pending');
  transactions = await listTransactions();
});

const dateArbitrary = fc
  .integer({ min: -200, max: 20 })
  .map((dayCount) => addDays(TODAY, dayCount));
const rangeBoundary = fc.oneof(
  dateArbitrary,
  dateArbitrary.map(getMonthStart),
  dateArbitrary.map((date) => addDays(getMonthStart(date), -1))
);

const sumCharges = (rows) => rows.reduce((total, { amount, fee }) => total + amount + fee, 0);

test('the stored totals equal the sum of the rows for any range, after a reversal too', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.record({ from: rangeBoundary, to: rangeBoundary }, { requiredKeys: [] }),
      async (range) => {
        const { from = '0000', to = '9999' } = range;
        const rows = transactions.filter(
          ({ createdAt }) => toDhakaDate(createdAt) >= from && toDhakaDate(createdAt) <= to
        );

        const { body } = await account.api.get(`/history/totals?${new URLSearchParams(range)}`);

        expect(body).toEqual({
          transactionCount: rows.length,
          spent: sumCharges(
            rows.filter(({ kind, status }) => kind !== 'topup' && status !== 'refunded')
          ),
          added: sumCharges(rows.filter(({ kind }) => kind === 'topup')),
          refunded: sumCharges(rows.filter(({ status }) => status === 'refunded')),
        });
      }
    )
  );
});
