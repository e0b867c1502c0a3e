import { buildCustomer, pullLedger, pushChanges } from '@test/support/ledger/plainClient';
import { fundWallet } from '@test/support/testPayments';
import { CustomerFormPage } from './pages/CustomerFormPage';
import { expect, listTransactions, test } from './support/paymentFixtures';

const NUMBER = '01712345678';

test.beforeEach(({ account }) => fundWallet(account, 500_00));

test('a customer added on the spot is synced before the credit sale', async ({
  account,
  phone,
  page,
  recharge,
  confirm,
  result,
}) => {
  const customerForm = new CustomerFormPage(phone);
  await phone.openApp(account);
  await recharge.openFromHome();
  await page.route('**/sync/ledger', (route) => route.abort());
  await recharge.fillForm(NUMBER, '100');
  await recharge.creditSwitch.click();
  await phone.getButton('New customer').click();
  await customerForm.nameField.fill('Jamal');
  await customerForm.saveCustomer();
  await recharge.serviceChargeField.fill('5');
  await recharge.continueButton.click();
  await confirm.enterPin(account.pin);
  await expect(confirm.alert).toContainText('this customer could not be synced');

  await page.unroute('**/sync/ledger');
  await confirm.enterPin(account.pin);
  await expect(result.balance).toContainText('৳400');
  expect((await pullLedger(account.api)).customers).toMatchObject([
    { name: 'Jamal', phone: '+8801712345678', balance: 105_00 },
  ]);
});

test('a customer’s number suggests credit without turning it on', async ({
  account,
  phone,
  recharge,
  confirm,
  result,
}) => {
  await pushChanges(account.api, { customers: [buildCustomer({ name: 'Rahim', phone: NUMBER })] });
  await phone.openApp(account);
  await recharge.openFromHome();
  await recharge.fillForm(NUMBER, '100');
  await expect(phone.getText('Put it on the khata of Rahim?')).toBeVisible();

  await recharge.continueButton.click();
  await confirm.enterPin(account.pin);
  await result.doneButton.waitFor();
  expect(await listTransactions(account, 'recharge')).toMatchObject([{ customerId: null }]);
});

test('New recharge after a credit sale starts from an empty, focused form', async ({
  account,
  phone,
  recharge,
  confirm,
  result,
}) => {
  await pushChanges(account.api, { customers: [buildCustomer({ name: 'Rahim', phone: NUMBER })] });
  await phone.openApp(account);
  await phone.getText('Your khata').waitFor();
  await recharge.openFromHome();
  await recharge.fillForm(NUMBER, '100');
  await recharge.creditSwitch.click();
  await recharge.continueButton.click();
  await expect(confirm.dialog).toContainText('৳100 goes on the khata of Rahim');
  await confirm.enterPin(account.pin);
  await result.newRechargeButton.click();

  await expect(recharge.numberField).toBeFocused();
  await expect(recharge.numberField).toBeEmpty();
  await expect(recharge.creditSwitch).not.toBeChecked();
});
