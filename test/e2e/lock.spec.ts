import { DAY_MS } from '@domain/duration';
import { WRONG_PIN } from '@test/support/testAccounts';
import { SettingsPage } from './pages/SettingsPage';
import { SignInPages } from './pages/SignInPages';
import { UnlockPage } from './pages/UnlockPage';
import { expect, test } from './support/fixtures';

test('locks after 15 minutes in the background, and not after 14', async ({ account, phone }) => {
  const unlock = new UnlockPage(phone);
  await phone.openApp(account);

  await unlock.simulateBackgroundMinutes(14);
  await phone.openTab('Settings');

  await unlock.simulateBackgroundMinutes(15);
  await expect(unlock.pinHeading).toBeVisible();
});

test('hides a half-filled form and its dialog, and restores both', async ({
  account,
  phone,
  page,
}) => {
  const unlock = new UnlockPage(phone);
  await phone.openApp(account);
  await new SettingsPage(phone).openRow('settings.shop.title');
  await phone.getField('Shop name (optional)').fill('Bismillah Sto');
  await phone.goBack();
  await expect(phone.getText('Discard changes?')).toBeVisible();

  await unlock.simulateBackgroundMinutes(15);
  await expect(unlock.pinHeading).toBeVisible();
  await expect(page.locator('input:visible, [role=dialog]:visible')).toHaveCount(0);

  await phone.enterPin(account.pin);
  await phone.getButton('Keep editing').click();
  await expect(phone.getField('Shop name (optional)')).toHaveValue('Bismillah Sto');
});

test('counts the 15 minutes across a kill', async ({ account, phone, page }) => {
  await phone.openApp(account);
  await phone.waitForSavedText('session', 'wallMs');

  await page.goto('about:blank');
  await new UnlockPage(phone).movePhoneClock(15);
  await page.goto(phone.environment.appUrl);

  await expect(new UnlockPage(phone).pinHeading).toBeVisible();
});

test('the sign-in password opens the lock after a cold start offline', async ({
  server,
  account,
  phone,
}) => {
  const signIn = new SignInPages(phone);
  const unlock = new UnlockPage(phone);
  await phone.openApp();
  await signIn.signIn(account);
  await signIn.enterReceivedCode(server, account.phone);
  // In a browser, expo-sqlite's storage does not survive a reload during its first initialisation.
  await phone.getTab('Home').waitFor();
  await phone.waitForSavedText('dev.secureStore.offlineCredentials', 'digest');

  await phone.setSwitches({ isOffline: true });
  await unlock.simulateBackgroundMinutes(15);
  await phone.restartApp();

  await phone.enterPin(account.pin);
  await expect(phone.getText('Your PIN cannot be checked offline yet.')).toBeVisible();
  await unlock.submitPassword('wrong password 1');
  await expect(phone.getText('Wrong password. 4 tries left.')).toBeVisible();
  await unlock.submitPassword(account.password);
  await expect(phone.getTab('Settings')).toBeVisible();
});

test('five wrong PINs leave only the password', async ({ account, phone }) => {
  const unlock = new UnlockPage(phone);
  await phone.openApp(account);
  await unlock.simulateBackgroundMinutes(15);

  for (let attempt = 1; attempt <= 5; attempt++) await phone.enterPin(WRONG_PIN);

  await expect(phone.getText('Your PIN is off after 5 wrong tries.')).toBeVisible();
  await unlock.submitPassword(account.password);
  await expect(phone.getTab('Settings')).toBeVisible();
});

test.describe('after 30 days', () => {
  test.use({ isServerIsolated: true });

  test('the PIN renews the session', async ({ server, account, phone }) => {
    await phone.openApp(account);
    await server.advanceClock(30 * DAY_MS);
    await phone.restartApp();
    await expect(phone.getText('We check that it is you every 30 days.')).toBeVisible();

    await phone.enterPin(account.pin);

    await new SettingsPage(phone).openRow('settings.devices.title');
    await expect(phone.getText('This phone', { exact: true })).toBeVisible();
  });
});

test('a forgotten password leads from the lock to sign-in', async ({ account, phone }) => {
  const unlock = new UnlockPage(phone);
  await phone.openApp(account);
  await unlock.simulateBackgroundMinutes(15);
  await unlock.usePasswordButton.click();

  await phone.getButton('Forgot password?').click();
  await expect(phone.getText('To reset your password, sign out')).toBeVisible();
  await new SettingsPage(phone).pressDialogButton('settings.signOut.label');

  await expect(phone.getField('Mobile number')).toBeVisible();
});
