import { billerListSchema } from '@domain/contracts/paymentCatalog';
import { detectOperator } from '@domain/operatorDetection';
import { migrateDatabase } from '@server/db/migrate';
import { setUpPaymentTests } from '@test/support/setUpPaymentTests';
import { sendBillPayment, sendRecharge } from '@test/support/testPayments';
import { beforeEach, expect, test } from 'vitest';

const { server, createFundedAccount } = setUpPaymentTests();
let account;

beforeEach(async () => {
  account = await createFundedAccount();
});

const listItems = async (path) => (await account.api.get(path)).body.items;

test('the served prefixes detect the operators of 013 to 019', async () => {
  const operators = await listItems('/operators');

  const names = [3, 4, 5, 6, 7, 8, 9].map((digit) => detectOperator(`01${digit}9`, operators).name);

  expect(names).toEqual([
    'Grameenphone',
    'Banglalink',
    'Teletalk',
    'Airtel',
    'Grameenphone',
    'Robi',
    'Banglalink',
  ]);
});

test('billers are served in category order', async () => {
  const { items } = billerListSchema.parse({ items: await listItems('/billers') });

  expect([...new Set(items.map(({ category }) => category))]).toEqual([
    'electricity',
    'gas',
    'water',
    'internet',
  ]);
});

test.each([
  ['operators', sendRecharge, 'unknown_operator'],
  ['billers', sendBillPayment, 'unknown_biller'],
])('inactive %s are neither listed nor paid', async (table, sendPayment, expectedCode) => {
  await server.queryRows(`update ${table} set active = false`);

  expect(await listItems(`/${table}`)).toEqual([]);
  expect((await sendPayment(account)).errorCode).toBe(expectedCode);
});

test("a deployer's edits and deletions survive a restart", async () => {
  await server.queryRows("delete from operators where code <> 'robi'");
  await server.queryRows('update operators set min_amount = 20');

  await migrateDatabase(server.dependencies.database);

  expect(await listItems('/operators')).toMatchObject([{ code: 'robi', minAmount: 20_00 }]);
});
