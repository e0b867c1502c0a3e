import { MINUTE_MS } from '@domain/duration';
import { formatPhone } from '@domain/phone';
import { localizeDigits } from '@domain/text';
import { generatePhone } from '@test/support/testAccounts';
import { SignInPages } from './pages/SignInPages';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new account starts with a balance of 0 and no transactions', async ({
  phone,
}) => {
  const signIn = new SignInPages(phone);
  await phone.openApp(null, { config: { isSmsInboxEnabled: true } });

  await signIn.submitPhoneNumber(localizeDigits(formatPhone(generatePhone()), 'bn'));
  await signIn.submitRegistration('Salma Akter', 'monsoon2027');
  const [code] = (await phone.systemBanner.innerText()).match(/(?<![\d-])\d{6}\b/);
  await signIn.codeField.fill(code);

  await expect(phone.getText('Salma Akter')).toBeVisible();
  await expect(phone.getText(/^৳0(\.00)?$/)).toBeVisible();
  await expect(phone.getText('No transactions yet')).toBeVisible();
});

test('acceptance 2: a new device needs a code and shows in History', async ({
  server,
  account,
  phone,
}) => {
  const signIn = new SignInPages(phone);
  await phone.openApp();

  await signIn.signIn(account);
  await expect(phone.getText('This is a new device')).toBeVisible();
  await signIn.enterReceivedCode(server, account.phone);

  await phone.openTab('History');
  await expect(phone.getText(/new device/i)).toBeVisible();
});

test('registration names the problem beside each field', async ({ phone }) => {
  const signIn = new SignInPages(phone);
  await phone.openApp();

  await signIn.submitPhoneNumber('01212345678');
  await expect(phone.getText('starts with 013 to 019')).toBeVisible();

  await signIn.submitPhoneNumber(generatePhone());
  await signIn.submitRegistration('  ', 'onlyletters');
  await expect(phone.getText('Enter your name.')).toBeVisible();
  await expect(phone.getText('Use 8 to 64 characters, with a letter and a digit.')).toBeVisible();
  await expect(phone.page.getByRole('listitem', { name: 'A digit: needed' })).toBeVisible();

  await signIn.submitRegistration('Salma', 'গোপনশব্দ১২', 'গোপনশব্দ১৩');
  await expect(phone.page.getByRole('listitem', { name: 'A digit: done' })).toBeVisible();
  await expect(phone.getText('The two passwords do not match.')).toBeVisible();
});

test('five wrong codes end the challenge', async ({ server, account, phone }) => {
  const signIn = new SignInPages(phone);
  await phone.openApp();
  await signIn.signIn(account);
  await signIn.codeField.waitFor();
  const wrongCode = server.sms.getLatestCode(account.phone) === '000000' ? '111111' : '000000';

  for (const attemptsLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await signIn.codeField.fill(wrongCode);
    await expect(phone.getText(`Wrong code. ${attemptsLeft} left.`)).toBeVisible();
  }
  await signIn.codeField.fill(wrongCode);

  await expect(phone.getButton('Start again')).toBeVisible();
});

test('the language chosen on Welcome survives a restart', async ({ phone }) => {
  await phone.openApp();
  await phone.getButton('বাংলা').click();
  await phone.waitForSavedText('settings', 'bn');
  await phone.restartApp();
  await expect(phone.page.getByRole('heading', { name: 'স্বাগতম' })).toBeVisible();
});

test.describe('as time passes', () => {
  test.use({ isServerIsolated: true });

  async function advanceClocks(server, phone, durationMs) {
    await server.advanceClock(durationMs);
    await phone.page.clock.setSystemTime(Date.now() + durationMs);
  }

  test('acceptance 3: five wrong passwords lock sign-in for 15 minutes', async ({
    server,
    account,
    phone,
  }) => {
    const signIn = new SignInPages(phone);
    await phone.openApp();
    await signIn.submitPhoneNumber(account.phone);

    for (const attemptsLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
      await signIn.submitPassword('wrong password 1');
      await expect(phone.getText(`Wrong password. ${attemptsLeft} left.`)).toBeVisible();
    }
    await signIn.submitPassword('wrong password 1');
    await expect(phone.getText('Sign-in is locked for 15 minutes')).toBeVisible();
    await expect(phone.getText(/Try again in 1[45]:\d\d/)).toBeVisible();
    await expect(signIn.signInButton).toBeDisabled();

    await advanceClocks(server, phone, 15 * MINUTE_MS);
    await signIn.submitPassword(account.password);
    await expect(phone.getText('Enter the code')).toBeVisible();
  });

  test('an expired code is replaced by a resent one', async ({ server, account, phone }) => {
    const signIn = new SignInPages(phone);
    await phone.openApp();
    await signIn.signIn(account);
    await expect(phone.getText('You can ask again in')).toBeVisible();

    await advanceClocks(server, phone, 5 * MINUTE_MS);
    await signIn.enterReceivedCode(server, account.phone);
    await expect(phone.getText('This code has expired. Ask for a new one.')).toBeVisible();

    await phone.getButton('Resend code').click();
    await expect(phone.getText('You can ask again in')).toBeVisible();
    await signIn.enterReceivedCode(server, account.phone);
    await expect(phone.getTab('Settings')).toBeVisible();
  });
});
