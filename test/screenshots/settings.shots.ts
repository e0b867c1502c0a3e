import { test } from './support/fixtures';

test('settings', async ({ phone, grocer, captureScreen }) => {
  await phone.openApp(grocer);
  await phone.openTab('Settings');
  await captureScreen('settings');
});
