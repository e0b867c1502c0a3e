import { FAST_HASHING, setUpTestServer } from '@test/support/setUpTestServer';
import { beforeEach, expect, test } from 'vitest';
import { notifyRecharge } from './notificationFixtures';

const server = setUpTestServer(FAST_HASHING);
let account;

beforeEach(async () => {
  account = await server.createAccount({ pin: null });
});

async function addNotifications(count, fields = {}) {
  const { executor } = server.dependencies.database;
  for (let index = 0; index < count; index++) await notifyRecharge(executor, account, fields);
}

const getPage = async (query = '', headers = {}) =>
  (await account.api.get(`/notifications${query}`, headers)).body;

test('a new account has an empty list', async () => {
  expect(await getPage()).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
});

test.each([
  ['en', 'Recharge successful', '৳100 was sent to 01712-345678.'],
  ['bn', 'রিচার্জ সফল', '০১৭১২-৩৪৫৬৭৮ নম্বরে ৳১০০ রিচার্জ হয়েছে।'],
])('the text follows Accept-Language: %s', async (language, title, body) => {
  await addNotifications(1);
  const { items } = await getPage('', { 'Accept-Language': language });
  expect(items).toMatchObject([{ title, body, read: false }]);
});

test("the text falls back to the account's language", async () => {
  await addNotifications(1);
  await account.api.patch('/account', { language: 'bn' });
  expect((await getPage('', { 'Accept-Language': 'fr' })).items[0].title).toBe('রিচার্জ সফল');
});

test('the newest comes first', async () => {
  for (const day of ['02', '03', '01'])
    await addNotifications(1, { at: new Date(`2026-01-${day}`) });
  const { items } = await getPage();
  expect(items.map(({ at }) => new Date(at).getUTCDate())).toEqual([3, 2, 1]);
});

test('paging neither repeats nor skips rows with the same time', async () => {
  await addNotifications(60, { at: new Date() });
  const firstPage = await getPage();
  const secondPage = await getPage(`?cursor=${firstPage.nextCursor}`);
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(60);
  expect(secondPage.nextCursor).toBeNull();
});

test('marking one read, even twice, leaves the others unread', async () => {
  await addNotifications(3);
  const path = `/notifications/${(await getPage()).items[1].id}/read`;
  await account.api.post(path);
  expect((await account.api.post(path)).body).toEqual({ unreadCount: 2 });
  expect((await getPage()).items.map(({ read }) => read)).toEqual([false, true, false]);
});

test("marking all read affects only the caller's notifications", async () => {
  const otherAccount = await server.createAccount();
  await addNotifications(3);
  expect((await account.api.post('/notifications/read-all')).body).toEqual({ unreadCount: 0 });
  expect((await otherAccount.api.get('/notifications/unread-count')).body).toEqual({
    unreadCount: 1,
  });
});

test('marking all read continues past one batch', async () => {
  await server.queryRows(
    "insert into notifications (user_id, content, at) select $1, '{}', now() from generate_series(1, 1200)",
    [account.userId]
  );
  expect((await account.api.post('/notifications/read-all')).body).toEqual({ unreadCount: 0 });
});

test('the unread count saturates at 100', async () => {
  await addNotifications(101);
  expect((await account.api.get('/notifications/unread-count')).body).toEqual({ unreadCount: 100 });
});
