import { CustomerFormPage } from '@test/e2e/pages/CustomerFormPage';
import { CustomerPage } from '@test/e2e/pages/CustomerPage';
import { openLedgerTab } from '@test/e2e/pages/LedgerPage';
import {
  createRejectedEntry,
  deleteCustomerRemotely,
  fillStorage,
  openSyncedCustomer,
  openSyncedLedger,
  seedCustomer,
} from '@test/e2e/support/ledgerScenarios';
import { seedGeneratedLedger } from '@test/e2e/support/serverModules';
import { fundWallet, sendRecharge } from '@test/support/testPayments';
import { expect, test } from './support/fixtures';

const LONG_NAME = 'Messrs Haji Mohammad Abdur Rahman Chowdhury and Sons Traders';

test('ledger list', async ({ phone, grocer, captureScreen }) => {
  const ledgerPage = await openSyncedLedger(phone, grocer);
  await captureScreen('ledger-list');
  await ledgerPage.searchField.fill('rahim');
  await captureScreen('ledger-search');
  await ledgerPage.searchField.fill('Babul Driver');
  await captureScreen('ledger-no-match');
  await ledgerPage.searchField.clear();
  await ledgerPage.chooseFilter('advance');
  await ledgerPage.openSortSheet();
  await captureScreen('ledger-sort');
});

test('customer and entries', async ({ phone, grocer, captureScreen }) => {
  const customerPage = await openSyncedCustomer(phone, grocer, 'রহিম উদ্দিন');
  await captureScreen('ledger-customer');
  await customerPage.openEntry('+৳');
  await captureScreen('ledger-entry-edit');
  await phone.goBack();
  await customerPage.openEntryForm('payment');
  await captureScreen('ledger-entry-received');
  await phone.goBack();
  const customerForm = await customerPage.openEditForm();
  await captureScreen('ledger-customer-edit');
  await customerForm.deleteButton.click();
  await captureScreen('ledger-customer-delete');
});

test('first customer', async ({ phone, account, captureScreen }) => {
  const ledgerPage = await openSyncedLedger(phone, account);
  await captureScreen('ledger-empty');
  const customerForm = await ledgerPage.openCustomerForm();
  await captureScreen('ledger-customer-new');
  await customerForm.nameField.fill('Babul Driver');
  await customerForm.saveCustomer();
  await captureScreen('ledger-customer-empty');
  await phone.setSwitches({ isOffline: true });
  const entryForm = await new CustomerPage(phone).openEntryForm('credit');
  await entryForm.amountField.fill('120+45+30');
  await captureScreen('ledger-entry-sum');
  const freeStorage = await fillStorage(phone);
  await entryForm.saveButton.click();
  await captureScreen('ledger-entry-disk-full');
  await freeStorage();
  await entryForm.saveEntry();
  await captureScreen('ledger-customer-offline');
  await phone.goBack();
  await captureScreen('ledger-list-offline');
});

test('long names and large amounts', async ({ server, phone, account, captureScreen }) => {
  const customer = await seedCustomer(account, { name: LONG_NAME, phone: '01712345678' }, [
    { amount: 999_999_999, note: 'Miniket rice 400 sacks, soybean oil 90 drums, lentils, sugar' },
    { amount: 1_000_000_000 },
  ]);
  await account.api.patch('/account', { language: phone.environment.language });
  await fundWallet(account, 50_000);
  await sendRecharge(account, { customerId: customer.id });
  const ledgerPage = await openSyncedLedger(phone, account);
  await captureScreen('ledger-list-long');
  const customerForm = await ledgerPage.openCustomerForm();
  await customerForm.phoneField.fill('01712345678');
  await customerForm.saveButton.click();
  await captureScreen('ledger-customer-duplicate');
  await phone.getButton(phone.t('ledger.customerForm.openDuplicate')).click();
  await captureScreen('ledger-customer-long');
  await new CustomerPage(phone).openEntry(phone.t('ledger.entryForm.soldOnCredit'));
  await captureScreen('ledger-entry-credit-sale');
  await phone.goBack();
  await deleteCustomerRemotely(await server.addDevice(account), customer);
  await expect(phone.getText(phone.t('ledger.customer.missing'))).toBeVisible();
  await captureScreen('ledger-customer-missing');
});

test('needs attention', async ({ phone, account, captureScreen }) => {
  await seedCustomer(account, { name: 'করিম মিয়া' }, [{ amount: 184_000 }]);
  await seedCustomer(account, { name: 'Nusrat Jahan' }, [{ amount: 42_000 }]);
  const ledgerPage = await createRejectedEntry(phone, account, 'Babul Driver');
  await captureScreen('ledger-list-attention');
  const attentionPage = await ledgerPage.openNeedsAttention();
  await captureScreen('ledger-attention');
  await attentionPage.fixButton.click();
  await captureScreen('ledger-attention-fix');
  await phone.goBack();
  await attentionPage.moveButton.click();
  await captureScreen('ledger-picker');
  await attentionPage.getOverlayButton(phone.t('ledger.picker.newCustomer')).click();
  await captureScreen('ledger-picker-new');
  await new CustomerFormPage(phone).saveCustomer();
  await expect(attentionPage.emptyMessage).toBeVisible();
  await captureScreen('ledger-attention-empty');
});

test('restore', async ({ server, page, phone, account, captureScreen }) => {
  await seedGeneratedLedger(server.dependencies, account.userId, {
    customerCount: 200,
    entryCount: 12_000,
  });
  await phone.openApp(account, { switches: { isOffline: true } });
  const ledgerPage = await openLedgerTab(phone);
  await expect(phone.getText(phone.t('ledger.restore.notDownloaded'))).toBeVisible();
  await captureScreen('ledger-not-downloaded');

  let requestCount = 0;
  // Requests after the second stay unanswered, which holds the restore part-way.
  await page.route('**/sync/ledger', (route) =>
    ++requestCount <= 2 ? route.continue() : undefined
  );
  await phone.setSwitches({ isOffline: false });
  await expect(ledgerPage.customerRows.first()).toBeVisible();
  await captureScreen('ledger-restoring');
});
