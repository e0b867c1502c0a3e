import { expect, test } from 'vitest';
import { eraseLedger } from '@server/ledger/maintenance';
import {
  buildCustomer,
  buildEntry,
  getTimeMinutesAgo,
  pullLedger,
  pushChanges,
} from '@test/support/ledger/plainClient';
import { setUpTestServer } from '@test/support/setUpTestServer';

const server = setUpTestServer();

async function createOwnerAndOther() {
  const owner = await server.createAccount({ pin: null });
  const otherAccount = await server.createAccount({ pin: null });
  const customer = buildCustomer();
  const entry = buildEntry(customer);
  await pushChanges(owner.api, { customers: [customer], entries: [entry] });
  return { owner, otherAccount, customer, entry, ownerLedger: await pullLedger(owner.api) };
}

test('two accounts can hold different records under the same ids', async () => {
  const { owner, otherAccount, customer, entry, ownerLedger } = await createOwnerAndOther();
  const updatedAt = getTimeMinutesAgo(1);

  const response = await pushChanges(otherAccount.api, {
    customers: [{ ...customer, name: 'Karim', updatedAt }],
    entries: [{ ...entry, amount: 7, updatedAt }],
  });

  expect(response.customers).toMatchObject([{ name: 'Karim', balance: 7 }]);
  expect(await pullLedger(owner.api)).toEqual(ownerLedger);
});

test("deleting another account's ids leaves its records", async () => {
  const { owner, otherAccount, customer, entry, ownerLedger } = await createOwnerAndOther();

  await pushChanges(otherAccount.api, {
    customers: [{ ...customer, deleted: true }],
    entries: [{ ...entry, deleted: true }],
  });

  expect(await pullLedger(owner.api)).toEqual(ownerLedger);
});

test("rejected rows with another account's ids reveal nothing", async () => {
  const { otherAccount, customer, entry } = await createOwnerAndOther();

  const response = await pushChanges(otherAccount.api, {
    customers: [{ id: customer.id }],
    entries: [entry],
  });

  expect(response).toMatchObject({
    rejected: [{ code: 'invalid_record' }, { code: 'unknown_customer' }],
    customers: [],
    entries: [],
  });
});

test("another account's cursor reveals nothing", async () => {
  const { otherAccount, ownerLedger } = await createOwnerAndOther();

  expect(await pullLedger(otherAccount.api, ownerLedger.cursor)).toMatchObject({
    customers: [],
    entries: [],
  });
});

test('an erased ledger takes no further writes', async () => {
  const { owner, customer } = await createOwnerAndOther();
  await server.dependencies.database.runTransaction((executor) =>
    eraseLedger(executor, owner.userId)
  );

  const { status } = await owner.api.post('/sync/ledger', { cursor: null, customers: [customer] });

  expect(status).toBe(401);
  expect(
    await server.queryRows('select 1 from ledger_customers where owner_id = $1', [owner.userId])
  ).toEqual([]);
});
