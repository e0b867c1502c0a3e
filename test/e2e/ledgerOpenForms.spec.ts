import { getTimeMinutesAgo, pullLedger, pushChanges } from '@test/support/ledger/plainClient';
import { CustomerFormPage } from './pages/CustomerFormPage';
import { expect, test } from './support/fixtures';
import { createRejectedEntry, openSyncedCustomer, seedCustomer } from './support/ledgerScenarios';

test("saving an entry's note keeps the amount that synced while the form was open", async ({
  account,
  phone,
}) => {
  await seedCustomer(account, {}, [{ amount: 100_00, note: 'Rice' }]);
  const [entry] = (await pullLedger(account.api)).entries;
  const customerPage = await openSyncedCustomer(phone, account);
  const entryForm = await customerPage.openEntry('Rice');
  await entryForm.noteField.fill('Rice and oil');

  await pushChanges(account.api, {
    entries: [{ ...entry, amount: 150_00, updatedAt: getTimeMinutesAgo(0) }],
  });
  await phone.setAppState('background');
  await phone.setAppState('active');
  await expect(entryForm.amountField).toHaveValue('150');
  await entryForm.saveEntry();

  await expect(customerPage.entryRows).toHaveText([/Rice and oil.*৳150 due/]);
});

test("saving a customer's name keeps the phone that synced while the form was open", async ({
  server,
  account,
  phone,
}) => {
  const customer = await seedCustomer(account);
  const otherDevice = await server.addDevice(account);
  const customerPage = await openSyncedCustomer(phone, account);
  const customerForm = await customerPage.openEditForm();
  await customerForm.nameField.fill('Rahim Mia');

  await pushChanges(otherDevice.api, {
    customers: [{ ...customer, phone: '01712345678', updatedAt: getTimeMinutesAgo(0) }],
  });
  await expect(customerForm.phoneField).toHaveValue('01712-345678');
  await customerForm.saveCustomer();

  await expect
    .poll(async () => (await pullLedger(account.api)).customers)
    .toMatchObject([{ name: 'Rahim Mia', phone: '+8801712345678' }]);
});

test('closing the customer picker asks before discarding a typed name', async ({
  account,
  phone,
}) => {
  const ledgerPage = await createRejectedEntry(phone, account);
  const attentionPage = await ledgerPage.openNeedsAttention();
  await attentionPage.moveButton.click();
  await attentionPage.getOverlayButton('New customer').click();
  const { nameField } = new CustomerFormPage(phone);
  await nameField.fill('Rahim Mia');

  await attentionPage.getOverlayButton('Close').click();
  await phone.getButton('Keep editing').click();

  await expect(nameField).toHaveValue('Rahim Mia');
});
