import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@domain/duration';
import { connectDatabase } from '@server/db/database';
import { createLogger } from '@server/http/logger';
import { payRecharge } from '@server/payments/recharges';
import { requeryPayment } from '@server/payments/requery';
import { sweepPayments } from '@server/payments/sweep';
import { startTopup } from '@server/payments/topups';
import { setUpPaymentTests } from '@test/support/setUpPaymentTests';
import { generatePhone } from '@test/support/testAccounts';
import { createRecharge, fetchWalletBalance } from '@test/support/testPayments';
import { beforeEach, expect, test } from 'vitest';

const { server, createFundedAccount, createCustomer, spyOnProvider } = setUpPaymentTests();
const OPENING_BALANCE = 10_000_00;
let account;

beforeEach(async () => {
  account = await createFundedAccount(OPENING_BALANCE);
});

const createContext = () => ({
  userId: account.userId,
  language: 'en',
  idempotencyKey: randomUUID(),
});

/** An instance that performs `stepCount` SQL statements or provider sends, then nothing at all. */
function createCrashingInstance(stepCount) {
  let remainingStepCount = stepCount;
  const consumeStep = () => --remainingStepCount >= 0;
  const logger = createLogger('silent');
  const database = connectDatabase(server.databaseUrl, logger);
  database.pool.on('connect', (client) => {
    const query = client.query.bind(client);
    client.query = (...queryArguments) => {
      if (!consumeStep()) void client.end();
      return query(...queryArguments);
    };
  });
  const { providers } = server.dependencies;
  const airtime = {
    ...providers.airtime,
    sendPayment: async (order, signal) => {
      if (!consumeStep()) throw new Error('The instance has crashed');
      return providers.airtime.sendPayment(order, signal);
    },
  };
  return {
    dependencies: {
      ...server.dependencies,
      database,
      logger,
      providers: { ...providers, airtime },
    },
    hasCrashed: () => remainingStepCount < 0,
  };
}

/** Crashes `operation` after each of its steps in turn. Only the surviving server's sweep follows. */
async function injectCrashAfterEachStep(operation) {
  for (let stepCount = 0; ; stepCount++) {
    const { dependencies, hasCrashed } = createCrashingInstance(stepCount);
    await operation(dependencies).catch((error) => {
      if (!hasCrashed()) throw error;
    });
    await dependencies.database.pool.end();
    // Waits for PostgreSQL to roll back the crashed transaction, whose rows the sweep would skip.
    await server.queryRows('select from transactions for update');
    await server.advanceClock(30 * MINUTE_MS);
    if (!hasCrashed()) return;
  }
}

/** The distinct final states of the account's payments of one kind. */
function listFinalStates(kind) {
  return server.queryRows(
    `select distinct status, failure_reason as reason,
       (select count(*)::int from notifications where transaction_id = transactions.id) as "notificationCount"
     from transactions where user_id = $1 and kind = $2 order by status, reason`,
    [account.userId, kind]
  );
}

async function crashCreditSales() {
  const { id: customerId } = await createCustomer(account);
  await injectCrashAfterEachStep((dependencies) =>
    payRecharge(dependencies, createContext(), {
      phone: generatePhone(),
      operator: 'robi',
      amount: 100_00,
      customerId,
    })
  );
  const { body } = await account.api.post('/sync/ledger', { cursor: null });
  return {
    customerBalance: body.customers[0].balance,
    walletBalance: await fetchWalletBalance(account),
  };
}

test('after a crash at any step of a sale on credit, exactly what was delivered is charged', async () => {
  const sendPayment = spyOnProvider('airtime', 'sendPayment');

  const balances = await crashCreditSales();

  const deliveredAmount = sendPayment.mock.calls.length * 100_00;
  expect(balances).toEqual({
    customerBalance: deliveredAmount,
    walletBalance: OPENING_BALANCE - deliveredAmount,
  });
  expect(await listFinalStates('recharge')).toEqual([
    { status: 'success', reason: null, notificationCount: 1 },
    { status: 'refunded', reason: 'not_received', notificationCount: 1 },
  ]);
});

test('after a crash at any step of a failed sale on credit, nothing is charged', async () => {
  server.paymentStandIns.setOutcome('failed');

  expect(await crashCreditSales()).toEqual({ customerBalance: 0, walletBalance: OPENING_BALANCE });
  expect(await listFinalStates('recharge')).toEqual([
    { status: 'refunded', reason: 'declined', notificationCount: 1 },
    { status: 'refunded', reason: 'not_received', notificationCount: 1 },
  ]);
});

test('after a crash at any step of a top-up, exactly what was paid is credited', async () => {
  let paidAmount = 0;

  await injectCrashAfterEachStep(async (dependencies) => {
    const topup = await startTopup(dependencies, createContext(), 100_00);
    server.paymentStandIns.providers.checkout.recordOutcome(topup.reference, 'success');
    paidAmount += topup.amount;
    await requeryPayment(dependencies, topup);
  });

  expect(paidAmount).toBeGreaterThan(100_00);
  expect(await fetchWalletBalance(account)).toBe(OPENING_BALANCE + paidAmount);
});

test('after a crash at any step of the sweep, the next sweep settles the payment', async () => {
  await injectCrashAfterEachStep(async (dependencies) => {
    const { target } = await createRecharge(account, 'pending');
    server.paymentStandIns.setOutcome('failed', target);
    server.clock.advance(10 * MINUTE_MS);
    await sweepPayments(dependencies);
  });

  expect(await listFinalStates('recharge')).toEqual([
    { status: 'refunded', reason: 'declined', notificationCount: 1 },
  ]);
  expect(await fetchWalletBalance(account)).toBe(OPENING_BALANCE);
});
