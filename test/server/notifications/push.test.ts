import { randomUUID } from 'node:crypto';
import { sendPushMessages } from '@server/notifications/sendPushMessages';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { fundWallet } from '@test/support/testPayments';
import { beforeEach, expect, test, vi } from 'vitest';
import { notifyRecharge } from './notificationFixtures';

const sendPush = vi.fn();
const server = setUpTestServer({
  overrideDependencies: ({ providers }) => ({ providers: { ...providers, push: { sendPush } } }),
});
let account;
let pushToken;

beforeEach(async () => {
  sendPush.mockReset().mockResolvedValue('accepted');
  account = await server.createAccount({ pin: null });
  pushToken = randomUUID();
  await account.api.put('/account/push-token', { pushToken });
});

async function createAndPushNotification() {
  await notifyRecharge(server.dependencies.database.executor, account);
  await sendPushMessages(server.dependencies);
}

test("a notification is pushed in the account's language", async () => {
  await account.api.patch('/account', { language: 'bn' });
  await createAndPushNotification();
  expect(sendPush.mock.calls[0][0]).toMatchObject({ pushToken, title: 'রিচার্জ সফল' });
});

test("a payment's push message identifies its transaction", async () => {
  const { id: transactionId } = await fundWallet(account, 100_00);
  await sendPushMessages(server.dependencies);
  expect(sendPush.mock.calls[0][0]).toMatchObject({ transactionId });
});

test('concurrent job runs push a notification once', async () => {
  await notifyRecharge(server.dependencies.database.executor, account);
  await Promise.all(Array.from({ length: 4 }, () => sendPushMessages(server.dependencies)));
  expect(sendPush).toHaveBeenCalledOnce();
});

test('a signed-out device gets no push', async () => {
  await server.api.post('/auth/logout', { token: account.token });
  await createAndPushNotification();
  expect(sendPush).not.toHaveBeenCalled();
});

test("a phone that another account now uses gets none of the previous account's", async () => {
  const nextAccount = await server.createAccount({ pin: null });
  await nextAccount.api.put('/account/push-token', { pushToken });
  await createAndPushNotification();
  expect(sendPush).not.toHaveBeenCalled();
});

test('a token that the provider rejects is not used again', async () => {
  sendPush.mockResolvedValue('invalidToken');
  await createAndPushNotification();
  await createAndPushNotification();
  expect(sendPush).toHaveBeenCalledOnce();
});

test('the list still fills when the provider fails', async () => {
  sendPush.mockRejectedValue(new Error('Push service is down'));
  await createAndPushNotification();
  expect((await account.api.get('/notifications')).body.items).toHaveLength(1);
});
