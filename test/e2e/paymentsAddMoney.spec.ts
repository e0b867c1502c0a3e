import { expect, listTransactions, test } from './support/paymentFixtures';

test.beforeEach(async ({ account, phone, addMoney }) => {
  await phone.openApp(account);
  await addMoney.startCheckout('500');
});

test('P3: a dismissed checkout that the server reports as paid is a success', async ({
  account,
  phone,
  result,
}) => {
  const [{ reference }] = await listTransactions(account, 'topup');
  await account.api.post(`/dev/checkout/${reference}`, { outcome: 'success' });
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
  await addMoney.payAtCheckout();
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
