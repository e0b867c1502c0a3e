import { fetchWalletBalance, fundWallet } from '@test/support/testPayments';
import { expect, listTransactions, setProviderOutcome, test } from './support/paymentFixtures';

const PHONE_NUMBER = '01712345678';

test('acceptance 4: an insufficient balance blocks Confirm until the shortfall is added', async ({
  account,
  phone,
  recharge,
  confirm,
  addMoney,
  result,
}) => {
  await fundWallet(account, 50_00);
  await phone.openApp(account);
  await recharge.startRecharge(PHONE_NUMBER, '100');
  await expect(confirm.alert).toContainText('Insufficient balance');
  await expect(confirm.pinPrompt).toBeHidden();

  await phone.getButton('Add ৳50').click();
  await addMoney.checkoutButton.click();
  await addMoney.completeCheckout();
  await phone.getButton('Back to your recharge').click();

  await expect(confirm.getRow('Mobile number')).toContainText('01712-345678');
  await confirm.enterPin(account.pin);
  await expect(result.getTitle('Recharge successful')).toBeVisible();
  expect(await fetchWalletBalance(account)).toBe(0);
});

test('acceptance 5: a successful recharge debits the wallet and notifies', async ({
  account,
  phone,
  rechargeSheet,
  result,
}) => {
  await expect(rechargeSheet.getRow('Operator')).toContainText('Grameenphone');
  await expect(rechargeSheet.getRow('Balance after')).toContainText('৳400');
  await rechargeSheet.enterPin(account.pin);

  await expect(result.getTitle('Recharge successful')).toBeVisible();
  await expect(result.balance).toContainText('৳400');
  const [{ reference, providerRef }] = await listTransactions(account, 'recharge');
  await expect(result.reference).toContainText(reference);
  await expect(result.getRow('Operator reference')).toContainText(providerRef);

  await result.doneButton.click();
  await phone.getButton(/^Notifications/).click();
  await expect(phone.getText('Recharge successful')).toBeVisible();
});

test('acceptance 6: a failed recharge is refunded', async ({
  account,
  phone,
  target,
  rechargeSheet,
  result,
}) => {
  await setProviderOutcome(account, target, 'failed');
  await rechargeSheet.enterPin(account.pin);

  await expect(result.getTitle('Recharge failed')).toBeVisible();
  await expect(phone.getText('৳100 is back in your wallet')).toBeVisible();
  await expect(result.balance).toContainText('৳500');
  expect(await listTransactions(account, 'recharge')).toMatchObject([{ status: 'refunded' }]);
});

test('Result follows a pending recharge until it succeeds', async ({
  account,
  target,
  rechargeSheet,
  result,
}) => {
  await setProviderOutcome(account, target, 'pending');
  await rechargeSheet.enterPin(account.pin);
  await expect(result.getTitle('Recharge pending')).toBeVisible();

  await setProviderOutcome(account, target, 'success');
  await expect(result.getTitle('Recharge successful')).toBeVisible();
});

test('acceptance 10: denied contacts are explained, and typing still works', async ({
  phone,
  page,
  filledRecharge: recharge,
  confirm,
}) => {
  await phone.setSwitches({ isContactsDenied: true });
  await recharge.contactsButton.click();
  await expect(page.getByRole('dialog', { name: 'No access to contacts' })).toContainText(
    'You can still type the number'
  );

  await phone.getButton('Type it').click();
  await recharge.numberField.fill(PHONE_NUMBER);
  await recharge.continueButton.click();
  await expect(confirm.getRow('Mobile number')).toContainText('01712-345678');
});

test('P4: the keypad works while the contact picker never resolves', async ({
  phone,
  page,
  filledRecharge: recharge,
  confirm,
}) => {
  // A hidden picker is never closed, so its promise stays pending.
  await page.addStyleTag({ content: '.sheet-scrim { display: none }' });
  await recharge.contactsButton.click();
  await expect(phone.systemSheet).toBeAttached();

  await recharge.numberField.fill(PHONE_NUMBER);
  await recharge.continueButton.click();
  await expect(confirm.getRow('Mobile number')).toContainText('01712-345678');
});

test('P5: a number pasted with invisible marks is normalised', async ({
  account,
  phone,
  page,
  filledRecharge: recharge,
  confirm,
  result,
}) => {
  await page.evaluate(() => navigator.clipboard.writeText('\u2068+880 1712-345678\u2069'));
  await recharge.numberField.clear();
  await phone.getButton('Paste').click();
  await recharge.getOption('৳50').click();
  await recharge.continueButton.click();
  await confirm.enterPin(account.pin);

  await result.doneButton.waitFor();
  expect(await listTransactions(account, 'recharge')).toMatchObject([
    { target: '+8801712345678', amount: 50_00 },
  ]);
});

test('a contact with several numbers asks which one', async ({
  phone,
  filledRecharge: recharge,
}) => {
  await recharge.contactsButton.click();
  await phone.chooseContact('Karim Mia');
  await recharge.getOption('01912-345678').click();

  await expect(recharge.numberField).toHaveValue('1912-345678');
  await expect(recharge.operatorButton).toContainText('Banglalink');
});

test('an operator chosen by hand does not carry over to another number', async ({
  phone,
  filledRecharge: recharge,
}) => {
  await recharge.numberField.fill('01112345678');
  await expect(phone.getText('Choose the operator of this number.')).toBeVisible();
  await recharge.getOption('Skitto').click();
  await expect(recharge.operatorButton).toContainText('Skitto');

  await recharge.numberField.fill('0181');
  await expect(recharge.operatorButton).toContainText('Robi');
});
