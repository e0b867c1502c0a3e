import { CustomerFormPage } from './pages/CustomerFormPage';
import { CustomerPage } from './pages/CustomerPage';
import { LedgerPage, openLedgerTab } from './pages/LedgerPage';
import { expect, test } from './support/fixtures';
import {
  expectRowsToContain,
  openSyncedCustomer,
  openSyncedLedger,
  seedCustomer,
} from './support/ledgerScenarios';

test('acceptance 7: credit of 1,000 and a payment of 300 leave 700 due', async ({
  phone,
  account,
}) => {
  const ledgerPage = await openSyncedLedger(phone, account);
  await expect(phone.getText('No customers yet')).toBeVisible();
  await phone.getButton('Add').click();
  const customerForm = new CustomerFormPage(phone);
  await customerForm.nameField.fill('Rahim');
  await customerForm.saveCustomer();

  const customerPage = new CustomerPage(phone);
  await customerPage.addEntry('credit', '1,000');
  await customerPage.addEntry('payment', '300');

  await expect(customerPage.balance).toContainText('৳700Due');
  await phone.goBack();
  await expect(ledgerPage.totalReceivable).toHaveAccessibleName('Total receivable: ৳700');
});

test('acceptance 9: deleting a customer with a balance needs the confirmation word', async ({
  phone,
  account,
}) => {
  await seedCustomer(account, {}, [{ amount: 70_000 }]);
  await seedCustomer(account, { name: 'Karim' });
  const customerPage = await openSyncedCustomer(phone, account);
  const customerForm = await customerPage.openEditForm();

  await customerForm.deleteButton.click();
  await expect(customerForm.confirmDeletionButton).toBeDisabled();
  await customerForm.confirmationWordField.fill('delete');
  await customerForm.confirmDeletionButton.click();

  await expectRowsToContain(new LedgerPage(phone).customerRows, ['Karim']);
});

test('L10: 0.10 + 0.20 − 0.30 is settled and deletable without the word', async ({
  phone,
  account,
}) => {
  await seedCustomer(account, {}, [{ amount: 10 }, { amount: 20 }]);
  const customerPage = await openSyncedCustomer(phone, account);
  await customerPage.addEntry('payment', '0.30');
  await expect(customerPage.balance).toHaveText('Nothing is owed৳0Settled');

  const customerForm = await customerPage.openEditForm();
  await customerForm.deleteButton.click();
  await customerForm.confirmDeletionButton.click();

  await expect(phone.getText('No customers yet')).toBeVisible();
});

test('a contact becomes a customer with an opening balance', async ({ phone, account }) => {
  const ledgerPage = await openSyncedLedger(phone, account);
  const customerForm = await ledgerPage.openCustomerForm();

  await phone.getButton('From contacts').click();
  await phone.chooseContact('রহিম উদ্দিন');
  await customerForm.openingAmountField.fill('1250');
  await customerForm.saveCustomer();

  await expect(phone.page.getByRole('heading', { name: 'রহিম উদ্দিন' })).toBeVisible();
  await expect(phone.getText('01612-345678')).toBeVisible();
  await expect(new CustomerPage(phone).entryRows).toHaveText([/Opening balance.*৳1,250 due/]);
});

test('a likely duplicate gets a warning and can still be saved', async ({ phone, account }) => {
  await seedCustomer(account);
  const ledgerPage = await openSyncedLedger(phone, account);
  const customerForm = await ledgerPage.openCustomerForm();

  await customerForm.nameField.fill('RAHIM');
  await expect(phone.getText('Rahim (Settled) has the same name')).toBeVisible();
  await customerForm.saveCustomer();
  await phone.goBack();

  await expect(ledgerPage.customerRows).toHaveCount(2);
});

test('a reminder shares the amount due and is recorded', async ({ phone, account }) => {
  await seedCustomer(account, {}, [{ amount: 70_000 }]);
  await openSyncedCustomer(phone, account);

  await phone.getButton('Remind').click();

  expect(await phone.takeOutput()).toEqual({
    kind: 'text',
    text: expect.stringContaining('৳700 is due'),
  });
  await expect(phone.getText('Reminded today')).toBeVisible();
});

test("Call, SMS and Recharge use the customer's number", async ({ phone, account }) => {
  await seedCustomer(account, { phone: '+8801712345678' });
  await openSyncedCustomer(phone, account);

  await phone.getButton('Call').click();
  expect(await phone.takeOutput()).toEqual({ kind: 'call', phone: '+8801712345678' });
  await phone.getButton('SMS').click();
  expect(await phone.takeOutput()).toMatchObject({ kind: 'sms', phone: '+8801712345678' });
  await phone.getButton('Recharge').click();
  await expect(phone.page.getByRole('textbox', { name: /number/i })).toHaveValue(/1712-345678$/);
});

test.describe('the list', () => {
  test.beforeEach(async ({ account }) => {
    await seedCustomer(account, { name: 'রহিম' }, [{ amount: 90_000 }]);
    await seedCustomer(account, { name: 'করিম' }, [{ amount: 10_000 }]);
    await seedCustomer(account, { name: 'Amina' }, [{ type: 'payment', amount: 5_000 }]);
  });

  test('a filter shows only its customers', async ({ phone, account }) => {
    const ledgerPage = await openSyncedLedger(phone, account);

    await ledgerPage.chooseFilter('advance');

    await expectRowsToContain(ledgerPage.customerRows, ['Amina']);
  });

  test('a Latin search finds a Bangla name that the filter was hiding', async ({
    phone,
    account,
  }) => {
    const ledgerPage = await openSyncedLedger(phone, account);
    await ledgerPage.chooseFilter('advance');

    await ledgerPage.searchField.pressSequentially('rahim');

    await expect(ledgerPage.searchField).toHaveValue('rahim');
    await expectRowsToContain(ledgerPage.customerRows, ['রহিম']);
  });

  test('a search with no match moves to the form for a new customer', async ({
    phone,
    account,
  }) => {
    const ledgerPage = await openSyncedLedger(phone, account);

    await ledgerPage.searchField.fill('Jamal');
    await phone.getButton('Add “Jamal”').click();

    await expect(new CustomerFormPage(phone).nameField).toHaveValue('Jamal');
    await phone.goBack();
    await expect(ledgerPage.searchField).toHaveValue('');
  });

  test('the sort is remembered after a restart', async ({ phone, account }) => {
    const ledgerPage = await openSyncedLedger(phone, account);
    await expectRowsToContain(ledgerPage.customerRows, ['Amina', 'করিম', 'রহিম']);
    await ledgerPage.chooseSort('balance');
    await expectRowsToContain(ledgerPage.customerRows, ['রহিম', 'করিম', 'Amina']);

    await phone.restartApp();
    await openLedgerTab(phone);

    await expectRowsToContain(ledgerPage.customerRows, ['রহিম', 'করিম', 'Amina']);
  });
});
