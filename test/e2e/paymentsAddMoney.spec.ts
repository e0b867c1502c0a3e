import { requestDeletion, type TestAccount } from '@test/support/testAccounts';
import { expect, listTransactions, test } from './support/paymentFixtures';

async function completeCheckoutWithoutRedirect(account: TestAccount) {
  const [{ reference }] = await listTransactions(account, 'topup');
  await account.api.post(`/dev/checkout/${reference}`, { outcome: 'success' });
}

test.beforeEach(async ({ account, phone, addMoney }) => {
  await phone.openApp(account);
  await addMoney.startCheckout('500');
});

test('P3: a dismissed checkout that the server reports as paid is a success', async ({
  account,
  phone,
  result,
}) => {
  await completeCheckoutWithoutRedirect(account);
  await phone.closeSystemSheet();

  await expect(result.getTitle('Money added')).toBeVisible();
  await expect(result.balance).toContainText('৳500');
});

test('a checkout closed without paying can be reopened and paid', async ({
  phone,
  addMoney,
  result,
}) => {
  await phone.closeSystemSheet();
  await expect(result.getTitle('Checkout not finished')).toBeVisible();

  await phone.getButton('Reopen checkout').click();
  await addMoney.completeCheckout();
  await expect(result.getTitle('Money added')).toBeVisible();
});

test('a declined checkout can be tried again with its amount', async ({
  phone,
  addMoney,
  result,
}) => {
  await phone.checkoutPage.getByRole('button', { name: 'Decline the payment' }).click();
  await expect(result.getTitle('Money not added')).toBeVisible();

  await phone.getButton('Try again').click();
  await expect(addMoney.amountField).toHaveValue('500');
});

test('a checkout paid just before going offline is not reported as unpaid', async ({
  account,
  phone,
  result,
}) => {
  await phone.setSwitches({ isOffline: true });
  await completeCheckoutWithoutRedirect(account);
  await phone.closeSystemSheet();
  await expect(result.getTitle('Checking your payment')).toBeVisible();

  await phone.setSwitches({ isOffline: false });
  await expect(result.getTitle('Money added')).toBeVisible();
});

test('a restart during the checkout reports its result', async ({
  account,
  phone,
  page,
  result,
}) => {
  await completeCheckoutWithoutRedirect(account);
  await phone.restartApp();
  await expect(page.getByRole('dialog', { name: 'You were adding money' })).toContainText('৳500');

  await phone.getButton('See result').click();
  await expect(result.getTitle('Money added')).toBeVisible();
});

test('a deletion request disables an unpaid checkout', async ({ account, phone }) => {
  await phone.closeSystemSheet();
  await requestDeletion(account);

  await expect(phone.getButton('Reopen checkout')).toBeDisabled();
  await expect(phone.getText('you asked to delete this account')).toBeVisible();
});

test('Add Money warns of a pending top-up', async ({ phone, addMoney, result }) => {
  await phone.checkoutPage.getByRole('button', { name: 'Leave it pending' }).click();
  await result.doneButton.click();
  await addMoney.openFromHome();

  await expect(phone.getText('৳500 that you added earlier is still pending')).toBeVisible();
});
