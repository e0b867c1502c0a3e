import { buildCustomer, pushChanges } from '@test/support/ledger/plainClient';
import { createRecharge, fundWallet } from '@test/support/testPayments';
import { HomePage } from './pages/HomePage';
import { TransactionPage } from './pages/TransactionPage';
import { expect, test } from './support/fixtures';

test.beforeEach(({ account }) => fundWallet(account, 500_00));

test('P6: an offline receipt draws the shop name as text in the inlined font', async ({
  phone,
  account,
  context,
}) => {
  const shopName = 'লক্ষ্মী <স্টোর>';
  await account.api.patch('/account', { shopName });
  const { reference } = await createRecharge(account, 'success');
  await phone.openApp(account);
  await new HomePage(phone).getRow('−৳100').click();
  await phone.setSwitches({ isOffline: true });

  const receipt = await new TransactionPage(phone).openSharedReceipt();

  await expect(receipt.locator('h2')).toHaveText(shopName);
  await expect(receipt.getByRole('row', { name: 'Total paid' })).toContainText('৳100.00');
  await expect(receipt.getByRole('cell', { name: reference })).toBeVisible();

  const devTools = await context.newCDPSession(receipt);
  const { root } = await devTools.send('DOM.getDocument');
  await devTools.send('CSS.enable');
  const heading = await devTools.send('DOM.querySelector', { nodeId: root.nodeId, selector: 'h2' });
  const { fonts } = await devTools.send('CSS.getPlatformFontsForNode', heading);
  expect(fonts).toMatchObject([{ isCustomFont: true }]);
  // A shaped conjunct takes fewer glyphs than it has code points.
  expect(fonts[0].glyphCount).toBeLessThan(shopName.length);
});

test('a sale on credit links to its khata entry', async ({ phone, page, account }) => {
  const customer = buildCustomer();
  await pushChanges(account.api, { customers: [customer] });
  await createRecharge(account, 'success', { customerId: customer.id, serviceCharge: 5_00 });
  const detail = new TransactionPage(phone);
  await phone.openApp(account);
  await new HomePage(phone).getRow('On credit').click();
  await expect(detail.ledgerEntryLink).toContainText('Rahim');

  await detail.ledgerEntryLink.click();

  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
  await expect(phone.getText('৳105').first()).toBeVisible();
});

test('a pending payment offers Check status in place of a repeat', async ({ phone, account }) => {
  await createRecharge(account, 'pending');
  await phone.openApp(account);
  await new HomePage(phone).getRow('−৳100').click();

  await expect(phone.getButton('Check status')).toBeVisible();
  await expect(phone.getButton('Recharge again')).toBeHidden();
});
