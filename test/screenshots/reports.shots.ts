import type { Locator } from '@playwright/test';
import { openCollectFromHome } from '@test/e2e/pages/CollectPage';
import { openReportsTab, ReportsPage } from '@test/e2e/pages/ReportsPage';
import { openSyncedCustomer, seedCustomer } from '@test/e2e/support/ledgerScenarios';
import { getDateDaysAgo } from '@test/e2e/support/reportScenarios';
import { getSuccessBody } from '@test/support/apiClient';
import { expect, test } from './support/fixtures';

const STATEMENT_TEXTS = {
  en: {
    name: 'Lakshmi Rani Das',
    shopName: 'Bismillah Store',
    paymentInstructions: 'Mobile wallet 01712-345678',
    notes: [
      'Rice 5 kg',
      null,
      'Soybean oil 2 litres, lentils 1 kg, a dozen eggs, salt, turmeric and two bars of soap',
    ],
  },
  bn: {
    name: 'লক্ষ্মী রানী দাস',
    shopName: 'বিসমিল্লাহ স্টোর',
    paymentInstructions: 'মোবাইল ওয়ালেট ০১৭১২-৩৪৫৬৭৮',
    notes: [
      'চাল ৫ কেজি',
      null,
      'সয়াবিন তেল ২ লিটার, মসুর ডাল ১ কেজি, এক ডজন ডিম, লবণ, হলুদের গুঁড়া আর দুটি সাবান',
    ],
  },
};

const scrollToTop = (locator: Locator) => locator.evaluate((element) => element.scrollIntoView());

test('khata report', async ({ phone, grocer, captureScreen }) => {
  const { t } = phone;
  await phone.openApp(grocer);
  const reports = await openReportsTab(phone);
  await reports.khataChart.waitFor();
  await captureScreen('reports-khata');

  await reports.choosePeriod('today');
  await captureScreen('reports-khata-today');

  await reports.choosePeriod('custom');
  await reports.choosePeriod('lastSixMonths');
  await captureScreen('reports-dates');
  await reports.applyDates();
  await scrollToTop(phone.getText(t('reports.periods.custom'), { exact: true }));
  await captureScreen('reports-khata-chart');
  await scrollToTop(phone.getText(t('reports.dues.byAge')));
  await captureScreen('reports-khata-ages');
  await scrollToTop(phone.getButton(t('collect.title')));
  await captureScreen('reports-khata-end');

  await reports.getFigure('reports.khata.entries').click();
  await captureScreen('reports-day-book');
  await phone.goBack();

  await reports.getFigure('reports.dues.ages.upTo60').click();
  await captureScreen('reports-dues');
  await phone.goBack();

  await reports.chooseSection('payments');
  await reports.spendingChart.waitFor();
  await captureScreen('reports-payments-grocer');
  await scrollToTop(phone.getText(t('reports.payments.breakdowns.recharge')));
  await captureScreen('reports-payments-end');

  await reports.openExport();
  await captureScreen('reports-export');
});

test('collect and statement', async ({ phone, grocer, captureScreen }) => {
  const { page, t } = phone;
  await phone.openApp(grocer);
  const collect = await openCollectFromHome(phone);
  await page
    .getByRole('button', { name: `${t('ledger.customer.sms')}:` })
    .first()
    .click();
  await phone.takeOutput();
  await captureScreen('reports-collect');
  await page.getByRole('radio', { name: t('collect.groups.unpaid') }).click();
  await captureScreen('reports-collect-unpaid');

  await page.getByRole('radio', { name: t('collect.groups.overdue') }).click();
  await phone.getText(t('collect.headings.overdue')).waitFor();
  await collect.customerRows.first().click();
  await phone.getButton(t('ledger.customer.statement')).click();
  await page.getByRole('radio', { name: t('reports.periods.allTime') }).click();
  await captureScreen('reports-statement');
});

test('statement of several pages', async ({ phone, account }, { project }) => {
  const { t, environment } = phone;
  const { name, notes, ...shopDetails } = STATEMENT_TEXTS[environment.language];
  await getSuccessBody(account.api.patch('/account', shopDetails));
  const entries = Array.from({ length: 70 }, (_, index) => ({
    date: getDateDaysAgo(2 * (70 - index)),
    ...(index % 8 === 7
      ? { type: 'payment', amount: 3000_00 }
      : { amount: 120_00 + ((index * 137_50) % 900_00), note: notes[index % notes.length] }),
  }));
  await seedCustomer(account, { name, phone: '+8801812345678' }, entries);
  await openSyncedCustomer(phone, account, name);

  await phone.getButton(t('ledger.customer.statement')).click();
  await new ReportsPage(phone).choosePeriod('allTime');
  await phone.getText(t('statements.entryCount', { count: entries.length })).waitFor();
  await phone.getButton(t('statements.share')).click();
  const { html } = await phone.takeOutput();

  const printPage = await phone.page.context().newPage();
  await printPage.setContent(html);
  await printPage.pdf({
    path: `screenshots/${project.name}/statement.pdf`,
    preferCSSPageSize: true,
  });
});

test('restore, a long name and large amounts', async ({ phone, account, captureScreen }) => {
  const name = 'Mohammad Abdur Rahman Chowdhury Al-Mahmud Siddiqui Talukdar';
  await seedCustomer(
    account,
    { name, phone: '+8801812345678', promisedDate: getDateDaysAgo(-40) },
    [
      { amount: 1_00_00_000_00, date: getDateDaysAgo(70) },
      { amount: 1_00_00_000_00 },
      { amount: 12_34_567_89, type: 'payment' },
    ]
  );
  await phone.openApp(account, { switches: { isOffline: true } });
  const reports = await openReportsTab(phone);
  await reports.chooseSection('khata');
  await captureScreen('reports-restoring');

  await phone.setSwitches({ isOffline: false });
  await reports.khataChart.waitFor();
  await phone.setSwitches({ isOffline: true });
  await captureScreen('reports-large-offline');
  await scrollToTop(reports.khataChart);
  await captureScreen('reports-large-chart');

  await phone.getButton(phone.t('collect.title')).click();
  await captureScreen('reports-large-collect');
  await reports.chooseOption('collect.groups.overdue');
  await captureScreen('reports-empty-collect');
});

test('payments report', async ({ phone, individual, captureScreen }) => {
  await phone.openApp(individual);
  const reports = await openReportsTab(phone);
  await reports.spendingChart.waitFor();
  await captureScreen('reports-payments');
  await scrollToTop(reports.spendingChart);
  await captureScreen('reports-payments-chart');

  await phone.setSwitches({ isOffline: true });
  await reports.choosePeriod('custom');
  await reports.choosePeriod('lastMonth');
  await reports.applyDates();
  await captureScreen('reports-payments-offline');
});

test('empty account', async ({ phone, account, captureScreen }) => {
  await phone.openApp(account);
  const reports = await openReportsTab(phone);
  await expect(phone.getText(phone.t('reports.payments.empty'))).toBeVisible();
  await captureScreen('reports-empty-payments');
  await reports.chooseSection('khata');
  await captureScreen('reports-empty-khata');
  await reports.openExport();
  await captureScreen('reports-empty-export');
});
