import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR_MS } from '@domain/duration';
import {
  buildCustomer,
  buildEntry,
  getTimeMinutesAgo,
  pullLedger,
  pushChanges,
} from '@test/support/ledger/plainClient';
import { setUpTestServer } from '@test/support/setUpTestServer';

const server = setUpTestServer();

const getTimeInOneHour = () => new Date(server.clock.now().getTime() + HOUR_MS).toISOString();

async function createLedger() {
  const { api } = await server.createAccount({ pin: null });
  const customer = buildCustomer();
  const entry = buildEntry(customer, { amount: 100 });
  const { cursor } = await pushChanges(api, { customers: [customer], entries: [entry] });

  /** Sends a version of the entry with a current cursor and returns the version in the response. */
  async function pushVersion(fields: object) {
    const currentLedger = await pullLedger(api, cursor);
    const response = await pushChanges(api, {
      cursor: currentLedger.cursor,
      entries: [{ ...entry, ...fields }],
    });
    expect(response.rejected).toEqual([]);
    return response.entries[0];
  }
  const listNotifications = async () => (await api.get('/notifications')).body.items;
  return { api, customer, pushVersion, listNotifications };
}

test('an older edit loses and returns the stored version', async () => {
  const { pushVersion } = await createLedger();
  await pushVersion({ amount: 300, updatedAt: getTimeMinutesAgo(1) });

  expect(await pushVersion({ amount: 200, updatedAt: getTimeMinutesAgo(2) })).toMatchObject({
    amount: 300,
  });
});

test('a deletion wins against a later edit', async () => {
  const { pushVersion } = await createLedger();
  await pushVersion({ amount: 300, updatedAt: getTimeMinutesAgo(1) });

  expect(await pushVersion({ deleted: true, updatedAt: getTimeMinutesAgo(2) })).toMatchObject({
    deleted: true,
  });
});

test('a deletion is final', async () => {
  const { pushVersion } = await createLedger();
  await pushVersion({ deleted: true });

  expect(await pushVersion({ updatedAt: getTimeMinutesAgo(1) })).toMatchObject({ deleted: true });
});

test('edits with the same updatedAt have the same winner in either order', async () => {
  const [first, second] = [await createLedger(), await createLedger()];
  const updatedAt = getTimeMinutesAgo(1);
  await first.pushVersion({ amount: 200, updatedAt });
  await second.pushVersion({ amount: 300, updatedAt });

  const firstWinner = await first.pushVersion({ amount: 300, updatedAt });
  const secondWinner = await second.pushVersion({ amount: 200, updatedAt });

  expect(firstWinner.amount).toBe(secondWinner.amount);
});

test('no timestamp is stored in the future', async () => {
  const { api, customer } = await createLedger();
  const futureTime = getTimeInOneHour();

  const { entries, serverTime } = await pushChanges(api, {
    entries: [buildEntry(customer, { createdAt: futureTime, updatedAt: futureTime })],
  });

  const timestamps = entries.flatMap(({ createdAt, updatedAt }) => [createdAt, updatedAt]);
  expect(timestamps.filter((timestamp) => timestamp <= serverTime)).toHaveLength(4);
});

test('a timestamp before 1970 is stored as the start of 1970', async () => {
  const { pushVersion } = await createLedger();
  const [sentAt, storedAt] = ['1900-01-01T00:00:00+23:00', '1970-01-01T00:00:00.000Z'];

  const entry = await pushVersion({ id: randomUUID(), createdAt: sentAt, updatedAt: sentAt });

  expect(entry).toMatchObject({ createdAt: storedAt, updatedAt: storedAt });
});

test.each([1, 2 * HOUR_MS])(
  'a future-dated change that is resent after %i ms does not become newer',
  async (delayMs) => {
    const { pushVersion } = await createLedger();
    const edit = { amount: 200, updatedAt: getTimeInOneHour() };
    const { updatedAt } = await pushVersion(edit);

    server.clock.advance(delayMs);

    expect(await pushVersion(edit)).toMatchObject({ updatedAt });
  }
);

test('an entry that was applied is not rejected when resent after its customer is deleted', async () => {
  const { api, customer, pushVersion } = await createLedger();
  await pushChanges(api, { customers: [{ ...customer, deleted: true }] });

  expect(await pushVersion({})).toMatchObject({ amount: 100 });
});

test('a deletion that saw another balance wins and notifies once', async () => {
  const { api, customer, listNotifications } = await createLedger();
  const deletion = { ...customer, deleted: true, seenBalance: 0 };

  await pushChanges(api, { customers: [deletion] });
  const { customers } = await pushChanges(api, { customers: [deletion] });

  expect(customers).toMatchObject([{ deleted: true }]);
  expect(await listNotifications()).toMatchObject([
    { kind: 'customerDeletedWithBalance', params: { name: 'Rahim', balance: 100 } },
  ]);
});

test('a deletion that saw the entries of its own request does not notify', async () => {
  const { api, customer, listNotifications } = await createLedger();

  const { rejected } = await pushChanges(api, {
    customers: [{ ...customer, deleted: true, seenBalance: 0 }],
    entries: [buildEntry(customer, { type: 'payment', amount: 100 })],
  });

  expect(rejected).toEqual([]);
  expect(await listNotifications()).toEqual([]);
});
