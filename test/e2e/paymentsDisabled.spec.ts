import { createRecharge, fundWallet, generateBillAccount } from '@test/support/testPayments';
import { HomePage } from './pages/HomePage';
import { expect, test } from './support/paymentFixtures';

const BLOCKS = [
  {
    name: 'offline',
    message: 'You are offline',
    blockPayments: ({ phone }) => phone.setSwitches({ isOffline: true }),
  },
  {
    name: 'after a deletion request',
    message: 'you asked to delete this account',
    blockPayments: ({ account }) =>
      account.api.post('/account/deletion-request', { pin: account.pin }),
  },
];

for (const { name, message, blockPayments } of BLOCKS) {
  test.describe(name, () => {
    test('Home disables its payment shortcuts', async ({ account, phone }) => {
      const home = new HomePage(phone);
      await fundWallet(account, 500_00);
      await createRecharge(account, 'success', { phone: '01711223344' });
      await phone.openApp(account);
      await phone.getButton('Recharge 01711-223344').waitFor();
      await blockPayments({ account, phone });

      await expect(phone.getText(message)).toBeVisible();
      await expect(home.getTile('recharge')).toBeDisabled();
      await expect(home.getTile('billPay')).toBeDisabled();
      await expect(phone.getButton('Add Money')).toBeDisabled();
      await expect(phone.getButton('Recharge 01711-223344')).toBeDisabled();
    });

    test('the return key of an open form does not open Confirm', async ({
      account,
      phone,
      bill,
      confirm,
    }) => {
      await phone.openApp(account);
      await bill.openBiller('DESCO Prepaid');
      await bill.accountField.fill(generateBillAccount());
      await bill.amountField.fill('500');
      await blockPayments({ account, phone });
      await expect(phone.getText(message)).toBeVisible();

      await bill.amountField.press('Enter');

      // A sheet would cover this preset.
      await bill.getOption('৳1,000').click();
      await expect(confirm.dialog).toBeHidden();
      await expect(bill.continueButton).toBeDisabled();
    });
  });
}
