import { formatPhone } from '@domain/phone';
import { fetchWalletBalance, fundWallet } from '@test/support/testPayments';
import {
  dropNextRechargeResponse,
  expect,
  listTransactions,
  test,
} from './support/paymentFixtures';

test('P1: Retry after a lost response pays once', async ({
  account,
  phone,
  page,
  rechargeSheet,
  result,
}) => {
  await dropNextRechargeResponse(page);
  await rechargeSheet.enterPin(account.pin);
  await phone.getButton('Retry').click();

  await expect(result.getTitle('Recharge successful')).toBeVisible();
  await expect(result.balance).toContainText('৳400');
  expect(await listTransactions(account, 'recharge')).toHaveLength(1);
});

test('P2: a payment cut off at Confirm is not sent on reconnect', async ({
  account,
  phone,
  page,
  rechargeSheet,
}) => {
  await page.route(
    '**/recharges',
    async (route) => {
      await phone.setSwitches({ isOffline: true });
      await route.abort();
    },
    { times: 1 }
  );
  await rechargeSheet.enterPin(account.pin);
  await expect(rechargeSheet.alert).toContainText('No answer yet');
  await phone.getButton('Stop and check').click();
  await expect(phone.getButton('Continue')).toBeDisabled();

  await phone.setSwitches({ isOffline: false });
  await expect(page.getByRole('dialog', { name: 'Your last payment was not sent' })).toBeVisible();
  expect(await listTransactions(account, 'recharge')).toEqual([]);
});

test('a restart reports an unresolved payment that reached the server', async ({
  account,
  target,
  phone,
  page,
  rechargeSheet,
  result,
}) => {
  await dropNextRechargeResponse(page);
  await rechargeSheet.enterPin(account.pin);
  await phone.getButton('Retry').waitFor();

  await phone.restartApp();
  await expect(page.getByRole('dialog', { name: 'Your last payment was sent' })).toContainText(
    `৳100 to ${formatPhone(target)}`
  );
  await phone.getButton('See result').click();
  await expect(result.getTitle('Recharge successful')).toBeVisible();
  expect(await fetchWalletBalance(account)).toBe(400_00);
});

test('dismissing the report of a completed payment closes its form', async ({
  account,
  phone,
  page,
  rechargeSheet,
  result,
}) => {
  await dropNextRechargeResponse(page);
  await rechargeSheet.enterPin(account.pin);
  await phone.getButton('Stop and check').click();
  await phone.getButton(phone.t('common.dismiss')).click({ position: { x: 5, y: 5 } });

  await result.doneButton.click();
  await expect(phone.getTab('Home')).toBeVisible();
});

test('a late response does not replace a newer balance', async ({
  account,
  page,
  rechargeSheet,
  result,
}) => {
  await page.route('**/recharges', async (route) => {
    const response = await route.fetch();
    await fundWallet(account, 300_00);
    await page.getByText('Balance ৳700').waitFor();
    await route.fulfill({ response });
  });
  await rechargeSheet.enterPin(account.pin);

  await expect(result.balance).toContainText('৳700');
});
