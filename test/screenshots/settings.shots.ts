import { SettingsPage } from '@test/e2e/pages/SettingsPage';
import { test } from './support/fixtures';

const PUSHED_SCREENS = {
  'settings-profile': 'settings.profile.title',
  'settings-shop': 'settings.shop.title',
  'settings-password': 'settings.password.title',
  'settings-devices': 'settings.devices.title',
  'settings-deletion': 'settings.deletion.title',
} as const;

test('settings', async ({ phone, grocer, captureScreen }) => {
  const settings = new SettingsPage(phone);
  await phone.openApp(grocer);
  await phone.openTab('Settings');
  await captureScreen('settings');

  for (const [screenName, labelKey] of Object.entries(PUSHED_SCREENS)) {
    await settings.openRow(labelKey);
    await captureScreen(screenName);
    await phone.goBack();
  }

  await settings.getRow('settings.signOut.label').evaluate((row) => row.scrollIntoView());
  await captureScreen('settings-end');

  await settings.openRow('settings.signOut.label');
  await captureScreen('settings-sign-out');
  await settings.pressDialogButton('common.cancel');

  await settings.openRow('settings.language');
  await captureScreen('settings-language');
});

test('PIN and deletion', async ({ server, phone, captureScreen }) => {
  const account = await server.createAccount({
    name: 'Mohammad Abdur Rahman Chowdhury Al-Mahmud Siddiqui Talukdar',
    pin: null,
  });
  const settings = new SettingsPage(phone);
  await phone.openApp(account);
  await phone.openTab('Settings');
  await captureScreen('settings-long-name');

  await settings.openRow('settings.pin.setTitle');
  await captureScreen('settings-pin-password');
  await settings.confirmPassword(account.password);
  await phone.enterPin('25');
  await captureScreen('settings-pin-choose');
  await phone.goBack();

  await settings.openRow('settings.deletion.title');
  await settings.requestDeletion('');
  await captureScreen('settings-deletion-confirm');
  await settings.fillField('auth.fields.password', account.password);
  await settings.pressDialogButton('settings.deletion.confirm');
  await phone.getText(phone.t('settings.deletion.requestedTitle')).waitFor();
  await captureScreen('settings-deletion-requested');
});

test('failures', async ({ account, phone, page, captureScreen }) => {
  phone.consoleProblems.allowMessage(/reading 'map'/);
  await phone.openApp(account, { switches: { isOffline: true } });
  await new SettingsPage(phone).openRow('settings.devices.title');
  await captureScreen('settings-devices-offline');

  await page.route('**/devices', (route) => route.fulfill({ json: {} }));
  await phone.setSwitches({ isOffline: false });
  await phone.getText(phone.t('errors.crash.hint')).waitFor();
  await captureScreen('crash');
});
