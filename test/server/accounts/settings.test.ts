import { FAST_HASHING, setUpTestServer } from '@test/support/setUpTestServer';
import { generateDevice } from '@test/support/testAccounts';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  listEventTypes,
  listNotificationKinds,
  NEW_PASSWORD,
  sendLogin,
  WRONG_PASSWORD,
} from './accountRequests';

const server = setUpTestServer(FAST_HASHING);
let account;

beforeEach(async () => {
  account = await server.createAccount({ pin: null });
});

describe('changing the password', () => {
  const changePassword = (password = account.password) =>
    account.api.post('/auth/password', { password, newPassword: NEW_PASSWORD });

  test('requires the current password', async () => {
    expect((await changePassword(WRONG_PASSWORD)).errorCode).toBe('wrong_password');
  });

  test('replaces the password used for sign-in', async () => {
    await changePassword();
    expect((await sendLogin(server.api, account)).errorCode).toBe('wrong_password');
    expect((await sendLogin(server.api, account, { password: NEW_PASSWORD })).status).toBe(200);
  });

  test('revokes every session except the current one', async () => {
    const sessions = [account, await server.signIn(account), await server.addDevice(account)];
    await changePassword();
    const responses = await Promise.all(sessions.map(({ api }) => api.get('/account')));
    expect(responses.map(({ status }) => status)).toEqual([200, 401, 401]);
  });

  test('ends an open sign-in challenge', async () => {
    const { challengeId } = (await sendLogin(server.api, account, { device: generateDevice() }))
      .body;
    await changePassword();
    const code = server.sms.getLatestCode(account.phone);
    const response = await server.api.post('/auth/otp/verify', { challengeId, code });
    expect(response.errorCode).toBe('expired_code');
  });

  test('rejects a sign-in that was verifying the old password', async () => {
    vi.spyOn(server.dependencies.secretHasher, 'verifySecret').mockImplementationOnce(async () => {
      await changePassword();
      return true;
    });
    expect((await sendLogin(server.api, account)).errorCode).toBe('wrong_password');
  });

  test('records the time of the change', async () => {
    const { body: user } = await changePassword();
    expect(Date.parse(user.passwordChangedAt)).toBeGreaterThan(Date.parse(user.createdAt));
  });

  test('logs an account event', async () => {
    await changePassword();
    expect(await listEventTypes(server, account)).toEqual(['signIn', 'passwordChanged']);
  });

  test('notifies the account', async () => {
    await changePassword();
    expect(await listNotificationKinds(account)).toEqual(['passwordChanged']);
  });
});

describe('setting the PIN', () => {
  const setPin = (pin, password = account.password) =>
    account.api.post('/auth/pin', { password, pin });

  test('requires the password', async () => {
    expect((await setPin('1357', WRONG_PASSWORD)).errorCode).toBe('wrong_password');
  });

  test.each(['123', '12345', 'abcd', ''])('rejects "%s"', async (pin) => {
    expect((await setPin(pin)).errorCode).toBe('invalid_request');
  });

  test('replaces the previous PIN', async () => {
    await setPin('1357');
    await setPin('0246');
    expect((await account.api.post('/auth/unlock', { pin: '1357' })).errorCode).toBe('wrong_pin');
    expect((await account.api.post('/auth/unlock', { pin: '0246' })).status).toBe(200);
  });

  test('records the time of the change', async () => {
    expect((await setPin('1357')).body).toMatchObject({
      pinSet: true,
      pinChangedAt: expect.any(String),
    });
  });

  test('logs an account event', async () => {
    await setPin('1357');
    expect(await listEventTypes(server, account)).toEqual(['signIn', 'pinChanged']);
  });

  test('notifies the account', async () => {
    await setPin('1357');
    expect(await listNotificationKinds(account)).toEqual(['pinChanged']);
  });
});

describe('updating the profile', () => {
  test('keeps omitted fields', async () => {
    await account.api.patch('/account', { shopName: 'Rahim Store', language: 'bn' });
    const { body } = await account.api.patch('/account', { name: 'Rahim' });
    expect(body).toMatchObject({ name: 'Rahim', shopName: 'Rahim Store', language: 'bn' });
  });

  test('clears a field that is blank or null', async () => {
    await account.api.patch('/account', { shopName: 'Store', paymentInstructions: 'Cash' });
    const { body } = await account.api.patch('/account', {
      shopName: ' ',
      paymentInstructions: null,
    });
    expect(body).toMatchObject({ shopName: null, paymentInstructions: null });
  });

  test('ignores fields that the user cannot set', async () => {
    const update = { walletBalance: 5000, phone: '+8801999999999', status: 'locked' };
    const { body } = await account.api.patch('/account', update);
    expect(body).toMatchObject({ walletBalance: 0, phone: account.phone, status: 'active' });
  });
});
