import { DAY_MS } from '@domain/duration';
import { closePaymentAccount } from '@server/payments/closePaymentAccount';
import { settlePaymentManually } from '@server/payments/manualSettlement';
import { setUpPaymentTests } from '@test/support/setUpPaymentTests';
import {
  createRecharge,
  fetchTransaction,
  fetchWalletBalance,
  sendBillPayment,
  sendTopup,
} from '@test/support/testPayments';
import { beforeEach, describe, expect, test } from 'vitest';

const { server, createFundedAccount, spyOnProvider, sendCallback, findSupportReason } =
  setUpPaymentTests();
let account;

beforeEach(async () => {
  account = await createFundedAccount(500_00);
});

const runManualSettlement = (reference, outcome) =>
  server.dependencies.database.runTransaction((executor) =>
    settlePaymentManually(executor, { reference, outcome }, server.clock.now())
  );

const closeAccount = (paidOutAmount) =>
  server.dependencies.database.runTransaction((executor) =>
    closePaymentAccount(executor, account.userId, paidOutAmount, server.clock.now())
  );

describe('manual settlement', () => {
  test.each([
    ['success', 400_00],
    ['failed', 500_00],
  ])('as %s closes the case and takes effect once', async (outcome, expectedBalance) => {
    const { reference } = await createRecharge(account, 'pending');
    await server.advanceClock(DAY_MS);

    await runManualSettlement(reference, outcome);
    await runManualSettlement(reference, outcome);

    expect(await fetchWalletBalance(account)).toBe(expectedBalance);
    expect(await findSupportReason(reference)).toBeUndefined();
  });

  test('never debits a refunded payment again', async () => {
    const { reference } = await createRecharge(account, 'failed');

    expect((await runManualSettlement(reference, 'success')).status).toBe('refunded');
  });

  test('is not reopened by a repeated callback', async () => {
    const { reference } = await createRecharge(account, 'failed');
    spyOnProvider('airtime', 'queryPayment').mockResolvedValue({ status: 'success' });
    await sendCallback('airtime', reference);
    await runManualSettlement(reference, 'failed');

    await sendCallback('airtime', reference);

    expect(await findSupportReason(reference)).toBeUndefined();
  });
});

describe('closing an account', () => {
  test('is rejected while a payment is pending', async () => {
    const { reference } = await createRecharge(account, 'pending');

    await expect(closeAccount(400_00)).rejects.toThrow(reference);
  });

  test('is rejected unless the full balance is paid out', async () => {
    await expect(closeAccount(499_99)).rejects.toThrow('The wallet balance is 500.00');
  });

  test('erases the target and tokens for good, and keeps the amount', async () => {
    const { id, reference } = (await sendBillPayment(account, { biller: 'desco-prepaid' })).body
      .transaction;

    await closeAccount(400_00);
    await sendCallback('bills', reference);

    expect(await fetchTransaction(account, id)).toMatchObject({
      target: '',
      meterTokens: [],
      amount: 100_00,
    });
  });

  test('sends a later credit to support', async () => {
    const { reference } = (await sendTopup(account, 100_00)).body.transaction;
    await server.api.post(`/dev/checkout/${reference}`, { outcome: 'cancelled' });
    await closeAccount(500_00);

    await server.api.post(`/dev/checkout/${reference}`, { outcome: 'success' });

    expect(await findSupportReason(reference)).toBe('wallet_closed');
    expect(await fetchWalletBalance(account)).toBe(0);
  });
});
