import { fetchUser } from '@test/support/testAccounts';
import { HomePage } from './pages/HomePage';
import { SettingsPage } from './pages/SettingsPage';
import { openLedgerTab } from './pages/LedgerPage';
import { expect, test } from './support/paymentFixtures';
import { seedCustomer } from './support/ledgerScenarios';

test('acceptance 11: a deletion request changes the status and disables Recharge', async ({
  account,
  phone,
}) => {
  const settings = new SettingsPage(phone);
  await phone.openApp(account);

  await settings.openRow('settings.deletion.title');
  await settings.requestDeletion(account.password);
  await expect(phone.getText('Deletion requested')).toBeVisible();
  expect((await fetchUser(account)).status).toBe('deletionRequested');

  await phone.goBack();
  await phone.openTab('Home');
  await expect(phone.getText('you asked to delete this account')).toBeVisible();
  await expect(new HomePage(phone).getTile('recharge')).toBeDisabled();
});

test('R3: a wrong offline report on resume shows no banner while the server responds', async ({
  account,
  phone,
  page,
}) => {
  await phone.openApp(account);
  await phone.setAppState('background');

  const probeResponse = page.waitForResponse('**/health');
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    navigator.connection.dispatchEvent(new Event('change'));
    window.dispatchEvent(new Event('offline'));
  });
  await phone.setAppState('active');
  await probeResponse;

  await expect(phone.getText('You are offline')).toHaveCount(0);
});

test('an unreachable server shows the banner until it responds again', async ({
  server,
  account,
  phone,
  page,
}) => {
  await page.route(`${server.url}/**`, (route) => route.abort());
  await phone.openApp(account);
  await expect(phone.getText('You are offline')).toBeVisible();

  await page.unrouteAll();
  await expect(phone.getText('You are offline')).toHaveCount(0);
});

test('R4: a phone reported as rooted gets a warning and no payments, and keeps its ledger', async ({
  account,
  phone,
}) => {
  await seedCustomer(account);
  await phone.openApp(account, { switches: { isRooted: true } });

  await expect(phone.getText('This phone may not be safe')).toBeVisible();
  await phone.getButton('OK').click();
  await expect(new HomePage(phone).getTile('recharge')).toBeDisabled();
  await expect(phone.getButton('Add Money')).toBeDisabled();

  const customerPage = await (await openLedgerTab(phone)).openCustomer('Rahim');
  await customerPage.addEntry('credit', '250');
  await expect(customerPage.balance).toContainText('৳250');
});
