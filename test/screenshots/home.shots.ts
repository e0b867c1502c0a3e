import { test } from './support/fixtures';

test('home', async ({ phone, grocer, captureScreen }) => {
  await phone.openApp(grocer);
  await captureScreen('home-grocer');
  await phone.openTab('History');
  await captureScreen('history');
});
