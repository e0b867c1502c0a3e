import { HomePage } from '@test/e2e/pages/HomePage';
import { NotificationsPage } from '@test/e2e/pages/NotificationsPage';
import {
  buildCustomer,
  buildEntry,
  getTimeMinutesAgo,
  pushChanges,
} from '@test/support/ledger/plainClient';
import { requestDeletion } from '@test/support/testAccounts';
import { createRecharge, fundWallet } from '@test/support/testPayments';
import { expect, test } from './support/fixtures';

test('Home of a grocer', async ({ phone, grocer, captureScreen }) => {
  await phone.openApp(grocer);
  await expect(phone.getText(phone.t('collect.card.title'))).toBeVisible();
  await captureScreen('home-grocer');

  await phone.setSwitches({ isOffline: true });
  await expect(phone.getText(phone.t('home.offline'))).toBeVisible();
  await captureScreen('home-offline');
});

test('Home of an individual', async ({ phone, individual, captureScreen }) => {
  await phone.openApp(individual);
  await expect(new HomePage(phone).getRow('−৳').first()).toBeVisible();
  await captureScreen('home-individual');
});

test('a new account', async ({ phone, server, captureScreen }) => {
  const home = new HomePage(phone);
  await phone.openApp(await server.createAccount({ pin: null }));
  await expect(home.getSetupStep('pin')).toBeVisible();
  await captureScreen('home-new');

  await home.bell.click();
  await expect(phone.getText(phone.t('notifications.empty.title'))).toBeVisible();
  await captureScreen('notifications-empty');
});

test('Home with pending payments, a block and the longest values', async ({
  phone,
  page,
  account,
  captureScreen,
}) => {
  await account.api.patch('/account', {
    name: 'Mohammad Abdur Rahman Chowdhury Talukder Bhuiyan Khandakar M',
  });
  await fundWallet(account, 500_00);
  await createRecharge(account, 'pending');
  await createRecharge(account, 'pending');
  await requestDeletion(account);
  await page.route(/\/account$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), walletBalance: 1_00_00_000_50 },
    });
  });

  await phone.openApp(account);
  await expect(new HomePage(phone).checkPendingButton).toBeVisible();
  await captureScreen('home-blocked');
  await page.unrouteAll({ behavior: 'wait' });
});

test('Notifications', async ({ phone, server, account, captureScreen }) => {
  const customer = buildCustomer({ name: 'রহিম মিয়া' });
  await fundWallet(account, 500_00);
  await server.addDevice(account, 'Redmi Note 13');
  await account.api.post('/notifications/read-all');
  await pushChanges(account.api, { customers: [customer], entries: [buildEntry(customer)] });
  await pushChanges(account.api, {
    customers: [{ ...customer, deleted: true, seenBalance: 0, updatedAt: getTimeMinutesAgo(1) }],
  });
  await createRecharge(account, 'failed');
  await createRecharge(account, 'success');

  await phone.openApp(account);
  await new HomePage(phone).bell.click();
  await expect(new NotificationsPage(phone).unreadRows).toHaveCount(3);
  await captureScreen('notifications');
});
