import { MAX_FAILED_ATTEMPT_COUNT } from '@domain/credentials';
import {
  createRecharge,
  fetchWalletBalance,
  fundWallet,
  sendRecharge,
} from '@test/support/testPayments';
import { expect, test } from './support/paymentFixtures';

const NUMBER = '01712345678';
const WRONG_PIN = '0000';

test.describe('with a PIN', () => {
  test.beforeEach(({ account }) => fundWallet(account, 500_00));

  test('a double tap on Continue leaves the sheet open', async ({
    account,
    phone,
    page,
    recharge,
    confirm,
  }) => {
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await phone.openApp(account);
    await recharge.openFromHome();
    await recharge.fillForm(NUMBER, '100');
    await recharge.continueButton.dblclick();

    await phone.getButton('Use password').click();
    await expect(confirm.passwordField).toBeVisible();
  });

  test('the same number and amount needs an extra confirmation', async ({
    account,
    phone,
    recharge,
    confirm,
    result,
  }) => {
    const { target } = await createRecharge(account, 'success');
    await phone.openApp(account);
    await recharge.startRecharge(target, '100');
    await confirm.enterPin(account.pin);
    await expect(confirm.alert).toContainText('Pay this again?');
    expect(await fetchWalletBalance(account)).toBe(400_00);

    await phone.getButton('Yes, pay again').click();
    await expect(result.balance).toContainText('৳300');
  });

  test('Confirm warns of a pending payment to the same number', async ({
    account,
    phone,
    recharge,
    confirm,
  }) => {
    const { target } = await createRecharge(account, 'pending');
    await phone.openApp(account);
    await recharge.startRecharge(target, '50');

    await expect(confirm.alert).toContainText('৳100 to this number is still pending');
  });

  test('a changed fee is shown and confirmed again', async ({
    server,
    account,
    phone,
    recharge,
    confirm,
    result,
  }) => {
    const setFee = (fee: number) =>
      server.queryRows("update operators set fee = $1 where code = 'teletalk'", [fee]);
    await phone.openApp(account);
    await recharge.startRecharge('01512345678', '100');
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
    phone,
    recharge,
    confirm,
    result,
  }) => {
    for (let attempt = 0; attempt < MAX_FAILED_ATTEMPT_COUNT - 2; attempt++) {
      await sendRecharge(account, { pin: WRONG_PIN });
    }
    await phone.openApp(account);
    await recharge.startRecharge(NUMBER, '100');
    await confirm.enterPin(WRONG_PIN);
    await expect(confirm.dialog).toContainText('Wrong PIN. 1 try left.');
    await confirm.enterPin(WRONG_PIN);
    await expect(confirm.alert).toContainText('Your PIN is off');

    await confirm.enterPassword(account.password);
    await expect(result.getTitle('Recharge successful')).toBeVisible();
  });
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
  await recharge.startRecharge(NUMBER, '100');
  await phone.getButton('Set a PIN to pay faster').click();
  await confirm.dialog.waitFor({ state: 'hidden' });
  await page.getByRole('textbox', { name: 'Password' }).fill(account.password);
  await phone.getButton('Continue').click();
  await phone.enterPin('2580');
  await phone.enterPin('2580');

  await confirm.enterPin('2580');
  await expect(result.getTitle('Recharge successful')).toBeVisible();
});
