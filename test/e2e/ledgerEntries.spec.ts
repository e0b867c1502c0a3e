import { getSuccessBody } from '@test/support/apiClient';
import { fundWallet, sendRecharge } from '@test/support/testPayments';
import { expect, test } from './support/fixtures';
import {
  expectRowsToContain,
  fillStorage,
  openSyncedCustomer,
  seedCustomer,
} from './support/ledgerScenarios';

test.describe('a customer who owes ৳700', () => {
  test.beforeEach(({ account }) => seedCustomer(account, {}, [{ amount: 70_000, note: 'Rice' }]));

  test('a sum typed into the focused amount field shows the balance after', async ({
    phone,
    account,
    page,
  }) => {
    const customerPage = await openSyncedCustomer(phone, account);
    const entryForm = await customerPage.openEntryForm('credit');
    await expect(entryForm.amountField).toBeFocused();

    await page.keyboard.type('120+45+30');

    await expect(entryForm.balanceAfter).toContainText('৳895 due');
  });

  test('"Full due" settles the account', async ({ phone, account }) => {
    const customerPage = await openSyncedCustomer(phone, account);
    const entryForm = await customerPage.openEntryForm('payment');

    await phone.getButton('Full due ৳700').click();
    await entryForm.saveEntry();

    await expect(customerPage.balance).toContainText('Settled');
  });

  test('a double tap saves once', async ({ phone, account }) => {
    const customerPage = await openSyncedCustomer(phone, account);
    const entryForm = await customerPage.openEntryForm('credit');
    await entryForm.amountField.fill('50');

    // Both taps must reach the button, however quickly the form closes.
    await entryForm.saveButton.evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });

    await expectRowsToContain(customerPage.entryRows, ['৳750 due', '৳700 due']);
  });

  test('one tap shares a saved entry and the new balance', async ({ phone, account }) => {
    const customerPage = await openSyncedCustomer(phone, account);
    await customerPage.addEntry('payment', '300');

    await phone.getButton('Share').click();

    const text = expect.stringMatching(/received ৳300[^]*due is now ৳400/);
    expect(await phone.takeOutput()).toEqual({ kind: 'text', text });
  });

  test('Undo restores a deleted entry', async ({ phone, account }) => {
    const customerPage = await openSyncedCustomer(phone, account);
    await customerPage.openEntry('Rice');
    await phone.getButton('Delete').click();
    await expect(phone.getText('No entries yet')).toBeVisible();

    await phone.getButton('Undo').click();

    await expect(customerPage.entryRows).toHaveText([/Rice.*৳700 due/]);
  });

  test('going back asks before discarding a typed amount', async ({ phone, account }) => {
    const customerPage = await openSyncedCustomer(phone, account);
    const entryForm = await customerPage.openEntryForm('credit');
    await entryForm.amountField.fill('50');

    await phone.goBack();
    await phone.getButton('Keep editing').click();

    await expect(entryForm.amountField).toHaveValue('50');
  });

  test('a full disk says that the entry was not saved, and keeps it for a retry', async ({
    phone,
    account,
  }) => {
    const customerPage = await openSyncedCustomer(phone, account);
    const entryForm = await customerPage.openEntryForm('credit');
    await entryForm.amountField.fill('50');
    const freeStorage = await fillStorage(phone);

    await entryForm.saveButton.click();
    await expect(phone.page.getByRole('alert')).toContainText(/Not saved.*storage is full/);
    await freeStorage();
    await entryForm.saveEntry();

    await expect(customerPage.balance).toContainText('৳750');
  });
});

test('L12: amounts are read as people write them', async ({ phone, account }) => {
  await seedCustomer(account);
  const customerPage = await openSyncedCustomer(phone, account);
  const entryForm = await customerPage.openEntryForm('credit');

  for (const [input, expectedBalance] of [
    ['১,২৫০.৫০', '৳1,250.50 due'],
    ['1,00,000', '৳1,00,000 due'],
    ['25,000', '৳25,000 due'],
    ['৳ 19.99', '৳19.99 due'],
    ['500/-', '৳500 due'],
  ]) {
    await entryForm.amountField.fill(input);
    await expect(entryForm.balanceAfter).toContainText(expectedBalance);
  }
});

test('L13: an invalid amount gets a field error that names the cause', async ({
  phone,
  account,
}) => {
  await seedCustomer(account);
  const customerPage = await openSyncedCustomer(phone, account);
  const entryForm = await customerPage.openEntryForm('credit');

  for (const [input, expectedError] of [
    [',', 'Use digits only'],
    ['12,50', 'A comma or space is out of place'],
    ['1e3', 'Use digits only'],
    ['1.005', 'at most 2 digits after the dot'],
    ['-5', 'without a minus sign'],
    ['0', 'at least ৳0.01'],
    ['10000000.01', 'at most ৳1,00,00,000'],
  ]) {
    await entryForm.amountField.fill(input);
    await entryForm.amountField.press('Enter');
    await expect(phone.getText(expectedError)).toBeVisible();
  }
});

test('a credit sale has a fixed amount and opens its transaction', async ({ phone, account }) => {
  const customer = await seedCustomer(account);
  await fundWallet(account, 50_000);
  const { transaction } = await getSuccessBody(sendRecharge(account, { customerId: customer.id }));
  const customerPage = await openSyncedCustomer(phone, account);

  const entryForm = await customerPage.openEntry('Sold on credit');
  await expect(entryForm.noteField).toBeVisible();
  await expect(entryForm.amountField).toBeHidden();
  await phone.getButton('View transaction').click();

  await expect(phone.getText(transaction.reference)).toBeVisible();
});

test('a timeline longer than its window scrolls to both ends', async ({ phone, account }) => {
  await seedCustomer(account, {}, new Array(200).fill({ amount: 100 }));
  const customerPage = await openSyncedCustomer(phone, account);

  for (const [scrollTop, expectedBalance] of [
    [1e6, '৳1 due'],
    [0, '৳200 due'],
  ] as const) {
    await expect(async () => {
      await customerPage.scrollTimeline(scrollTop);
      await expect(phone.getText(expectedBalance)).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
  }
});
