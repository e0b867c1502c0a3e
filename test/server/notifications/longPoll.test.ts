import { startDevServer } from '@dev/server/startDevServer';
import { LONG_POLL_TIMEOUT_MS } from '@domain/contracts/changes';
import { publishChange } from '@server/changes/publishChange';
import { createApiClient } from '@test/support/apiClient';
import { FAST_HASHING, setUpTestServer } from '@test/support/setUpTestServer';
import { fundWallet, sendRecharge } from '@test/support/testPayments';
import { beforeEach, expect, test, vi } from 'vitest';
import { notifyRecharge } from './notificationFixtures';

const ALL_TOPICS = ['wallet', 'ledger', 'notifications'];
const POLL_OPTIONS = { timeout: 10_000 };

// Shorter than the poll's own timeout, so that a poll that is never woken fails its test.
vi.setConfig({ testTimeout: 20_000 });

const server = setUpTestServer(FAST_HASHING);
let account;
let cursor;

beforeEach(async () => {
  account = await server.createAccount({ pin: null });
  cursor = (await account.api.get('/changes')).body.cursor;
});

const pollChanges = (api = account.api) => api.get(`/changes?cursor=${encodeURIComponent(cursor)}`);

const publishTopic = (topic, userId = account.userId, sourceDeviceId?) =>
  publishChange(server.dependencies.database.executor, userId, topic, sourceDeviceId);

/** Resolves when the poll has found no change and is waiting on `instance`. */
async function openPoll(instance = server) {
  const readLog = vi.spyOn(instance.dependencies.database.executor, 'execute');
  const response = pollChanges(createApiClient(instance.url, account.token));
  const { pool } = instance.dependencies.database;
  await vi.waitUntil(
    () => readLog.mock.calls.length > 0 && pool.idleCount === pool.totalCount,
    POLL_OPTIONS
  );
  readLog.mockRestore();
  return { response };
}

test('a poll without a cursor returns every topic', async () => {
  expect((await account.api.get('/changes')).body.topics).toEqual(ALL_TOPICS);
});

test('a poll with an altered cursor returns every topic', async () => {
  cursor = `9${cursor}`;
  expect((await pollChanges()).body.topics).toEqual(ALL_TOPICS);
});

test('a poll with a cursor from before a database restore returns every topic', async () => {
  const laterState = { snapshot: '4000000000:4000000000:', databaseTimeMs: Date.now(), topics: [] };
  const readLog = vi.spyOn(server.dependencies.database.executor, 'execute');
  readLog.mockResolvedValueOnce({ rows: [laterState] });
  cursor = (await account.api.get('/changes')).body.cursor;
  readLog.mockRestore();
  expect((await pollChanges()).body.topics).toEqual(ALL_TOPICS);
});

test('a poll that times out returns no topics', async () => {
  const startTimer = vi.spyOn(globalThis, 'setTimeout');
  const { response } = await openPoll();
  const [onTimeout] = startTimer.mock.calls.find(([, delayMs]) => delayMs === LONG_POLL_TIMEOUT_MS);
  startTimer.mockRestore();
  onTimeout();
  expect(await response).toMatchObject({ status: 200, body: { topics: [] } });
});

test('a notification wakes a waiting poll', async () => {
  const { response } = await openPoll();
  await notifyRecharge(server.dependencies.database.executor, account);
  expect((await response).body.topics).toEqual(['notifications']);
});

test('a successful recharge wakes a waiting poll', async () => {
  await fundWallet(account, 500_00);
  cursor = (await account.api.get('/changes')).body.cursor;
  const { response } = await openPoll();
  await sendRecharge(account, { pin: undefined, password: account.password });
  expect((await response).body.topics).toEqual(['wallet', 'notifications']);
});

test('a change on one instance wakes a poll on another', async () => {
  const { response } = await openPoll(await server.addInstance());
  await publishTopic('ledger');
  expect((await response).body.topics).toEqual(['ledger']);
});

test('a change between two polls is reported exactly once', async () => {
  await publishTopic('ledger');
  const { body } = await pollChanges();
  expect(body.topics).toEqual(['ledger']);

  cursor = body.cursor;
  await publishTopic('wallet');
  expect((await pollChanges()).body.topics).toEqual(['wallet']);
});

test('a change that commits after a later one is not missed', async () => {
  await server.dependencies.database.runTransaction(async (executor) => {
    await publishChange(executor, account.userId, 'ledger');
    await publishTopic('wallet');
    cursor = (await pollChanges()).body.cursor;
  });
  expect((await pollChanges()).body.topics).toEqual(['ledger']);
});

test("another account's change is not reported", async () => {
  await publishTopic('ledger', (await server.createAccount({ pin: null })).userId);
  await publishTopic('wallet');
  expect((await pollChanges()).body.topics).toEqual(['wallet']);
});

test("a device's own change is not reported to it", async () => {
  const [device] = (await account.api.get('/devices')).body.items;
  await publishTopic('ledger', account.userId, device.id);
  await publishTopic('wallet');
  expect((await pollChanges()).body.topics).toEqual(['wallet']);
});

test('a change made while the listener is disconnected wakes the poll', async () => {
  const { response } = await openPoll();
  const terminatedListeners = await server.queryRows(`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and application_name = 'account_changes'`);
  await publishTopic('wallet');

  expect(terminatedListeners).not.toEqual([]);
  expect((await response).body.topics).toEqual(['wallet']);
});

test('revoking the session ends its poll with a 401', async () => {
  const [device] = (await account.api.get('/devices')).body.items;
  const { response } = await openPoll();
  await account.api.delete(`/devices/${device.id}`);
  expect((await response).status).toBe(401);
});

test('shutdown releases a waiting poll', async () => {
  const instance = await startDevServer({ databaseUrl: server.databaseUrl });
  const { response } = await openPoll(instance);
  await instance.stop();
  expect(await response).toMatchObject({ status: 200, body: { topics: [] } });
});

test('the clean-up job deletes only old events', async () => {
  await publishTopic('ledger');
  await server.queryRows("update change_events set created_at = now() - interval '21 minutes'");
  await publishTopic('wallet');
  await server.advanceClock(0);
  expect(await server.queryRows('select topics from change_events')).toEqual([
    { topics: ['wallet'] },
  ]);
});
