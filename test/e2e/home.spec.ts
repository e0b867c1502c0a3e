import { formatPhone } from '@domain/phone';
import { buildCustomer, buildEntry, pushChanges } from '@test/support/ledger/plainClient';
import { createRecharge, fundWallet } from '@test/support/testPayments';
import { HistoryPage } from './pages/HistoryPage';
import { HomePage } from './pages/HomePage';
import { SettingsPage } from './pages/SettingsPage';
import { SignInPages } from './pages/SignInPages';
import { TransactionPage } from './pages/TransactionPage';
import { expect, rejectRequests, test, waitForCacheWrites } from './support/paymentFixtures';

test('a new account gets setup steps for payments, the ledger and a PIN', async ({
  phone,
  server,
}) => {
  const account = await server.createAccount({ pin: null });
  const home = new HomePage(phone);
  await phone.openApp(account);
  await expect(home.getSetupStep('wallet')).toBeVisible();
  await expect(home.getSetupStep('ledger')).toBeVisible();

  const customer = buildCustomer();
  await fundWallet(account, 500_00);
  const otherDevice = await server.addDevice(account);
  await pushChanges(otherDevice.api, { customers: [customer], entries: [buildEntry(customer)] });

  await expect(home.balance).toContainText('৳500');
  await expect(phone.getButton('Gave today: ৳100')).toBeVisible();
  await expect(home.getSetupStep('wallet')).toBeHidden();
  await expect(home.getSetupStep('ledger')).toBeHidden();
  await expect(home.getSetupStep('pin')).toBeVisible();
});

test('Home lists the last five transactions', async ({ phone, account }) => {
  await fundWallet(account, 500_00);
  for (const taka of [11, 12, 13, 14, 15])
    await createRecharge(account, 'success', { amount: taka * 100 });
  await phone.openApp(account);

  await expect(new HomePage(phone).getRow('৳')).toHaveText([
    /−৳15/,
    /−৳14/,
    /−৳13/,
    /−৳12/,
    /−৳11/,
  ]);
});

test('the pending card is removed when the payment settles in the background', async ({
  phone,
  account,
}) => {
  await fundWallet(account, 500_00);
  const { id, target } = await createRecharge(account, 'pending');
  const home = new HomePage(phone);
  await phone.openApp(account);
  await expect(home.checkPendingButton).toBeVisible();
  await expect(home.balance).toContainText('৳400');

  await phone.setAppState('background');
  await account.api.post('/dev/providers', { outcome: 'failed', target });
  await expect
    .poll(
      async () => (await account.api.post(`/transactions/${id}/refresh`)).body.transaction.status
    )
    .toBe('refunded');
  await expect(home.balance).toContainText('৳400');
  await phone.setAppState('active');

  await expect(home.checkPendingButton).toBeHidden();
  await expect(home.balance).toContainText('৳500');
});

test('offline after a restart, Home and an unopened History are readable and payments are off', async ({
  phone,
  page,
  account,
}) => {
  await fundWallet(account, 500_00);
  const recharge = await createRecharge(account, 'success');
  const home = new HomePage(phone);
  const history = new HistoryPage(phone);
  const prefetches = [/\/history$/, /\/history\/totals$/].map((url) => page.waitForResponse(url));
  await phone.openApp(account);
  await Promise.all(prefetches);
  await phone.getText('Pay again').waitFor();
  await waitForCacheWrites(phone);

  await phone.setSwitches({ isOffline: true });
  await phone.restartApp();

  await expect(phone.getText('You are offline. Payments are off.')).toBeVisible();
  for (const name of [
    'Recharge',
    'Bill Pay',
    'Add Money',
    `Recharge ${formatPhone(recharge.target)}`,
  ]) {
    await expect(phone.getButton(name)).toBeDisabled();
  }
  await expect(home.balance).toContainText('৳400');
  await expect(home.getRow('৳')).toHaveText([/−৳100/, /\+৳500/]);
  await home.getTile('history').click();
  await expect(history.getTotal('spent')).toContainText('৳100');
  await history.getRow(formatPhone(recharge.target)).click();
  await expect(new TransactionPage(phone).getField('Reference')).toContainText(recharge.reference);

  await phone.goBack();
  await createRecharge(account, 'success', { amount: 30_00 });
  await phone.setSwitches({ isOffline: false });
  await expect(history.getTotal('spent')).toContainText('৳130');
  await expect(history.transactionRows).toHaveCount(3);
});

test('the next account on the phone sees no cached payment of the previous one', async ({
  server,
  phone,
  page,
  account,
}) => {
  const nextAccount = await server.createAccount();
  const signIn = new SignInPages(phone);
  await fundWallet(account, 500_00);
  const { target } = await createRecharge(account, 'pending');
  await phone.openApp(account);
  await new HomePage(phone).checkPendingButton.waitFor();
  await new SettingsPage(phone).signOut();

  // Failed requests leave on screen whatever a cache still holds.
  await rejectRequests(page, /\/(transactions|history|payees)/);
  await signIn.signIn(nextAccount);
  await signIn.enterReceivedCode(server, nextAccount.phone);
  await expect(new HomePage(phone).balance).toContainText('৳0');
  await phone.openTab('History');
  await phone.getButton('Retry').waitFor();

  await expect(page.getByText(formatPhone(target))).toHaveCount(0);
});
