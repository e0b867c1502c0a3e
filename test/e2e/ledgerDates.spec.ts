import type { TestAccount } from '@test/support/testAccounts';
import { CustomerPage } from './pages/CustomerPage';
import { openLedgerTab } from './pages/LedgerPage';
import { expect, test } from './support/fixtures';
import { expectRowsToContain, openSyncedCustomer, seedCustomer } from './support/ledgerScenarios';
import type { Phone } from './support/Phone';

test.use({ timezoneId: 'America/Los_Angeles' });

test('L8: an entry dated 1 August shows 1 August in Los Angeles', async ({ phone, account }) => {
  await seedCustomer(account, {}, [{ date: '2026-08-01' }]);

  const customerPage = await openSyncedCustomer(phone, account);

  await expect(customerPage.timeline.getByRole('heading')).toHaveText('August 2026');
  await expect(customerPage.entryRows).toContainText('1 Aug');
});

/** Stays offline, so that the server's clock does not correct the phone's. */
async function openEntryFormAtInstant(phone: Phone, account: TestAccount, instant: string) {
  await phone.page.clock.setSystemTime(instant);
  await phone.openApp(account, { switches: { isOffline: true } });
  const ledgerPage = await openLedgerTab(phone);
  const customerForm = await ledgerPage.openCustomerForm();
  await customerForm.nameField.fill('Rahim');
  await customerForm.saveCustomer();
  return new CustomerPage(phone).openEntryForm('credit');
}

test('the default date of a form left open overnight is the new day', async ({
  phone,
  account,
}) => {
  const entryForm = await openEntryFormAtInstant(phone, account, '2026-02-28T17:58Z');
  await expect(entryForm.dateButton).toContainText('28 Feb 2026');

  await phone.setAppState('background');
  await phone.page.clock.setSystemTime('2026-02-28T18:02Z');
  await phone.setAppState('active');

  await expect(entryForm.dateButton).toContainText('1 Mar 2026');
});

test('L9: at 2026-02-28T18:30Z the default and latest date is 1 March', async ({
  phone,
  account,
}) => {
  const entryForm = await openEntryFormAtInstant(phone, account, '2026-02-28T18:30Z');

  await expect(entryForm.dateButton).toContainText('1 Mar 2026');
  await entryForm.dateButton.click();
  await expect(phone.systemSheet.getByLabel('Date')).toHaveAttribute('max', '2026-03-01');
  await phone.closeSystemSheet();
  await entryForm.amountField.fill('100');
  await entryForm.saveEntry();

  await expect(phone.getText('March 2026')).toBeVisible();
});

test('L11: changing the date of an entry recalculates the running balances', async ({
  phone,
  account,
}) => {
  await seedCustomer(account, {}, [
    { date: '2026-01-01', amount: 10_000 },
    { date: '2026-01-02', amount: 1_000, type: 'payment' },
    { date: '2026-01-03', amount: 5_000, type: 'payment' },
  ]);
  const customerPage = await openSyncedCustomer(phone, account);

  const entryForm = await customerPage.openEntry('−৳10');
  await entryForm.chooseDate('2026-01-04');
  await entryForm.saveEntry();

  await expectRowsToContain(customerPage.entryRows, ['৳40 due', '৳50 due', '৳100 due']);
});
