import { DUPLICATE_WINDOW_MS } from '@domain/payments/limits';
import { getSuccessBody } from '@test/support/apiClient';
import { createRecharge, fundWallet, generateBillAccount } from '@test/support/testPayments';
import { HomePage } from './pages/HomePage';
import { expect, test } from './support/paymentFixtures';

const SAVED_PAYEE = {
  kind: 'recharge',
  nickname: 'Amma',
  target: '+8801711223344',
  operatorOrBiller: 'grameenphone',
};

test('an individual’s month: save a number, repeat it, and pay a saved bill', async ({
  server,
  account,
  phone,
  page,
  recharge,
  bill,
  confirm,
  result,
}) => {
  await fundWallet(account, 5000_00);
  await phone.openApp(account);

  await test.step('save a number from Result', async () => {
    await recharge.startRecharge(SAVED_PAYEE.target, '200');
    await confirm.enterPin(account.pin);
    await result.savePayee('recharge', 'Amma');
    await result.doneButton.click();
  });

  await test.step('repeat it with one tap and the PIN', async () => {
    await server.advanceClock(DUPLICATE_WINDOW_MS);
    await phone.getButton('Recharge Amma').click();
    await confirm.enterPin(account.pin);
    await expect(result.balance).toContainText('৳4,600');
    await result.doneButton.click();
  });

  await test.step('save a bill account without paying', async () => {
    await bill.openBiller('DESCO Postpaid');
    await bill.fetchBill(generateBillAccount());
    await result.savePayee('bill', 'Flat');
    await phone.goBack();
    await bill.searchField.waitFor();
    await phone.goBack();
  });

  await test.step('fetch and pay it from Home', async () => {
    const savedBill = page.getByRole('button', { name: /^Flat/ });
    await expect(savedBill).toContainText('Not paid');
    await savedBill.click();
    await bill.payButton.click();
    await confirm.enterPin(account.pin);
    await result.doneButton.click();
    await expect(savedBill).toContainText('Paid');
  });
});

test('an earlier recharge opens Confirm in one tap, from Home and from its detail', async ({
  account,
  phone,
  confirm,
}) => {
  await fundWallet(account, 500_00);
  await createRecharge(account, 'success', {
    phone: SAVED_PAYEE.target,
    operator: 'skitto',
    amount: 79_00,
  });
  await phone.openApp(account);

  async function expectEarlierRecharge() {
    await expect(confirm.getRow('Amount')).toContainText('৳79');
    await expect(confirm.getRow('Mobile number')).toContainText('01711-223344');
    await expect(confirm.getRow('Operator')).toContainText('Skitto');
  }

  await phone.getButton('Recharge 01711-223344').click();
  await expectEarlierRecharge();

  await phone.getButton('Close').click();
  await phone.goBack();
  await new HomePage(phone).getRow('−৳79').click();
  await phone.getButton('Recharge again').click();
  await expectEarlierRecharge();
});

test('Undo restores a removed number as it was last edited', async ({
  account,
  phone,
  recharge,
}) => {
  const savedNumber = phone.getButton(/^আম্মা/);
  await getSuccessBody(account.api.post('/payees', SAVED_PAYEE));
  await phone.openApp(account);
  await phone.getButton('See all: Pay again').click();

  await phone.getButton('Edit Amma').click();
  await recharge.getField('Nickname').fill('আম্মা');
  await recharge.numberField.fill('01811223344');
  await phone.getButton('Save').click();
  await expect(savedNumber).toContainText('01811-223344 · Robi');

  await phone.getButton('Edit আম্মা').click();
  await phone.getButton('Remove').click();
  await expect(phone.getText('Nothing saved yet')).toBeVisible();

  await phone.getButton('Undo').click();
  await expect(savedNumber).toContainText('01811-223344 · Robi');
});
