import { createRecharge, fundWallet, generateBillAccount } from '@test/support/testPayments';
import { HomePage } from './pages/HomePage';
import { expect, test } from './support/paymentFixtures';

test('Home disables its payment shortcuts while offline', async ({ account, phone }) => {
  const home = new HomePage(phone);
  await fundWallet(account, 500_00);
  await createRecharge(account, 'success', { phone: '01711223344' });
  await phone.openApp(account);
  await phone.getButton('Recharge 01711-223344').waitFor();

  await phone.setSwitches({ isOffline: true });

  await expect(phone.getText('You are offline. Payments are off.')).toBeVisible();
  await expect(home.getTile('recharge')).toBeDisabled();
  await expect(home.getTile('billPay')).toBeDisabled();
  await expect(phone.getButton('Add Money')).toBeDisabled();
  await expect(phone.getButton('Recharge 01711-223344')).toBeDisabled();
});

test('a deletion request disables an open form and its return key', async ({
  account,
  phone,
  bill,
  confirm,
}) => {
  await phone.openApp(account);
  await bill.openBiller('DESCO Prepaid');
  await bill.accountField.fill(generateBillAccount());
  await bill.amountField.fill('500');
  await account.api.post('/account/deletion-request', { pin: account.pin });
  await expect(phone.getText('you asked to delete this account')).toBeVisible();

  await bill.amountField.press('Enter');

  // An opening sheet would cover this preset.
  await bill.getOption('৳1,000').click();
  await expect(confirm.dialog).toBeHidden();
  await expect(bill.continueButton).toBeDisabled();
});
