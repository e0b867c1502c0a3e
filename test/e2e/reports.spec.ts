import { createRecharge, fundWallet, sendBillPayment } from '@test/support/testPayments';
import { openReportsTab } from './pages/ReportsPage';
import { expect, test } from './support/fixtures';
import { expectRowsToContain, openSyncedLedger } from './support/ledgerScenarios';
import { getDateDaysAgo, seedDues } from './support/reportScenarios';

test('offline, each khata figure opens the rows behind it', async ({ account, phone }) => {
  await seedDues(account);
  await openSyncedLedger(phone, account);
  await phone.setSwitches({ isOffline: true });
  const reports = await openReportsTab(phone);
  await reports.choosePeriod('today');

  await phone.getButton('Credit given: ৳700').click();
  await expectRowsToContain(reports.dayBookRows, ['৳500', '৳200']);
  await phone.goBack();

  await reports.pressLastBar('credit');
  await expect(reports.dayBookRows).toHaveCount(3);
  await phone.goBack();

  await phone.getButton('31 to 60 days: ৳700, 33%').click();
  await expect(reports.dueRows).toHaveText([/Rahim.*৳700of ৳900/]);
});

test('a chosen range changes the totals, and not what is receivable now', async ({
  account,
  phone,
}) => {
  await seedDues(account);
  await phone.openApp(account);
  const reports = await openReportsTab(phone);

  await reports.choosePeriod('custom');
  await reports.chooseDate('fromDate', getDateDaysAgo(100));
  await reports.chooseDate('toDate', getDateDaysAgo(45));
  await reports.applyDates();

  await reports.expectFigures({
    'reports.khata.credit': '৳1,700',
    'reports.khata.payment': '৳0',
    'reports.khata.receivable': '৳2,100',
  });
});

test('a spending figure opens its payments, without the refunded one', async ({
  account,
  phone,
}) => {
  await fundWallet(account, 1000_00);
  await createRecharge(account, 'success', { amount: 149_00 });
  await createRecharge(account, 'failed', { amount: 77_00 });
  await sendBillPayment(account, { amount: 500_00 });
  await phone.openApp(account);
  const reports = await openReportsTab(phone);
  await expect(reports.spendingChart).toHaveAccessibleName(/Total spent ৳649$/);

  await phone.getButton('Grameenphone: ৳149, 1 recharge').click();

  await expect(phone.getButton(/৳/)).toHaveText([/৳149/]);
});

test('the khata report waits for the restore, then opens by itself', async ({ account, phone }) => {
  await seedDues(account);
  await phone.openApp(account, { switches: { isOffline: true } });
  const reports = await openReportsTab(phone);
  await reports.chooseSection('khata');
  await expect(phone.getText('Waiting for all your entries')).toBeVisible();

  await phone.setSwitches({ isOffline: false });

  await reports.expectFigures({ 'reports.khata.receivable': '৳2,100' });
});
