import { expect, type Locator } from '@playwright/test';
import { buildCustomer, buildEntry, pushChanges } from '@test/support/ledger/plainClient';
import type { TestAccount } from '@test/support/testAccounts';
import { openLedgerTab } from '../pages/LedgerPage';
import type { Phone } from './Phone';

/** Adds a customer, named Rahim by default, and its entries through the API. */
export async function seedCustomer(
  account: TestAccount,
  fields: object = {},
  entryFields: object[] = []
) {
  const customer = buildCustomer(fields);
  const entries = entryFields.map((entry) => buildEntry(customer, entry));
  const { rejected } = await pushChanges(account.api, { customers: [customer], entries });
  expect(rejected).toEqual([]);
  return customer;
}

export async function deleteCustomerRemotely(account: TestAccount, customer: object) {
  const deletion = { ...customer, deleted: true, updatedAt: new Date().toISOString() };
  await pushChanges(account.api, { customers: [deletion] });
}

export async function openSyncedLedger(phone: Phone, account: TestAccount) {
  await phone.openApp(account);
  const ledgerPage = await openLedgerTab(phone);
  await expect(ledgerPage.syncedStatus).toBeVisible();
  return ledgerPage;
}

export async function openSyncedCustomer(phone: Phone, account: TestAccount, name = 'Rahim') {
  const ledgerPage = await openSyncedLedger(phone, account);
  return ledgerPage.openCustomer(name);
}

/** Saves a ৳250 credit offline for a customer that another phone deletes, then reconnects. */
export async function createRejectedEntry(phone: Phone, account: TestAccount, name = 'Rahim') {
  const customer = await seedCustomer(account, { name });
  const ledgerPage = await openSyncedLedger(phone, account);
  await phone.setSwitches({ isOffline: true });
  const customerPage = await ledgerPage.openCustomer(name);
  await customerPage.addEntry('credit', '250');
  await phone.goBack();
  await deleteCustomerRemotely(account, customer);
  await phone.setSwitches({ isOffline: false });
  await expect(ledgerPage.needsAttentionLink).toBeVisible();
  return ledgerPage;
}

/** Fills the browser's storage quota, which holds the queue. Returns a function that frees it. */
export async function fillStorage({ page }: Phone) {
  await page.evaluate(() => {
    let padding = '';
    for (let chunkLength = 2 ** 23; chunkLength >= 1; chunkLength /= 2) {
      try {
        localStorage.setItem('padding', padding + 'x'.repeat(chunkLength));
        padding += 'x'.repeat(chunkLength);
      } catch {
        // Over the quota: the next chunk is smaller.
      }
    }
  });
  return () => page.evaluate(() => localStorage.removeItem('padding'));
}

/** FlashList recycles elements, so their order in the document is not their order on screen. */
function getRowTextsInScreenOrder(rows: Locator) {
  return rows.evaluateAll((elements) =>
    elements
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map((element) => element.textContent)
  );
}

export async function expectRowsToContain(rows: Locator, expectedTexts: string[]) {
  await expect
    .poll(() => getRowTextsInScreenOrder(rows))
    .toEqual(expectedTexts.map((text) => expect.stringContaining(text)));
}
