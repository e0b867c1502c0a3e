import { DAY_MS, HOUR_MS } from '@domain/duration';
import { formatPhone } from '@domain/phone';
import { localizeDigits } from '@domain/text';
import { FAST_HASHING, setUpTestServer } from '@test/support/setUpTestServer';
import { fetchUser, generateDevice, generatePhone } from '@test/support/testAccounts';
import {
  createRecharge,
  fetchTransaction,
  fetchWalletBalance,
  fundWallet,
  sendRecharge,
} from '@test/support/testPayments';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  completeReset,
  listNotificationKinds,
  sendLogin,
  verifyReset,
} from '../accounts/accountRequests';
import { runSupportCommand } from './runSupportCommand';

const server = setUpTestServer(FAST_HASHING);
let account;

beforeEach(async () => {
  account = await server.createAccount();
  await fundWallet(account, 500_00);
});

const runCommand = (...commandLine) => runSupportCommand(server, ...commandLine);

test('a command leaves an audit row', async () => {
  await runCommand(
    'freeze',
    localizeDigits(formatPhone(account.phone), 'bn'),
    '--note',
    'Ticket 42'
  );
  const statement = 'select operator, command, note from support_audit_log where user_id = $1';
  expect(await server.queryRows(statement, [account.userId])).toEqual([
    { operator: 'salma', command: 'freeze', note: 'Ticket 42' },
  ]);
});

test('an unknown number is rejected', async () => {
  await expect(runCommand('freeze', generatePhone())).rejects.toThrow('No account has the number');
});

describe('a payment pending for 24 hours', () => {
  let payment;
  beforeEach(async () => {
    payment = await createRecharge(account, 'pending');
    await server.advanceClock(25 * HOUR_MS);
  });
  const listReferences = async () =>
    (await runCommand('list-payments')).rows.map(({ reference }) => reference);

  test('is listed until it is settled', async () => {
    expect(await listReferences()).toContain(payment.reference);
    await runCommand('settle', payment.reference, 'success');
    expect(await listReferences()).not.toContain(payment.reference);
  });

  test("settled as a success, keeps the debit and gets the provider's reference", async () => {
    await runCommand('settle', payment.reference, 'success', '--provider-ref', 'GP123');
    expect(await fetchTransaction(account, payment.id)).toMatchObject({
      status: 'success',
      providerRef: 'GP123',
    });
    expect(await fetchWalletBalance(account)).toBe(400_00);
  });

  test('is found by a pasted reference in lower case', async () => {
    await runCommand('settle', `\u2068${payment.reference.toLowerCase()}\u2069`, 'success');
    expect((await fetchTransaction(account, payment.id)).status).toBe('success');
  });

  test('settled again, has a mistyped meter token replaced', async () => {
    await runCommand('settle', payment.reference, 'success', '--meter-token', '1'.repeat(20));
    await runCommand('settle', payment.reference, 'success', '--meter-token', '2'.repeat(20));
    expect((await fetchTransaction(account, payment.id)).meterTokens).toEqual(['2'.repeat(20)]);
  });

  test('settled as failed twice, is refunded once', async () => {
    await runCommand('settle', payment.reference, 'failed');
    await runCommand('settle', payment.reference, 'failed');
    expect(await fetchWalletBalance(account)).toBe(500_00);
  });

  test('once refunded, reports that a success changes nothing', async () => {
    await runCommand('settle', payment.reference, 'failed');
    const { message } = await runCommand('settle', payment.reference, 'success');
    expect(message).toContain('keeps the status refunded');
  });
});

describe('a freeze', () => {
  beforeEach(async () => {
    await runCommand('freeze', account.phone);
  });

  test('blocks payments until it ends', async () => {
    expect((await sendRecharge(account)).body.error).toMatchObject({
      code: 'payments_blocked',
      details: { reason: 'frozen' },
    });
    await runCommand('unfreeze', account.phone);
    expect((await sendRecharge(account)).status).toBe(200);
  });

  test('is shown to the user', async () => {
    expect((await fetchUser(account)).status).toBe('locked');
    expect(await listNotificationKinds(account)).toContain('accountFrozen');
  });

  test('persists after a cancelled deletion request', async () => {
    await account.api.post('/account/deletion-request', { pin: account.pin });
    await runCommand('cancel-deletion', account.phone);
    expect((await fetchUser(account)).status).toBe('locked');
  });
});

describe('an allowed reset', () => {
  let newDevice;
  beforeEach(async () => {
    newDevice = { phone: account.phone, device: generateDevice() };
    await runCommand('allow-reset', account.phone);
  });
  const startReset = () => server.api.post('/auth/password-reset', newDevice);

  test('works on a new device without the PIN, and holds payments', async () => {
    const { body } = await completeReset(server, await verifyReset(server, newDevice));
    expect(body.user).toMatchObject({
      id: account.userId,
      paymentBlock: { reason: 'passwordReset' },
    });
  });

  test('works once', async () => {
    await completeReset(
      server,
      await verifyReset(server, { ...newDevice, device: generateDevice() })
    );
    expect((await startReset()).errorCode).toBe('reset_needs_support');
  });

  test('expires after a day', async () => {
    server.clock.advance(DAY_MS);
    expect((await startReset()).errorCode).toBe('reset_needs_support');
  });
});

test('remove-devices revokes sessions and trust', async () => {
  await runCommand('remove-devices', account.phone);
  expect((await account.api.get('/account')).errorCode).toBe('unauthorized');
  expect((await sendLogin(server.api, account)).body).toHaveProperty('challengeId');
});

test("new-sync-epoch changes a ledger's epoch", async () => {
  const getEpochs = () =>
    server.queryRows('select epoch from ledger_counters where owner_id = $1', [account.userId]);
  await account.api.post('/sync/ledger', { cursor: null });
  const previousEpochs = await getEpochs();
  await runCommand('new-sync-epoch');
  expect(await getEpochs()).not.toEqual(previousEpochs);
});

test('check-wallets reports only a wallet that differs from its journal', async () => {
  await server.queryRows(`
    alter table wallets disable trigger user;
    update wallets set balance = 1 where user_id = '${account.userId}';
    alter table wallets enable trigger user`);
  expect(await runCommand('check-wallets')).toMatchObject({
    isFailure: true,
    rows: [{ phone: account.phone, balance: '1.00', journalSum: '500.00' }],
  });
});
