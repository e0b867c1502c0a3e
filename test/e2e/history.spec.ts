import { addDays, toDhakaDate } from '@domain/dates';
import { formatPhone } from '@domain/phone';
import { localizeDigits } from '@domain/text';
import {
  createRecharge,
  fundWallet,
  sendBillPayment,
  sendRecharge,
} from '@test/support/testPayments';
import { HistoryPage } from './pages/HistoryPage';
import { expect, rejectRequests, test } from './support/paymentFixtures';
import { scrollUntilVisible } from './support/scrollUntilVisible';

test.beforeEach(({ account }) => fundWallet(account, 1000_00));

test('filters narrow both the rows and the totals', async ({ phone, account }) => {
  const { createdAt } = await createRecharge(account, 'success');
  await createRecharge(account, 'failed', { amount: 50_00 });
  await sendBillPayment(account, { amount: 300_00 });
  const history = new HistoryPage(phone);
  await phone.openApp(account);
  await phone.openTab('History');
  await expect(history.transactionRows).toHaveCount(4);
  await expect(history.getTotal('spent')).toContainText('৳400');
  await expect(history.getTotal('added')).toContainText('৳1,000');

  await history.selectType('recharge');
  await expect(history.transactionRows).toHaveCount(2);
  await expect(history.getTotal('spent')).toContainText('৳100');

  await history.openFilters();
  await history.selectStatus('refunded');
  await history.applyFilters();
  await expect(history.transactionRows).toHaveText([/৳50Refunded/]);
  await expect(history.getTotal('spent')).toContainText('৳0');
  await expect(history.getTotal('refunded')).toContainText('৳50');

  await history.openFilters();
  await history.selectPeriod('custom');
  await history.selectEndDate(addDays(toDhakaDate(createdAt), -1));
  await history.applyFilters();
  await expect(phone.getText('Nothing found')).toBeVisible();

  await phone.getButton('Clear filters').click();
  await expect(history.transactionRows).toHaveCount(4);
});

test('search finds a number in Bangla digits and a reference in lower case', async ({
  phone,
  account,
}) => {
  const firstRecharge = await createRecharge(account, 'success', { amount: 20_00 });
  const secondRecharge = await createRecharge(account, 'success', { amount: 30_00 });
  const history = new HistoryPage(phone);
  await phone.openApp(account);
  await phone.openTab('History');
  await history.openSearch();

  await history.searchHistory(localizeDigits(formatPhone(firstRecharge.target), 'bn'));
  await expect(history.transactionRows).toHaveText([/−৳20/]);
  await history.searchHistory(secondRecharge.reference.toLowerCase());
  await expect(history.transactionRows).toHaveText([/−৳30/]);
});

test('scrolling loads older pages, down to the first account event', async ({
  phone,
  page,
  account,
}) => {
  await Promise.all(Array.from({ length: 35 }, () => sendRecharge(account, { amount: 10_00 })));
  const history = new HistoryPage(phone);
  await phone.openApp(account);
  await phone.openTab('History');
  await expect(phone.getText('36 transactions')).toBeVisible();

  await scrollUntilVisible(history.getRow('Signed in'));
  await history.getRow('Signed in').click();

  await expect(page.getByRole('dialog')).toContainText(account.device.label);
});

test('a failed load offers Retry', async ({ phone, page, account }) => {
  const history = new HistoryPage(phone);
  await phone.openApp(account);
  await phone.openTab('History');
  // A filtered feed, since the background prefetch would retry the unfiltered one.
  await rejectRequests(page, /\/history\?/);
  await history.selectType('topup');
  await expect(phone.getButton('Retry')).toBeVisible();

  await page.unrouteAll();
  await phone.getButton('Retry').click();

  await expect(history.transactionRows).toHaveText([/\+৳1,000/]);
});
