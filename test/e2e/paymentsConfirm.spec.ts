import { MAX_FAILED_ATTEMPT_COUNT } from '@domain/credentials';
import { WRONG_PIN } from '@test/support/testAccounts';
import {
  createRecharge,
  fetchWalletBalance,
  fundWallet,
  sendRecharge,
} from '@test/support/testPayments';
import { expect, test } from './support/paymentFixtures';

test.describe('with animations', () => {
  test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'no-preference' }));

  test('a double tap on Continue leaves the sheet open', async ({
    phone,
    filledRecharge,
    confirm,
  }) => {
    await filledRecharge.continueButton.dblclick();

    await phone.getButton('Use password').click();
    await expect(confirm.passwordField).toBeVisible();
  });
});

test('the sheet moves up when the keyboard leaves less room than it needs', async ({
  page,
  phone,
  rechargeSheet,
}) => {
  await phone.getButton('Use password').click();
  await rechargeSheet.passwordField.click();

  // On a phone, `UiProvider` shortens the sheet's host by the keyboard's height.
  await page.setViewportSize({ width: 412, height: 400 });

  await expect(phone.getButton('Pay ৳100')).toBeInViewport({ ratio: 1 });
});

test('a repeat of a pending recharge gets a warning and needs an extra confirmation', async ({
  account,
  phone,
  target,
  rechargeSheet,
  result,
}) => {
  await createRecharge(account, 'pending', { phone: target });
  await expect(rechargeSheet.alert).toContainText('৳100 to this number is still pending');

  await rechargeSheet.enterPin(account.pin);
  await expect(rechargeSheet.alert).toContainText('Pay this again?');
  expect(await fetchWalletBalance(account)).toBe(400_00);

  await phone.getButton('Yes, pay again').click();
  await expect(result.balance).toContainText('৳300');
});

test('a changed fee is shown and confirmed again', async ({
  server,
  account,
  filledRecharge,
  confirm,
  result,
}) => {
  const setFee = (fee: number) =>
    server.queryRows("update operators set fee = $1 where code = 'teletalk'", [fee]);
  await filledRecharge.numberField.fill('01512345678');
  await filledRecharge.continueButton.click();
  await setFee(2);
  try {
    await confirm.enterPin(account.pin);
    await expect(confirm.alert).toContainText('The fee has changed');
    await expect(confirm.getRow('Fee')).toContainText('৳2');

    await confirm.enterPin(account.pin);
    await expect(result.balance).toContainText('৳398');
  } finally {
    await setFee(0);
  }
});

test('the fifth wrong PIN switches the sheet to the password', async ({
  account,
  rechargeSheet,
  result,
}) => {
  for (let attempt = 0; attempt < MAX_FAILED_ATTEMPT_COUNT - 2; attempt++) {
    await sendRecharge(account, { pin: WRONG_PIN });
  }
  await rechargeSheet.enterPin(WRONG_PIN);
  await expect(rechargeSheet.dialog).toContainText('Wrong PIN. 1 try left.');
  await rechargeSheet.enterPin(WRONG_PIN);
  await expect(rechargeSheet.alert).toContainText('Your PIN is off');

  await rechargeSheet.enterPassword(account.password);
  await expect(result.getTitle('Recharge successful')).toBeVisible();
});

test('a PIN set from the sheet confirms the same payment', async ({
  server,
  phone,
  page,
  recharge,
  confirm,
  result,
}) => {
  const account = await server.createAccount({ pin: null });
  await fundWallet(account, 500_00);
  await phone.openApp(account);
  await recharge.startRecharge('01712345678', '100');
  await phone.getButton('Set a PIN to pay faster').click();
  await confirm.dialog.waitFor({ state: 'hidden' });
  await page.getByRole('textbox', { name: 'Password' }).fill(account.password);
  await phone.getButton('Continue').click();
  await phone.enterPin('2580');
  await phone.enterPin('2580');

  await confirm.enterPin('2580');
  await expect(result.getTitle('Recharge successful')).toBeVisible();
});
