import { SettingsPage } from './pages/SettingsPage';
import { SignInPages } from './pages/SignInPages';
import { expect, test } from './support/fixtures';

test('a trusted phone resets the password with a code and the PIN', async ({
  server,
  account,
  phone,
}) => {
  const signIn = new SignInPages(phone);
  await phone.openApp(account);
  await new SettingsPage(phone).signOut();

  await signIn.openPasswordReset(account.phone);
  await signIn.sendCodeButton.click();
  await signIn.enterReceivedCode(server, account.phone);
  await signIn.pinField.fill(account.pin);
  await signIn.submitNewPassword('replacement 42');

  await expect(phone.getTab('Settings')).toBeVisible();
  const login = await server.api.post('/auth/login', {
    phone: account.phone,
    password: 'replacement 42',
    device: account.device,
  });
  expect(login.status).toBe(200);
});

test('an unknown phone is referred to support', async ({ account, phone }) => {
  const signIn = new SignInPages(phone);
  await phone.openApp();

  await signIn.openPasswordReset(account.phone);
  await signIn.sendCodeButton.click();
  await expect(phone.getText('support must allow a reset')).toBeVisible();

  await phone.getButton(/^Call support/).click();
  expect(await phone.takeOutput()).toEqual({ kind: 'call', phone: '09600000000' });
});
