import { fetchUser } from '@test/support/testAccounts';
import { SettingsPage } from './pages/SettingsPage';
import { SignInPages } from './pages/SignInPages';
import { expect, test } from './support/fixtures';

test('saves the name', async ({ account, phone }) => {
  const settings = new SettingsPage(phone);
  await phone.openApp(account);
  await settings.openRow('settings.profile.title');
  await settings.fillField('auth.fields.name', '  সালমা   আক্তার ');
  await settings.saveButton.click();

  await expect(phone.page.getByRole('heading', { name: 'সালমা আক্তার' })).toBeVisible();
  expect((await fetchUser(account)).name).toBe('সালমা আক্তার');
});

test('keeps shop details that failed to save offline, and saves them on Retry', async ({
  account,
  phone,
}) => {
  const settings = new SettingsPage(phone);
  await phone.openApp(account, { switches: { isOffline: true } });
  await settings.openRow('settings.shop.title');
  await settings.fillField('settings.shop.name', 'Bismillah Store');
  await settings.fillField('settings.shop.instructions', 'Wallet 01712-345678');
  await settings.saveButton.click();
  await expect(phone.getText('Could not reach Doel Khata.')).toBeVisible();

  await phone.setSwitches({ isOffline: false });
  await phone.getButton('Retry').click();

  await expect(settings.getRow('settings.shop.title')).toContainText('Bismillah Store');
  expect((await fetchUser(account)).paymentInstructions).toBe('Wallet 01712-345678');
});

test('a new language applies at once and reaches the server', async ({ account, phone }) => {
  await phone.openApp(account);
  await new SettingsPage(phone).openRow('settings.language');
  await phone.page.getByRole('radio', { name: 'বাংলা' }).click();

  await expect(phone.page.getByRole('tab', { name: 'সেটিংস' })).toBeVisible();
  await expect.poll(async () => (await fetchUser(account)).language).toBe('bn');
});

test('saves a PIN only once both entries match', async ({ server, phone }) => {
  const account = await server.createAccount({ pin: null });
  const settings = new SettingsPage(phone);
  await phone.openApp(account);

  await settings.setFirstPin(account.password, '7391', '7392');
  await expect(phone.getText('The PINs did not match.')).toBeVisible();
  await phone.enterPin('7391');
  await phone.enterPin('7391');

  await expect(settings.getRow('settings.pin.changeTitle')).toBeVisible();
  expect((await account.api.post('/auth/unlock', { pin: '7391' })).status).toBe(200);
});

test('changing the password signs out the other phone only', async ({
  server,
  account,
  phone,
  secondPhone,
}) => {
  await secondPhone.openApp(await server.addDevice(account));
  await phone.openApp(account);

  await new SettingsPage(phone).changePassword(account.password, 'replacement 42');

  await expect(phone.getText('Password changed')).toBeVisible();
  await expect(secondPhone.getText('This phone was signed out')).toBeVisible();
  await expect(phone.getTab('Settings')).toBeVisible();
});

test('Retry confirms a password change whose response was lost', async ({
  account,
  phone,
  page,
}) => {
  await phone.openApp(account);
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route('**/auth/password', dropResponse, { times: 1 });

  await new SettingsPage(phone).changePassword(account.password, 'replacement 42');
  await phone.getButton('Retry').click();

  await expect(phone.getText('Password changed', { exact: true })).toBeVisible();
});

test('removing a device ends its session', async ({ server, account, phone }) => {
  const lostPhone = await server.addDevice(account, 'Lost phone');
  const settings = new SettingsPage(phone);
  await phone.openApp(account);

  await settings.openRow('settings.devices.title');
  await phone.getButton('Remove Lost phone').click();
  await settings.pressDialogButton('settings.devices.remove');

  await expect(phone.getText('Device removed')).toBeVisible();
  await expect(phone.page.getByText('Lost phone', { exact: true })).toHaveCount(0);
  expect((await lostPhone.api.get('/account')).status).toBe(401);
});

test('signing out ends the session and keeps the phone trusted', async ({ account, phone }) => {
  await phone.openApp(account);
  await new SettingsPage(phone).signOut();
  await expect.poll(async () => (await account.api.get('/account')).status).toBe(401);

  await new SignInPages(phone).signIn(account);
  await expect(phone.getTab('Settings')).toBeVisible();
});
