import { buildCustomer, pullLedger, pushChanges } from '@test/support/ledger/plainClient';
import { CustomerFormPage } from './pages/CustomerFormPage';
import { expect, listTransactions, setProviderOutcome, test } from './support/paymentFixtures';

test('a customer added on the spot is synced before the credit sale', async ({
  account,
  phone,
  page,
  target,
  filledRecharge,
  confirm,
  result,
}) => {
  const customerForm = new CustomerFormPage(phone);
  await page.route('**/sync/ledger', (route) => route.abort());
  await filledRecharge.creditSwitch.click();
  await phone.getButton('New customer').click();
  await customerForm.nameField.fill('Jamal');
  await customerForm.saveCustomer();
  await filledRecharge.serviceChargeField.fill('5');
  await filledRecharge.continueButton.click();
  await confirm.enterPin(account.pin);
  await expect(confirm.alert).toContainText('this customer could not be synced');

  await page.unroute('**/sync/ledger');
  await confirm.enterPin(account.pin);
  await expect(result.balance).toContainText('৳400');
  expect((await pullLedger(account.api)).customers).toMatchObject([
    { name: 'Jamal', phone: target, balance: 105_00 },
  ]);
});

test.describe('to a customer’s number', () => {
  test.beforeEach(({ account, target }) =>
    pushChanges(account.api, { customers: [buildCustomer({ name: 'Rahim', phone: target })] })
  );

  test('credit is suggested, and is on only for the sale that chose it', async ({
    account,
    phone,
    target,
    filledRecharge: recharge,
    confirm,
    result,
  }) => {
    const suggestion = phone.getText('Put it on the khata of Rahim?');
    await suggestion.click();
    await recharge.continueButton.click();
    await expect(confirm.dialog).toContainText('৳100 goes on the khata of Rahim');
    await confirm.enterPin(account.pin);

    await result.newRechargeButton.click();
    await expect(recharge.numberField).toBeFocused();
    await expect(recharge.numberField).toBeEmpty();
    await recharge.fillForm(target, '50');
    await expect(suggestion).toBeVisible();
    await expect(recharge.creditSwitch).not.toBeChecked();

    await recharge.continueButton.click();
    await confirm.enterPin(account.pin);
    await result.doneButton.waitFor();
    expect(await listTransactions(account, 'recharge')).toMatchObject([
      { amount: 50_00, customerId: null },
      { amount: 100_00, customerId: expect.any(String) },
    ]);
  });

  test('Try again after a failed sale on credit still books it', async ({
    account,
    phone,
    target,
    filledRecharge: recharge,
    confirm,
    result,
  }) => {
    await setProviderOutcome(account, target, 'failed');
    await phone.getText('Put it on the khata of Rahim?').click();
    await recharge.serviceChargeField.fill('5');
    await recharge.continueButton.click();
    await confirm.enterPin(account.pin);
    await expect(phone.getText('Taken off their khata')).toBeVisible();

    await setProviderOutcome(account, target, 'success');
    await phone.getButton('Try again').click();
    await recharge.continueButton.click();
    await confirm.enterPin(account.pin);
    await expect(result.getTitle('Recharge successful')).toBeVisible();
    expect((await pullLedger(account.api)).customers).toMatchObject([{ balance: 105_00 }]);
  });
});
