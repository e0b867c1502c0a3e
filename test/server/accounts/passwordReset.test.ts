import { DAY_MS, MINUTE_MS } from '@domain/duration';
import { createApiClient } from '@test/support/apiClient';
import {
  countOutcomes,
  sendParallelRequests,
  sendSequentialRequests,
} from '@test/support/responses';
import { FAST_HASHING, setUpTestServer } from '@test/support/setUpTestServer';
import { generateDevice, WRONG_PIN } from '@test/support/testAccounts';
import { sendTopup } from '@test/support/testPayments';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  completeReset,
  NEW_PASSWORD,
  sendLogin,
  verifyReset,
  WRONG_PASSWORD,
} from './accountRequests';

const server = setUpTestServer(FAST_HASHING);

const startReset = ({ phone, device }) =>
  server.api.post('/auth/password-reset', { phone, device });

test('an untrusted device is sent to support and gets no SMS', async () => {
  const { phone } = await server.createAccount();
  expect((await startReset({ phone, device: generateDevice() })).errorCode).toBe(
    'reset_needs_support'
  );
  expect(server.sms.listMessages(phone)).toHaveLength(1);
});

test('a reset code does not sign in', async () => {
  const account = await server.createAccount();
  const { challengeId } = (await startReset(account)).body;
  const code = server.sms.getLatestCode(account.phone);
  const response = await server.api.post('/auth/otp/verify', { challengeId, code });
  expect(response.errorCode).toBe('expired_code');
});

test('a reset of an account without a PIN holds payments for 24 hours', async () => {
  const account = await server.createAccount({ pin: null });
  const { body } = await completeReset(server, await verifyReset(server, account), '1234');
  const api = createApiClient(server.url, body.token);
  const startTopup = () => sendTopup({ ...account, api }, 100_00);

  server.clock.advance(DAY_MS - MINUTE_MS);
  expect((await startTopup()).body.error).toMatchObject({
    code: 'payments_blocked',
    details: { reason: 'passwordReset' },
  });
  server.clock.advance(MINUTE_MS);
  expect((await startTopup()).status).toBe(200);
});

describe('with a PIN, after the code', () => {
  let account;
  let reset;

  beforeEach(async () => {
    account = await server.createAccount();
    reset = await verifyReset(server, account);
  });

  test('the PIN is required', async () => {
    expect(reset.pinRequired).toBe(true);
    expect((await completeReset(server, reset)).errorCode).toBe('invalid_request');
  });

  test('the correct PIN signs in without a payment hold', async () => {
    const { body } = await completeReset(server, reset, account.pin);
    const { body: user } = await createApiClient(server.url, body.token).get('/account');
    expect(user).toMatchObject({ id: account.userId, paymentBlock: null });
  });

  test('the reset revokes earlier sessions', async () => {
    await completeReset(server, reset, account.pin);
    expect((await account.api.get('/account')).errorCode).toBe('unauthorized');
  });

  test('the new password works during what was a lockout', async () => {
    await sendSequentialRequests(5, () =>
      sendLogin(server.api, account, { password: WRONG_PASSWORD })
    );
    await completeReset(server, reset, account.pin);
    expect((await sendLogin(server.api, account, { password: NEW_PASSWORD })).status).toBe(200);
  });

  test('five wrong PINs leave only support', async () => {
    await sendSequentialRequests(5, () => completeReset(server, reset, WRONG_PIN));
    expect((await completeReset(server, reset, account.pin)).errorCode).toBe('pin_disabled');
    expect((await startReset(account)).errorCode).toBe('reset_needs_support');
  });

  test('the token is accepted once, even in parallel', async () => {
    const responses = await sendParallelRequests(4, () =>
      completeReset(server, reset, account.pin)
    );
    expect(countOutcomes(responses)).toEqual({ ok: 1, reset_expired: 3 });
  });

  test('the token expires', async () => {
    server.clock.advance(20 * MINUTE_MS);
    expect((await completeReset(server, reset, account.pin)).errorCode).toBe('reset_expired');
  });

  test('removing the device ends the reset', async () => {
    const [device] = (await account.api.get('/devices')).body.items;
    await account.api.delete(`/devices/${device.id}`);
    expect((await completeReset(server, reset, account.pin)).errorCode).toBe('reset_expired');
  });
});
