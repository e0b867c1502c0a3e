import {
  buildCustomer,
  buildEntry,
  getTimeMinutesAgo,
  pushChanges,
} from '@test/support/ledger/plainClient';
import { sendParallelRequests } from '@test/support/responses';
import { createRecharge, fundWallet } from '@test/support/testPayments';
import { HomePage } from './pages/HomePage';
import { NotificationsPage } from './pages/NotificationsPage';
import { TransactionPage } from './pages/TransactionPage';
import { expect, test, waitForCacheWrites } from './support/paymentFixtures';
import { scrollUntilVisible } from './support/scrollUntilVisible';

const LAUNCHES_WITHOUT_PUSH = {
  'permission denied': { switches: { isNotificationsDenied: true } },
  'no push channel': {
    switches: { isNotificationsDenied: false },
    config: { hasPushChannel: false },
  },
};

for (const [name, launchOptions] of Object.entries(LAUNCHES_WITHOUT_PUSH)) {
  test(`the open list fills live with ${name}`, async ({ phone, account }) => {
    const notifications = new NotificationsPage(phone);
    await phone.openApp(account, launchOptions);
    await new HomePage(phone).bell.click();
    await expect(notifications.unreadRows).toHaveCount(1);

    await fundWallet(account, 500_00);

    await expect(notifications.getRow('৳500 was added to your wallet')).toBeInViewport();
  });
}

test('a notification opened offline counts as read at once, and is sent after a restart', async ({
  phone,
  account,
}) => {
  await fundWallet(account, 500_00);
  await createRecharge(account, 'failed');
  const home = new HomePage(phone);
  const notifications = new NotificationsPage(phone);
  await phone.openApp(account);
  await home.getRow('Refunded').waitFor();
  await expect(home.bell).toHaveAccessibleName('Notifications, 3 unread');
  await home.bell.click();
  await expect(notifications.unreadRows).toHaveCount(3);
  await phone.setSwitches({ isOffline: true });

  await notifications.getRow('Recharge refunded').click();

  await expect(new TransactionPage(phone).timelineSteps).toContainText([
    'Payment started',
    'Paid from your wallet',
    'Refunded to your wallet',
  ]);
  await phone.goBack();
  await expect(notifications.unreadRows).toHaveCount(2);
  await expect(phone.getText('2 unread')).toBeVisible();
  await phone.goBack();
  await expect(home.bell).toHaveAccessibleName('Notifications, 2 unread');

  await waitForCacheWrites(phone);
  await phone.restartApp();
  await expect(home.bell).toHaveAccessibleName('Notifications, 2 unread');
  await phone.setSwitches({ isOffline: false });
  await expect
    .poll(async () => (await account.api.get('/notifications/unread-count')).body)
    .toEqual({ unreadCount: 2 });
  await expect(home.bell).toHaveAccessibleName('Notifications, 2 unread');
});

test('Mark all read clears the list and the bell', async ({ phone, account }) => {
  await fundWallet(account, 500_00);
  const home = new HomePage(phone);
  const notifications = new NotificationsPage(phone);
  await phone.openApp(account);
  await home.bell.click();

  await notifications.markAllReadButton.click();

  await expect(phone.getText('You are all caught up')).toBeVisible();
  await expect(notifications.unreadRows).toHaveCount(0);
  await phone.goBack();
  await expect(home.bell).toHaveAccessibleName('Notifications');
});

test('scrolling loads the next page', async ({ phone, account }) => {
  await fundWallet(account, 777_00);
  await sendParallelRequests(35, () => fundWallet(account, 10_00));
  const oldestRow = new NotificationsPage(phone).getRow('৳777 was added');
  await phone.openApp(account);
  await new HomePage(phone).bell.click();

  await scrollUntilVisible(oldestRow);

  await expect(oldestRow).toHaveCount(1);
});

test('a system notification opens its transaction', async ({ phone, page, account }) => {
  const firstPoll = page.waitForResponse(/\/notifications$/);
  await phone.openApp(account, { switches: { isNotificationsDenied: false } });
  await firstPoll;

  const { reference } = await fundWallet(account, 500_00);
  await phone.systemBanner
    .filter({ hasText: 'Money added' })
    .getByRole('button', { name: 'Open' })
    .click();

  await expect(new TransactionPage(phone).getField('Reference')).toContainText(reference);
});

test('a customer deleted with an unseen balance can be added back', async ({
  phone,
  page,
  account,
}) => {
  const customer = buildCustomer();
  await pushChanges(account.api, {
    customers: [customer],
    entries: [buildEntry(customer, { amount: 700_00 })],
  });
  await pushChanges(account.api, {
    customers: [{ ...customer, deleted: true, seenBalance: 0, updatedAt: getTimeMinutesAgo(1) }],
  });
  await phone.openApp(account);
  await new HomePage(phone).bell.click();

  await new NotificationsPage(phone).getRow('Rahim owed ৳700').click();
  await phone.getButton(/^Save/).click();

  await expect(page.getByRole('heading', { name: 'Rahim' })).toBeVisible();
  await expect(phone.getText('৳700').first()).toBeVisible();
});
