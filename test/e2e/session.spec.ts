import { pullLedger } from '@test/support/ledger/plainClient';
import { openLedgerTab } from './pages/LedgerPage';
import { SettingsPage } from './pages/SettingsPage';
import { SignInPages } from './pages/SignInPages';
import { expect, test } from './support/fixtures';

async function addCustomerOffline(phone, name) {
  const ledgerPage = await openLedgerTab(phone);
  await expect(ledgerPage.syncedStatus.or(phone.getText('No customers yet')).first()).toBeVisible();
  await phone.setSwitches({ isOffline: true });
  const customerForm = await ledgerPage.openCustomerForm();
  await customerForm.nameField.fill(name);
  await customerForm.saveCustomer();
  await phone.goBack();
}

async function getServerCustomerNames(account) {
  const { customers } = await pullLedger(account.api);
  return [...customers.values()].map(({ name }) => name);
}

test('changes unsynced at sign-out wait for their own account', async ({
  server,
  account,
  phone,
}) => {
  const otherAccount = await server.createAccount();
  const settings = new SettingsPage(phone);
  const signIn = new SignInPages(phone);
  await phone.openApp(await server.addDevice(account));
  await addCustomerOffline(phone, 'Rahim');

  await settings.signOut();
  await expect(phone.getText('1 change is not synced')).toBeVisible();
  await settings.pressDialogButton('settings.signOut.confirmUnsynced');
  await phone.setSwitches({ isOffline: false });

  await signIn.signIn(otherAccount);
  await signIn.enterReceivedCode(server, otherAccount.phone);
  await phone.openTab('Ledger');
  await expect(phone.getText('No customers yet')).toBeVisible();

  await settings.signOut();
  await signIn.signIn(account);
  await expect.poll(() => getServerCustomerNames(account)).toEqual(['Rahim']);
});

test('R2: an unreadable secure store leads to Welcome and a code, and keeps the queue', async ({
  server,
  account,
  phone,
}) => {
  const signIn = new SignInPages(phone);
  await phone.openApp(account);
  await addCustomerOffline(phone, 'Rahim');

  await phone.setSwitches({ isSecureStoreUnreadable: true });
  await phone.restartApp();
  await phone.setSwitches({ isOffline: false });
  await signIn.signIn(account);
  await signIn.enterReceivedCode(server, account.phone);

  await expect.poll(() => getServerCustomerNames(account)).toEqual(['Rahim']);
});

test('L3: a failed storage read shows a retry screen and keeps the queue', async ({
  account,
  phone,
  page,
}) => {
  await phone.openApp(account);
  await addCustomerOffline(phone, 'Rahim');

  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key !== 'ledgerQueue') return getItem.call(this, key);
      Storage.prototype.getItem = getItem;
      throw new Error('Disk I/O error');
    };
  });
  await phone.restartApp();
  await expect(phone.getText('Could not open your saved data')).toBeVisible();
  await phone.getButton('Retry').click();

  await phone.openTab('Ledger');
  await expect(phone.getText('1 change waiting to sync')).toBeVisible();
});
