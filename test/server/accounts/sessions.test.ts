import { DAY_MS } from '@domain/duration';
import { createApiClient } from '@test/support/apiClient';
import { FAST_HASHING, setUpTestServer } from '@test/support/setUpTestServer';
import { generateDevice, WRONG_PIN } from '@test/support/testAccounts';
import { beforeEach, expect, test } from 'vitest';
import { sendLogin } from './accountRequests';

const server = setUpTestServer(FAST_HASHING);
let account;

beforeEach(async () => {
  account = await server.createAccount();
});

function sendRenewal(fields) {
  return server.api.post('/auth/renew', {
    token: account.token,
    device: account.device,
    ...fields,
  });
}

test('a session expires after 30 days, even if it is in use', async () => {
  server.clock.advance(29 * DAY_MS);
  expect((await account.api.get('/account')).status).toBe(200);
  server.clock.advance(DAY_MS);
  expect(await account.api.get('/account')).toMatchObject({
    status: 401,
    errorCode: 'session_expired',
  });
});

test.each(['pin', 'password'])('an expired session is renewed with the %s', async (field) => {
  await server.advanceClock(400 * DAY_MS);
  const { token } = (await sendRenewal({ [field]: account[field] })).body;
  expect((await createApiClient(server.url, token).get('/account')).status).toBe(200);
});

test('a wrong PIN at renewal is not a 401', async () => {
  expect(await sendRenewal({ pin: WRONG_PIN })).toMatchObject({
    status: 403,
    errorCode: 'wrong_pin',
  });
});

test('another device cannot renew the token', async () => {
  const response = await sendRenewal({ pin: account.pin, device: generateDevice() });
  expect(response.errorCode).toBe('unauthorized');
});

test('a renewal can be repeated after a lost response', async () => {
  server.clock.advance(30 * DAY_MS);
  await sendRenewal({ pin: account.pin });
  await server.advanceClock(DAY_MS);
  expect((await sendRenewal({ pin: account.pin })).status).toBe(200);
});

test('the clean-up job deletes a session a week after its replacement', async () => {
  server.clock.advance(30 * DAY_MS);
  await sendRenewal({ pin: account.pin });
  await server.advanceClock(8 * DAY_MS);
  expect((await sendRenewal({ pin: account.pin })).errorCode).toBe('unauthorized');
});

test('a signed-out session can be neither used nor renewed', async () => {
  await server.api.post('/auth/logout', { token: account.token });
  expect((await account.api.get('/account')).errorCode).toBe('unauthorized');
  expect((await sendRenewal({ pin: account.pin })).errorCode).toBe('unauthorized');
});

test('signing out revokes an expired session', async () => {
  server.clock.advance(30 * DAY_MS);
  await server.api.post('/auth/logout', { token: account.token });
  expect((await sendRenewal({ pin: account.pin })).errorCode).toBe('unauthorized');
});

test('signing out keeps the device trusted', async () => {
  await server.api.post('/auth/logout', { token: account.token });
  expect((await sendLogin(server.api, account)).body).toHaveProperty('token');
});

test('signing out leaves other devices signed in', async () => {
  const secondDevice = await server.addDevice(account);
  await server.api.post('/auth/logout', { token: account.token });
  expect((await secondDevice.api.get('/account')).status).toBe(200);
});

test("a removed device's token is reported as revoked", async () => {
  const [device] = (await account.api.get('/devices')).body.items;
  await account.api.delete(`/devices/${device.id}`);
  expect((await account.api.get('/account')).body.error.details).toEqual({ reason: 'revoked' });
});

test('a token that the database has never held is reported as unknown', async () => {
  const { body } = await server.api.get('/account', { Authorization: 'Bearer lost-in-a-restore' });
  expect(body.error).toMatchObject({ code: 'unauthorized', details: { reason: 'unknown' } });
});
