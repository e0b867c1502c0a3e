import { SECURE_STORE_KEY_PREFIX } from '@dev/app/device/secureStore';
import { openLedgerTab } from './pages/LedgerPage';
import { SettingsPage } from './pages/SettingsPage';
import { SignInPages } from './pages/SignInPages';
import { expect, test } from './support/fixtures';
import { seedCustomer } from './support/ledgerScenarios';

// A leading zero keeps the PIN from matching a line number or a timestamp.
const PIN = '0739';
const LEDGER_NOTE = 'rice for the wedding';

/** Signs in and sets a PIN through the screens. Returns every secret that the app has handled. */
async function enterSecrets(server, account, phone) {
  const signIn = new SignInPages(phone);
  await signIn.signIn(account);
  await signIn.enterReceivedCode(server, account.phone);
  await new SettingsPage(phone).setFirstPin(account.password, PIN);
  await phone.waitForSavedText(`${SECURE_STORE_KEY_PREFIX}offlineCredentials`, '"pin"');

  const storage = await phone.page.evaluate(() => ({ ...localStorage }));
  const { token } = JSON.parse(storage[`${SECURE_STORE_KEY_PREFIX}session`]);
  const deviceKey = JSON.parse(storage[`${SECURE_STORE_KEY_PREFIX}deviceKey`]);
  return [account.password, PIN, server.sms.getLatestCode(account.phone), token, deviceKey];
}

/** Ignores digits that occur by chance inside an id or a hash. */
function findSecrets(text, secrets) {
  return secrets.filter((secret) => new RegExp(`(?<![\\w-])${secret}(?![\\w-])`).test(text));
}

test('AsyncStorage holds no secret', async ({ server, phone, page }) => {
  const account = await server.createAccount({ pin: null });
  await phone.openApp();
  const secrets = await enterSecrets(server, account, phone);

  const entries = await page.evaluate(() => Object.entries(localStorage));
  const asyncStorageText = entries
    .filter(([key]) => !key.startsWith(SECURE_STORE_KEY_PREFIX))
    .join();

  expect(asyncStorageText).toContain(account.userId);
  expect(findSecrets(asyncStorageText, secrets)).toEqual([]);
});

test('crash reports hold the user id and no secret or ledger text', async ({
  server,
  appUrl,
  phone,
  page,
}) => {
  const account = await server.createAccount({ pin: null });
  await seedCustomer(account, {}, [{ note: LEDGER_NOTE }]);
  const envelopes = [];
  await page.route(`${appUrl}/api/1/envelope/**`, (route) => {
    envelopes.push(route.request().postData());
    return route.fulfill({ json: {} });
  });
  await phone.openApp(null, { config: { sentryDsn: `http://key@${new URL(appUrl).host}/1` } });
  const secrets = [...(await enterSecrets(server, account, phone)), LEDGER_NOTE, 'Rahim'];
  await (await openLedgerTab(phone)).openCustomer('Rahim');
  await phone.getText(LEDGER_NOTE).click();

  phone.consoleProblems.allowMessage(/Failed query/);
  await page.evaluate(
    (message) => {
      console.log(message);
      void Promise.reject(new Error(message, { cause: new Error(message) }));
    },
    `Failed query, params: ${secrets.join(', ')}`
  );

  await expect.poll(() => envelopes.join()).toContain('"exception"');
  expect(envelopes.join()).toContain(account.userId);
  expect(findSecrets(envelopes.join(), secrets)).toEqual([]);
});

test('a crash while rendering offers Retry, which restores the app', async ({
  account,
  phone,
  page,
}) => {
  phone.consoleProblems.allowMessage(/reading 'map'/);
  await page.route('**/devices', (route) => route.fulfill({ json: {} }));
  await phone.openApp(account);

  await new SettingsPage(phone).openRow('settings.devices.title');
  await expect(phone.getText('Your balance and saved entries are safe.')).toBeVisible();
  await phone.getButton('Retry').click();

  await expect(phone.getTab('Home')).toBeVisible();
});
