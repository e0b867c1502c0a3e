import { DAY_MS, HOUR_MS } from '@domain/duration';
import { FAST_HASHING, setUpTestServer } from '@test/support/setUpTestServer';
import { generateDevice } from '@test/support/testAccounts';
import { beforeEach, expect, test } from 'vitest';
import { listEventTypes, sendLogin, WRONG_PASSWORD } from './accountRequests';

const server = setUpTestServer(FAST_HASHING);
let account;

beforeEach(async () => {
  account = await server.createAccount({ pin: null });
});

const listDevices = async () => (await account.api.get('/devices')).body.items;

test('a trusted device signs in without a code', async () => {
  const { body } = await sendLogin(server.api, account);
  expect(body).toMatchObject({ token: expect.any(String), user: { id: account.userId } });
});

test('the correct password on a new device gives a challenge and no token', async () => {
  const { body } = await sendLogin(server.api, account, { device: generateDevice() });
  expect(body).toHaveProperty('challengeId');
  expect(body).not.toHaveProperty('token');
});

test('a new device is logged and notified before its code is verified', async () => {
  await sendLogin(server.api, account, { device: generateDevice('Redmi 12') });
  expect(await listEventTypes(server, account)).toEqual(['signIn', 'newDevice']);
  expect((await account.api.get('/notifications')).body.items).toMatchObject([
    { kind: 'newDevice', body: expect.stringContaining('Redmi 12') },
  ]);
});

test('a wrong password on a new device logs nothing', async () => {
  await sendLogin(server.api, account, { device: generateDevice(), password: WRONG_PASSWORD });
  expect(await listEventTypes(server, account)).toEqual(['signIn']);
});

test('a device that never verified a code is not trusted', async () => {
  const device = generateDevice();
  await sendLogin(server.api, account, { device });
  expect((await sendLogin(server.api, account, { device })).body).toHaveProperty('challengeId');
  expect(await listDevices()).toHaveLength(1);
});

test("one account's trust in a device does not extend to another account", async () => {
  const { device } = await server.createAccount({ pin: null });
  expect((await sendLogin(server.api, account, { device })).body).toHaveProperty('challengeId');
});

test('the list puts the current device first', async () => {
  await server.addDevice(account, 'Shop tablet');
  expect(await listDevices()).toMatchObject([
    { label: 'Test phone', current: true },
    { label: 'Shop tablet', current: false },
  ]);
});

test('a request updates the last-seen time', async () => {
  server.clock.advance(HOUR_MS);
  const [{ lastSeenAt, createdAt }] = await listDevices();
  expect(Date.parse(lastSeenAt) - Date.parse(createdAt)).toBeGreaterThanOrEqual(HOUR_MS);
});

test('removing a device revokes its session and trust', async () => {
  const secondDevice = await server.addDevice(account);
  await account.api.delete(`/devices/${(await listDevices())[1].id}`);
  expect((await secondDevice.api.get('/account')).errorCode).toBe('unauthorized');
  expect((await sendLogin(server.api, secondDevice)).body).toHaveProperty('challengeId');
});

test('the clean-up job deletes only devices that were never trusted', async () => {
  await sendLogin(server.api, account, { device: generateDevice('Stranger') });
  await server.advanceClock(2 * DAY_MS);
  const rows = await server.queryRows('select label from devices where user_id = $1', [
    account.userId,
  ]);
  expect(rows).toEqual([{ label: 'Test phone' }]);
});
