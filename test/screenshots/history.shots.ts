import { HOUR_MS } from '@domain/duration';
import { HistoryPage } from '@test/e2e/pages/HistoryPage';
import { HomePage } from '@test/e2e/pages/HomePage';
import { TransactionPage } from '@test/e2e/pages/TransactionPage';
import { buildCustomer, pushChanges } from '@test/support/ledger/plainClient';
import {
  createRecharge,
  fundWallet,
  generateBillAccount,
  sendBillPayment,
} from '@test/support/testPayments';
import { expect, test } from './support/fixtures';

test('History', async ({ phone, individual, captureScreen }) => {
  const history = new HistoryPage(phone);
  await phone.openApp(individual);
  await phone.openTab('History');
  await expect(history.getTotal('spent')).toContainText('৳');
  await expect(history.transactionRows.first()).toBeVisible();
  await captureScreen('history');

  await history.getRow(phone.t('history.events.newDevice')).first().click();
  await captureScreen('history-event');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: phone.t('common.close') })
    .click();

  await history.openFilters();
  await history.selectPeriod('custom');
  await history.selectStatus('success');
  await captureScreen('history-filters');
  await history.applyFilters();
  await history.openSearch();
  await history.searchHistory('0199999');
  await expect(phone.getText(phone.t('history.noMatch.title'))).toBeVisible();
  await captureScreen('history-no-match');
});

test('a prepaid bill sold on credit, and its receipt', async ({ phone, account, captureScreen }, {
  project,
}) => {
  const customer = buildCustomer({ name: 'রহিম মিয়া' });
  const detail = new TransactionPage(phone);
  await account.api.patch('/account', { shopName: 'লক্ষ্মী <স্টোর>' });
  await pushChanges(account.api, { customers: [customer] });
  await fundWallet(account, 5000_00);
  await sendBillPayment(account, {
    biller: 'desco-prepaid',
    account: generateBillAccount('8888'),
    amount: 1500_00,
    customerId: customer.id,
    serviceCharge: 10_00,
  });

  await phone.openApp(account);
  await new HomePage(phone).getRow('−৳').click();
  await expect(detail.ledgerEntryLink).toBeVisible();
  await captureScreen('transaction-tokens');
  await detail.timelineSteps.last().scrollIntoViewIfNeeded();
  await captureScreen('transaction-timeline');

  const receipt = await detail.openSharedReceipt();
  await receipt.pdf({ path: `screenshots/${project.name}/receipt.pdf`, preferCSSPageSize: true });
});

test('History loading and failing', async ({ phone, page, account, captureScreen }) => {
  const historyUrl = /\/history(\/totals)?$/;
  await page.route(historyUrl, () => undefined);
  await phone.openApp(account);
  await phone.openTab('History');
  await captureScreen('history-loading');

  await page.route(historyUrl, (route) => route.abort());
  await phone.restartApp();
  await phone.openTab('History');
  await expect(phone.getButton(phone.t('common.retry'))).toBeVisible();
  await captureScreen('history-error');
});

test('a refunded recharge', async ({ phone, account, captureScreen }) => {
  await fundWallet(account, 500_00);
  await createRecharge(account, 'failed');
  await phone.openApp(account);
  await new HomePage(phone).getRow(phone.t('history.statuses.refunded')).click();
  await captureScreen('transaction-refunded');
});

test.describe(() => {
  test.use({ isServerIsolated: true });

  test('payments that support is checking', async ({ phone, server, account, captureScreen }) => {
    await fundWallet(account, 500_00);
    await createRecharge(account, 'pending');
    await createRecharge(account, 'pending');
    await server.advanceClock(25 * HOUR_MS);
    const { transactionRows } = new HistoryPage(phone);

    await phone.openApp(account);
    await phone.getButton(phone.t('home.pending.seeAll')).click();
    await expect(transactionRows).toHaveCount(2);
    await captureScreen('history-filtered');
    await transactionRows.first().click();
    await expect(phone.getText(phone.t('settings.support.call'))).toBeVisible();
    await captureScreen('transaction-with-support');
  });
});
