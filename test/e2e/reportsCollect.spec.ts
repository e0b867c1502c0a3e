import { pullLedger } from '@test/support/ledger/plainClient';
import { openCollectFromHome } from './pages/CollectPage';
import { expect, test } from './support/fixtures';
import { expectRowsToContain } from './support/ledgerScenarios';
import { seedDues } from './support/reportScenarios';

test.beforeEach(async ({ account, phone }) => {
  await seedDues(account);
  await phone.openApp(account);
});

test('Home leads to Collect, which lists the most urgent dues first', async ({ phone }) => {
  await expect(phone.getText('1 overdue')).toBeVisible();

  const collect = await openCollectFromHome(phone);
  await expectRowsToContain(collect.customerRows, ['3 days late', 'Due today', 'Jamal']);

  await phone.getButton('Due today: ৳500').click();
  await expectRowsToContain(collect.customerRows, ['Karim']);
});

test('a reminder is remembered on this phone and changes no record', async ({ account, phone }) => {
  const initialLedger = await pullLedger(account.api);
  const collect = await openCollectFromHome(phone);

  await collect.getAction('remind', 'Rahim').click();
  expect(await phone.takeOutput()).toMatchObject({
    kind: 'text',
    text: expect.stringContaining('৳900'),
  });
  await expect(phone.getText('Reminded today')).toBeVisible();
  await phone.goBack();
  await phone.restartApp();
  await openCollectFromHome(phone);

  await expect(collect.customerRows.filter({ hasText: 'Reminded today' })).toContainText('Rahim');
  expect(await pullLedger(account.api)).toEqual(initialLedger);
});

test('SMS and Call are offered only with a number, and use it', async ({ phone }) => {
  const collect = await openCollectFromHome(phone);

  await collect.getAction('sms', 'Rahim').click();
  expect(await phone.takeOutput()).toMatchObject({ kind: 'sms', phone: '+8801712345678' });
  await collect.getAction('call', 'Rahim').click();
  expect(await phone.takeOutput()).toEqual({ kind: 'call', phone: '+8801712345678' });

  await expect(collect.getAction('call', 'Karim')).toBeHidden();
});
