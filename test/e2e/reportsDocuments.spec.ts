import { parseCsv, sumColumn } from '@test/support/csv';
import { fundWallet } from '@test/support/testPayments';
import { openReportsTab, ReportsPage } from './pages/ReportsPage';
import { expect, test } from './support/fixtures';
import { openSyncedCustomer, openSyncedLedger, seedCustomer } from './support/ledgerScenarios';
import { getDateDaysAgo, seedDues } from './support/reportScenarios';

test('a statement for a chosen period is made offline', async ({ account, phone, context }) => {
  await seedDues(account);
  await openSyncedCustomer(phone, account);
  await phone.setSwitches({ isOffline: true });

  await phone.getButton('Statement').click();
  await new ReportsPage(phone).chooseDate('fromDate', getDateDaysAgo(40));
  await phone.getButton('Share PDF').click();

  const { html } = await phone.takeOutput();
  const statement = await context.newPage();
  await statement.setContent(html);
  await expect(statement.locator('tbody tr')).toHaveText([
    /Opening balance\s*৳1,000\.00/,
    /Oil\s*৳200\.00\s*৳1,200\.00/,
    /Payment\s*৳300\.00\s*৳900\.00/,
    /Total\s*৳200\.00\s*৳300\.00/,
    /Closing balance\s*৳900\.00/,
  ]);
});

test('R1: the khata is exported offline, with a byte order mark and a formula as text', async ({
  account,
  phone,
}) => {
  await seedCustomer(account, { name: 'রহিম', note: '=1+1' }, [{ amount: 1250_50 }]);
  await openSyncedLedger(phone, account);
  await phone.setSwitches({ isOffline: true });
  const reports = await openReportsTab(phone);
  await reports.openExport();

  await reports.getExportButton('entries').click();

  const { text } = await phone.takeOutput();
  expect(text).toMatch(/^\uFEFF/);
  expect(parseCsv(text)).toMatchObject([
    { Customer: 'রহিম', 'Customer note': "'=1+1", 'Gave credit': '1250.50' },
  ]);
});

test('an export in progress can be cancelled and started again', async ({
  account,
  phone,
  page,
}) => {
  await fundWallet(account, 500_00);
  await phone.openApp(account);
  const reports = await openReportsTab(phone);
  await reports.openExport();
  // The first request stays unanswered, which holds the export part-way.
  await page.route('**/transactions?limit=300', () => undefined, { times: 1 });

  await reports.getExportButton('transactions').click();
  await expect(page.getByRole('progressbar', { name: 'Preparing the file' })).toBeVisible();
  await phone.getButton('Cancel').click();
  await expect(phone.getText('1 transaction')).toBeVisible();
  await expect(phone.systemSheet).toBeHidden();

  await reports.getExportButton('transactions').click();
  const { text } = await phone.takeOutput();
  expect(sumColumn(parseCsv(text), 'Wallet change')).toBe(500_00);
});
