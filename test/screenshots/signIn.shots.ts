import { SettingsPage } from '@test/e2e/pages/SettingsPage';
import { SignInPages } from '@test/e2e/pages/SignInPages';
import { UnlockPage } from '@test/e2e/pages/UnlockPage';
import { generatePhone } from '@test/support/testAccounts';
import { test } from './support/fixtures';

test('registration', async ({ phone, captureScreen }) => {
  const signIn = new SignInPages(phone);
  await phone.openApp();
  await captureScreen('welcome');

  await phone.setSwitches({ isOffline: true });
  await signIn.submitPhoneNumber('0121234');
  await captureScreen('welcome-offline-invalid');
  await phone.setSwitches({ isOffline: false });

  await signIn.submitPhoneNumber(generatePhone());
  await signIn.nameField.fill('Salma Akter');
  await signIn.passwordField.fill('monsoons');
  await captureScreen('register');

  await signIn.submitRegistration('Salma Akter', 'monsoon2027');
  await signIn.codeField.fill('482');
  await captureScreen('code');

  for (let attempt = 1; attempt <= 4; attempt++) {
    await signIn.codeField.fill('000000');
    await phone.getText(phone.t('errors.attemptsLeft', { count: 5 - attempt })).waitFor();
  }
  await captureScreen('code-wrong');

  await signIn.codeField.fill('000000');
  await phone.getText(phone.t('auth.code.endedTitle')).waitFor();
  await captureScreen('code-ended');
});

test('password', async ({ account, phone, captureScreen }) => {
  const signIn = new SignInPages(phone);
  await phone.openApp();
  await signIn.submitPhoneNumber(account.phone);
  await signIn.passwordField.fill('monsoon2027');
  await captureScreen('password');

  for (let attempt = 1; attempt <= 5; attempt++) await signIn.submitPassword('wrong password 1');
  await phone.getText(phone.t('auth.password.lockedTitle')).waitFor();
  await captureScreen('password-locked');
});

test('password reset', async ({ server, account, phone, captureScreen }) => {
  const signIn = new SignInPages(phone);
  await phone.openApp(account);
  await new SettingsPage(phone).signOut();
  await signIn.openPasswordReset(account.phone);
  await captureScreen('reset-start');

  await signIn.sendCodeButton.click();
  await signIn.enterReceivedCode(server, account.phone);
  await signIn.pinField.waitFor();
  await captureScreen('reset-new-password');
});

test('rooted warning and lock', async ({ account, phone, captureScreen }) => {
  const unlock = new UnlockPage(phone);
  await phone.openApp(account, { switches: { isRooted: true } });
  await captureScreen('rooted-warning');

  await unlock.simulateBackgroundMinutes(15);
  await phone.enterPin('25');
  await captureScreen('unlock-pin');

  await unlock.usePasswordButton.click();
  await captureScreen('unlock-password');
});
