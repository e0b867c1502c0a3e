import { MAX_CUSTOMERS_PER_ACCOUNT } from '@domain/ledger/limits';
import { pullLedger } from '@test/support/ledger/plainClient';
import { CustomerFormPage } from './pages/CustomerFormPage';
import { openLedgerTab } from './pages/LedgerPage';
import { expect, test } from './support/fixtures';
import {
  createRejectedEntry,
  openSyncedCustomer,
  openSyncedLedger,
  seedCustomer,
} from './support/ledgerScenarios';

test('acceptance 8: an offline entry shows at once, and on a second phone after reconnecting', async ({
  server,
  account,
  phone,
  secondPhone,
}) => {
  await seedCustomer(account);
  const customerPage = await openSyncedCustomer(phone, account);
  await phone.setSwitches({ isOffline: true });

  await customerPage.addEntry('credit', '250');
  await expect(customerPage.entryRows).toContainText('৳250 due');
  await expect(customerPage.unsyncedBadges).toHaveCount(1);
  await phone.setSwitches({ isOffline: false });
  await expect(customerPage.unsyncedBadges).toHaveCount(0);

  const secondCustomerPage = await openSyncedCustomer(secondPhone, await server.addDevice(account));
  await expect(secondCustomerPage.entryRows).toContainText('৳250 due');
});

test('an entry appears on a second phone that is already open', async ({
  server,
  account,
  phone,
  secondPhone,
}) => {
  await seedCustomer(account);
  const customerPage = await openSyncedCustomer(phone, account);
  const secondCustomerPage = await openSyncedCustomer(secondPhone, await server.addDevice(account));

  await customerPage.addEntry('credit', '250');

  await expect(secondCustomerPage.entryRows).toContainText('৳250 due');
});

test('an offline cold start shows synced and pending entries', async ({ account, phone }) => {
  await seedCustomer(account, {}, [{ amount: 50_000 }]);
  const customerPage = await openSyncedCustomer(phone, account);
  await phone.setSwitches({ isOffline: true });
  await customerPage.addEntry('credit', '250');

  await phone.restartApp();
  const ledgerPage = await openLedgerTab(phone);

  await expect(ledgerPage.getCustomerRow('Rahim')).toContainText('৳750');
  await expect(phone.getText('1 change waiting to sync')).toBeVisible();
});

test('a new phone that starts offline downloads the ledger on reconnecting', async ({
  account,
  phone,
}) => {
  await seedCustomer(account, {}, [{ amount: 50_000 }]);
  await phone.openApp(account, { switches: { isOffline: true } });
  const ledgerPage = await openLedgerTab(phone);
  await expect(phone.getText('Your khata is not on this phone yet')).toBeVisible();

  await phone.setSwitches({ isOffline: false });

  await expect(ledgerPage.getCustomerRow('Rahim')).toContainText('৳500');
});

test.describe('an entry whose customer was deleted on another phone', () => {
  test('can be moved to another customer', async ({ account, phone }) => {
    const karim = await seedCustomer(account, { name: 'Karim' });
    const ledgerPage = await createRejectedEntry(phone, account);
    const attentionPage = await ledgerPage.openNeedsAttention();

    await attentionPage.moveButton.click();
    await attentionPage.getOverlayButton('Karim').click();

    await expect(attentionPage.emptyMessage).toBeVisible();
    await expect
      .poll(async () => (await pullLedger(account.api)).entries)
      .toMatchObject([{ customerId: karim.id, amount: 25_000 }]);
  });

  test('can be corrected by adding the customer back', async ({ account, phone }) => {
    const ledgerPage = await createRejectedEntry(phone, account);
    const attentionPage = await ledgerPage.openNeedsAttention();

    await attentionPage.fixButton.click();
    await phone.getButton('Choose a customer').click();
    await attentionPage.getOverlayButton('New customer').click();
    await new CustomerFormPage(phone).saveCustomer();
    await phone.getButton('Save entry').click();
    await phone.getButton('Done').click();

    await expect(ledgerPage.getCustomerRow('Rahim')).toContainText('৳250');
    await expect(ledgerPage.syncedStatus).toBeVisible();
  });

  test('can be discarded', async ({ account, phone }) => {
    const ledgerPage = await createRejectedEntry(phone, account);
    const attentionPage = await ledgerPage.openNeedsAttention();

    await attentionPage.discardButton.click();
    await attentionPage.getOverlayButton('Discard').click();

    await expect(attentionPage.emptyMessage).toBeVisible();
  });
});

test('a rejected customer can be corrected and saved again', async ({ server, account, phone }) => {
  const setCustomerCount = (count: number) =>
    server.queryRows('update ledger_counters set customer_count = $2 where owner_id = $1', [
      account.userId,
      count,
    ]);
  const ledgerPage = await openSyncedLedger(phone, account);
  await setCustomerCount(MAX_CUSTOMERS_PER_ACCOUNT);
  const customerForm = await ledgerPage.openCustomerForm();
  await customerForm.nameField.fill('Rahim');
  await customerForm.saveCustomer();
  await phone.getButton('Close').click();
  await setCustomerCount(0);
  const attentionPage = await ledgerPage.openNeedsAttention();

  await attentionPage.fixButton.click();
  await customerForm.saveCustomer();

  await expect
    .poll(async () => (await pullLedger(account.api)).customers)
    .toMatchObject([{ name: 'Rahim' }]);
});
