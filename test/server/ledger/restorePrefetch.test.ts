import { beforeAll, expect, test, vi } from 'vitest';
import { seedGeneratedLedger } from '@dev/server/ledger/generatedLedger';
import type { LedgerRecords } from '@dev/server/ledger/uploadLedger';
import { SECOND_MS } from '@domain/duration';
import { pushChanges } from '@test/support/ledger/plainClient';
import { ONLINE } from '@test/support/ledger/SimulatedPhone';
import { startNewPhone, syncPhones } from '@test/support/ledger/testPhone';
import { setUpTestServer } from '@test/support/setUpTestServer';
import type { TestAccount } from '@test/support/testAccounts';

/** Three full pages and a partial one, after the page of customers. */
const ENTRY_COUNT = 15_100;
const PAGE_COUNT = 5;

const server = setUpTestServer();
let account: TestAccount;
let records: LedgerRecords;

beforeAll(async () => {
  account = await server.createAccount();
  records = await seedGeneratedLedger(server.dependencies, account.userId, {
    customerCount: 50,
    entryCount: ENTRY_COUNT,
  });
});

async function getMaxConcurrentRequestCount(responseTimeMs: number) {
  const phone = await startNewPhone(account);
  let deviceTimeMs = Date.now();
  let activeCount = 0;
  let maxActiveCount = 0;
  phone.getDeviceTime = () => deviceTimeMs;
  phone.network = async (request, deliverRequest) => {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    const response = await deliverRequest(request);
    activeCount -= 1;
    deviceTimeMs += responseTimeMs;
    return response;
  };
  await syncPhones(phone);
  return maxActiveCount;
}

test('a fast connection downloads three pages at a time', async () => {
  expect(await getMaxConcurrentRequestCount(100)).toBe(3);
});

test('a slow connection downloads one page at a time', async () => {
  expect(await getMaxConcurrentRequestCount(10 * SECOND_MS)).toBe(1);
});

test('each page is requested once', async () => {
  const phone = await startNewPhone(account);
  phone.network = vi.fn(ONLINE);

  await syncPhones(phone);

  expect(phone.network).toHaveBeenCalledTimes(PAGE_COUNT);
});

test('no entry is missed when a deletion invalidates the predicted cursor', async () => {
  const [secondPageRow] = await server.queryRows(
    'select id from ledger_entries order by customer_id, date, created_at, id offset 7000 limit 1'
  );
  const entry = records.entries.find(({ id }) => id === secondPageRow.id);
  const phone = await startNewPhone(account);
  phone.network = async (request, deliverRequest) => {
    const response = await deliverRequest(request);
    if (response.predictedCursors) {
      await pushChanges(account.api, { entries: [{ ...entry, deleted: true }] });
    }
    return response;
  };

  await syncPhones(phone);

  expect((await phone.ledger.getTotals()).entryCount).toBe(ENTRY_COUNT - 1);
});
