import { getMonth, toDhakaDate } from '@domain/dates';
import { formatTaka } from '@domain/money';
import { requestDeletion } from '@test/support/testAccounts';
import {
  fetchBill,
  fetchWalletBalance,
  fundWallet,
  generateBillAccount,
} from '@test/support/testPayments';
import { expect, listTransactions, test } from './support/paymentFixtures';

test.beforeEach(async ({ account, phone }) => {
  await fundWallet(account, 5000_00);
  await phone.openApp(account);
});

test('a fetched bill is paid with its late charge', async ({ account, bill, confirm, result }) => {
  const billAccount = generateBillAccount('3333');
  const { body } = await fetchBill(account, { account: billAccount });
  await bill.openBiller('DESCO Postpaid');
  await bill.fetchBill(billAccount);
  await expect(bill.getRow('Name')).toContainText(body.bill.name);
  await expect(bill.getRow('Late charge')).toContainText(formatTaka(body.bill.lateCharge, 'en'));

  await bill.payButton.click();
  await confirm.enterPin(account.pin);
  await expect(result.getTitle('Payment successful')).toBeVisible();
  expect(await fetchWalletBalance(account)).toBe(5000_00 - body.bill.amount);
});

test('a bill that changed after the fetch is shown and confirmed again', async ({
  account,
  page,
  bill,
  confirm,
  result,
}) => {
  const billAccount = generateBillAccount();
  const currentBill = (await fetchBill(account, { account: billAccount })).body.bill;
  const json = { bill: { ...currentBill, amount: 100_00 } };
  await page.route('**/bills/fetch', (route) => route.fulfill({ json }), { times: 1 });
  await bill.openBiller('DESCO Postpaid');
  await bill.fetchBill(billAccount);
  await bill.payButton.click();
  await confirm.enterPin(account.pin);
  await expect(confirm.getRow('Amount')).toContainText(formatTaka(currentBill.amount, 'en'));

  await confirm.enterPin(account.pin);
  await expect(result.balance).toContainText(formatTaka(5000_00 - currentBill.amount, 'en'));
});

test('each account gets its own result from the biller', async ({ phone, bill }) => {
  const titlesBySuffix = {
    1111: 'Already paid',
    1234: 'Your bill',
    2222: 'No bill due',
    9999: 'Biller unavailable',
    '0000': 'Account not found',
  };
  await bill.openBiller('DESCO Postpaid');

  for (const [suffix, title] of Object.entries(titlesBySuffix)) {
    await bill.fetchBill(generateBillAccount(suffix));
    await expect(phone.getText(title, { exact: true })).toBeVisible();
  }
  await expect(bill.payButton).toBeHidden();
});

test('a typed bill is paid for the chosen month', async ({
  account,
  phone,
  bill,
  confirm,
  result,
}) => {
  await bill.openFromHome();
  await bill.searchField.fill('তিতাস');
  await bill.getBiller('Titas Gas').click();
  await bill.getField('Customer code').fill('ab-১২৩৪৫');
  await bill.amountField.fill('1,080.50');
  await bill.continueButton.click();
  await expect(phone.getText('Choose the month that you are paying for.')).toBeVisible();

  await bill.months.first().click();
  await bill.continueButton.click();
  await confirm.enterPin(account.pin);
  await expect(result.getTitle('Payment successful')).toBeVisible();
  const [payment] = await listTransactions(account, 'bill');
  expect(payment).toMatchObject({
    target: 'AB12345',
    amount: 1080_50,
    billMonth: getMonth(toDhakaDate(payment.createdAt)),
  });
});

test('a prepaid meter gets tokens that can be copied', async ({
  account,
  phone,
  page,
  bill,
  confirm,
  result,
}) => {
  await bill.openBiller('DESCO Prepaid');
  await bill.getField('Meter number').fill(generateBillAccount('8888'));
  await bill.getOption('৳500').click();
  await bill.continueButton.click();
  await confirm.enterPin(account.pin);
  await expect(result.getRow('Token 11')).toContainText(/(\d{4} ){4}\d{4}$/);

  await phone.getButton('Copy token').click();
  await phone.getText('Copied').waitFor();
  const [{ meterTokens }] = await listTransactions(account, 'bill');
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(copiedText.replaceAll(' ', '').split('\n')).toEqual(meterTokens);
});

test('a deletion request disables an open form and its return key', async ({
  account,
  phone,
  bill,
  confirm,
}) => {
  await bill.openBiller('DESCO Prepaid');
  await bill.accountField.fill(generateBillAccount());
  await bill.amountField.fill('500');
  await requestDeletion(account);
  await expect(phone.getText('you asked to delete this account')).toBeVisible();

  await bill.amountField.press('Enter');

  // An opening sheet would cover this preset.
  await bill.getOption('৳1,000').click();
  await expect(confirm.dialog).toBeHidden();
  await expect(bill.continueButton).toBeDisabled();
});
