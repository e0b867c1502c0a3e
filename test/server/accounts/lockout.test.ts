import { DAY_MS, MINUTE_MS } from '@domain/duration';
import { createApiClient } from '@test/support/apiClient';
import {
  countOutcomes,
  sendParallelRequests,
  sendSequentialRequests,
} from '@test/support/responses';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { fetchUser, generateDevice, generatePhone, WRONG_PIN } from '@test/support/testAccounts';
import { afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { sendLogin, WRONG_PASSWORD } from './accountRequests';

const server = setUpTestServer();
let account;

beforeEach(async () => {
  account = await server.createAccount();
});
afterEach(() => vi.restoreAllMocks());

const sendUnlock = (credential) => account.api.post('/auth/unlock', credential);
const sendWrongPin = () => sendUnlock({ pin: WRONG_PIN });
const sendWrongLogin = () =>
  sendLogin(server.api, account, { password: WRONG_PASSWORD, device: generateDevice() });

describe('sign-in', () => {
  test('the fifth wrong password, from any devices, locks it for 15 minutes', async () => {
    const responses = await sendSequentialRequests(5, sendWrongLogin);
    expect(responses.map(({ body }) => [body.error.code, body.error.details])).toEqual([
      ['wrong_password', { attemptsLeft: 4 }],
      ['wrong_password', { attemptsLeft: 3 }],
      ['wrong_password', { attemptsLeft: 2 }],
      ['wrong_password', { attemptsLeft: 1 }],
      ['locked', { retryAfterSeconds: expect.closeTo(900, -1) }],
    ]);
  });

  test('the correct password is rejected until the lockout ends', async () => {
    await sendSequentialRequests(5, sendWrongLogin);
    server.clock.advance(14 * MINUTE_MS);
    expect((await sendLogin(server.api, account)).errorCode).toBe('locked');
    server.clock.advance(MINUTE_MS);
    expect((await sendLogin(server.api, account)).status).toBe(200);
  });

  test('the count restarts after a lockout', async () => {
    await sendSequentialRequests(5, sendWrongLogin);
    server.clock.advance(15 * MINUTE_MS);
    expect((await sendWrongLogin()).body.error.details).toEqual({ attemptsLeft: 4 });
  });

  test('the count restarts after the correct password', async () => {
    await sendSequentialRequests(4, sendWrongLogin);
    await sendLogin(server.api, account);
    expect((await sendWrongLogin()).body.error.details).toEqual({ attemptsLeft: 4 });
  });

  test('a lockout does not affect a signed-in device', async () => {
    await sendSequentialRequests(5, sendWrongLogin);
    expect((await sendUnlock({ pin: account.pin })).status).toBe(200);
    expect((await sendUnlock({ password: account.password })).status).toBe(200);
  });

  test('a number without an account is a wrong password', async () => {
    const response = await sendLogin(server.api, account, { phone: generatePhone() });
    expect(response.errorCode).toBe('wrong_password');
  });
});

describe('a signed-in device', () => {
  test('has its own password count', async () => {
    await sendSequentialRequests(5, () => sendUnlock({ password: WRONG_PASSWORD }));
    expect((await sendUnlock({ password: account.password })).errorCode).toBe('locked');
    expect((await sendLogin(server.api, account)).status).toBe(200);
  });

  test('five wrong PINs disable the PIN, and time does not enable it', async () => {
    await sendSequentialRequests(5, sendWrongPin);
    server.clock.advance(DAY_MS);
    expect((await sendUnlock({ pin: account.pin })).errorCode).toBe('pin_disabled');
    expect((await fetchUser(account)).pinDisabled).toBe(true);
  });

  test('the password enables a disabled PIN', async () => {
    await sendSequentialRequests(5, sendWrongPin);
    expect((await sendUnlock({ password: account.password })).body.pinDisabled).toBe(false);
    expect((await sendUnlock({ pin: account.pin })).status).toBe(200);
  });

  test('a PIN in Bangla digits is the same PIN', async () => {
    account = await server.createAccount({ pin: '1470' });
    expect((await sendUnlock({ pin: '১৪৭০' })).status).toBe(200);
  });

  test('an account without a PIN rejects every PIN', async () => {
    account = await server.createAccount({ pin: null });
    expect(countOutcomes(await sendSequentialRequests(6, sendWrongPin))).toEqual({
      pin_not_set: 6,
    });
  });

  test('an attempt that a crash left unfinished is not counted', async () => {
    await sendSequentialRequests(4, sendWrongPin);
    await server.queryRows(
      "update credential_attempts set attempt_count = 5 where user_id = $1 and scope = 'pin'",
      [account.userId]
    );
    server.clock.advance(MINUTE_MS);
    expect((await sendUnlock({ pin: account.pin })).status).toBe(200);
  });

  test('a correct PIN that times out during five wrong ones is rejected', async () => {
    vi.spyOn(server.dependencies.secretHasher, 'verifySecret').mockImplementationOnce(async () => {
      await sendSequentialRequests(5, () => {
        server.clock.advance(MINUTE_MS);
        return sendWrongPin();
      });
      return true;
    });
    expect((await sendUnlock({ pin: account.pin })).errorCode).toBe('pin_disabled');
  });
});

describe('in parallel on two instances', () => {
  let instanceUrls;
  beforeAll(async () => {
    instanceUrls = [server.url, (await server.addInstance()).url];
  });
  const getApi = (index) => createApiClient(instanceUrls[index % 2], account.token);

  test('5 of 50 wrong passwords are checked', async () => {
    const verifySecret = vi.spyOn(server.dependencies.secretHasher, 'verifySecret');
    const responses = await sendParallelRequests(50, (index) =>
      sendLogin(getApi(index), account, { password: WRONG_PASSWORD })
    );
    expect(verifySecret).toHaveBeenCalledTimes(5);
    expect(countOutcomes(responses)).toEqual({ wrong_password: 4, locked: 46 });
  });

  test('5 of 50 wrong passwords are checked when a lockout has just ended', async () => {
    await sendSequentialRequests(5, sendWrongLogin);
    server.clock.advance(15 * MINUTE_MS);
    const verifySecret = vi.spyOn(server.dependencies.secretHasher, 'verifySecret');
    await sendParallelRequests(50, (index) =>
      sendLogin(getApi(index), account, { password: WRONG_PASSWORD })
    );
    expect(verifySecret).toHaveBeenCalledTimes(5);
  });

  test('5 of 50 wrong PINs are checked', async () => {
    const verifySecret = vi.spyOn(server.dependencies.secretHasher, 'verifySecret');
    const responses = await sendParallelRequests(50, (index) =>
      getApi(index).post('/auth/unlock', { pin: WRONG_PIN })
    );
    expect(verifySecret).toHaveBeenCalledTimes(5);
    expect(countOutcomes(responses)).toEqual({ wrong_pin: 5, pin_disabled: 45 });
  });

  test('30 correct PINs all pass, even with one attempt left', async () => {
    await sendSequentialRequests(4, sendWrongPin);
    const responses = await sendParallelRequests(30, (index) =>
      getApi(index).post('/auth/unlock', { pin: account.pin })
    );
    expect(countOutcomes(responses)).toEqual({ ok: 30 });
  });
});
