import type { Locator } from '@playwright/test';
import { openCollectFromHome } from '@test/e2e/pages/CollectPage';
import { openReportsTab } from '@test/e2e/pages/ReportsPage';
import { expect, test } from './support/fixtures';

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

test('statement document', async ({ phone, grocer }, { project }) => {
  const { page, t } = phone;
  await phone.openApp(grocer);
  const reports = await openReportsTab(phone);
  await reports.getFigure('reports.khata.receivable').click();
  await page.getByTestId('due-list').getByRole('button').first().click();
  await phone.getButton(t('ledger.customer.statement')).click();
  await reports.choosePeriod('allTime');
  await phone.getButton(t('statements.share')).click();
  const { html } = await phone.takeOutput();

  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.pdf({
    path: `screenshots/${project.name}/statement.pdf`,
    preferCSSPageSize: true,
  });
});

test('payments report', async ({ phone, individual, captureScreen }) => {
  await phone.openApp(individual);
  const reports = await openReportsTab(phone);
  await reports.spendingChart.waitFor();
  await captureScreen('reports-payments');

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
