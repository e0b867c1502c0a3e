import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@domain/duration';
import { savePayee } from '@server/payees/savePayee';
import { dumpRows } from '@test/support/databaseDump';
import { createPopulatedAccount, findOccurrences } from '@test/support/populatedAccount';
import { countOutcomes, sendParallelRequests } from '@test/support/responses';
import { FAST_HASHING, setUpTestServer } from '@test/support/setUpTestServer';
import { fetchUser, generateDevice, requestDeletion, WRONG_PIN } from '@test/support/testAccounts';
import {
  createRecharge,
  fetchWalletBalance,
  sendBillPayment,
  sendRecharge,
  sendTopup,
} from '@test/support/testPayments';
import { beforeEach, describe, expect, test } from 'vitest';
import { listEventTypes, sendLogin } from '../accounts/accountRequests';
import { runSupportCommand } from './runSupportCommand';

const server = setUpTestServer(FAST_HASHING);
let account;

beforeEach(async () => {
  account = await createPopulatedAccount(server);
});

const completeDeletion = (paidOut = '24,000') =>
  runSupportCommand(server, 'complete-deletion', account.phone, '--paid-out', paidOut);

describe('a deletion request', () => {
  test('requires the correct PIN', async () => {
    expect((await requestDeletion(account, WRONG_PIN)).errorCode).toBe('wrong_pin');
    expect((await fetchUser(account)).status).toBe('active');
  });

  test('blocks recharges, bills and top-ups', async () => {
    expect((await requestDeletion(account)).body).toMatchObject({
      status: 'deletionRequested',
      paymentBlock: { reason: 'deletionRequested' },
    });
    const responses = await Promise.all([
      sendRecharge(account),
      sendBillPayment(account),
      sendTopup(account, 100_00),
    ]);
    expect(countOutcomes(responses)).toEqual({ payments_blocked: 3 });
  });

  test('leaves sign-in and the ledger working', async () => {
    await requestDeletion(account);
    const { api } = await server.signIn(account);
    const { body } = await api.post('/sync/ledger', { cursor: null });
    expect(body.customers).toMatchObject([{ id: account.customer.id }]);
  });

  test('leaves refunds working', async () => {
    const { reference } = await createRecharge(account, 'pending');
    await requestDeletion(account);
    await runSupportCommand(server, 'settle', reference, 'failed');
    expect(await fetchWalletBalance(account)).toBe(24_000_00);
  });

  test('is recorded once, however often it is sent', async () => {
    expect(countOutcomes(await sendParallelRequests(3, () => requestDeletion(account)))).toEqual({
      ok: 3,
    });
    const eventTypes = await listEventTypes(server, account);
    expect(eventTypes.filter((type) => type === 'deletionRequested')).toHaveLength(1);
  });

  test('shows support and the user the same 30-day deadline', async () => {
    const { deletionDeadline } = (await requestDeletion(account)).body;
    const { rows } = await runSupportCommand(server, 'list-deletions');
    expect(rows).toContainEqual({
      phone: account.phone,
      name: account.name,
      balance: '24000.00',
      requestedAt: new Date(Date.parse(deletionDeadline) - 30 * DAY_MS),
      deadline: new Date(deletionDeadline),
    });
  });

  test('can be cancelled, which allows payments again', async () => {
    await requestDeletion(account);
    await runSupportCommand(server, 'cancel-deletion', account.phone);
    expect((await sendRecharge(account)).status).toBe(200);
  });
});

describe('completion is rejected', () => {
  test('without a request', async () => {
    await expect(completeDeletion()).rejects.toThrow('no open deletion request');
  });

  test('with a pending payment', async () => {
    const { reference } = await createRecharge(account, 'pending');
    await requestDeletion(account);
    await expect(completeDeletion('23900')).rejects.toThrow(reference);
  });

  test('unless the payout equals the balance, and changes nothing', async () => {
    await requestDeletion(account);
    const rowsBefore = await dumpRows(server, account.userId);
    await expect(completeDeletion('0')).rejects.toThrow('The wallet balance is 24000.00');
    expect(await dumpRows(server, account.userId)).toEqual(rowsBefore);
  });
});

describe('after completion', () => {
  beforeEach(async () => {
    await requestDeletion(account);
    await sendLogin(server.api, account, { device: generateDevice() });
    await runSupportCommand(
      server,
      'allow-reset',
      account.phone,
      '--note',
      `${account.name} called`
    );
    await completeDeletion();
  });

  test("no row of any table holds the account's names, numbers or ledger", async () => {
    const databaseText = (await dumpRows(server)).join('\n');
    const erasedValues = [...account.personalValues, account.customer.id, account.entry.id];
    expect(findOccurrences(databaseText, erasedValues)).toEqual([]);
  });

  test('the journal remains and ends with the payout', async () => {
    const statement = 'select type, amount from wallet_journal where user_id = $1 order by id';
    expect(await server.queryRows(statement, [account.userId])).toEqual([
      { type: 'topup', amount: '25000.00' },
      { type: 'debit', amount: '-100.00' },
      { type: 'debit', amount: '-900.00' },
      { type: 'payout', amount: '-24000.00' },
    ]);
  });

  test('the session is revoked', async () => {
    expect((await account.api.get('/account')).errorCode).toBe('unauthorized');
  });

  test('a request that was already authenticated cannot save a number', async () => {
    const payee = {
      kind: 'recharge',
      target: account.phone,
      operatorOrBiller: 'robi',
      nickname: 'Me',
    };
    await expect(savePayee(server.dependencies, account.userId, payee)).rejects.toThrow('deleted');
  });

  test('the number registers again as an empty account', async () => {
    const { api, userId } = await server.createAccount({ phone: account.phone });
    expect(userId).not.toBe(account.userId);
    expect((await api.get('/transactions')).body.items).toEqual([]);
  });
});

describe('the deletion check', () => {
  const checkDeletion = async (accountId) =>
    (await server.api.post('/auth/deletion-check', { accountId })).body;

  test('is false while the request is open', async () => {
    await requestDeletion(account);
    expect(await checkDeletion(account.userId)).toEqual({ deleted: false });
  });

  test('is true after completion', async () => {
    await requestDeletion(account);
    await completeDeletion();
    expect(await checkDeletion(account.userId)).toEqual({ deleted: true });
  });

  test('is false for an unknown id', async () => {
    expect(await checkDeletion(randomUUID())).toEqual({ deleted: false });
  });
});
