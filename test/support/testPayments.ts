import { randomInt, randomUUID } from 'node:crypto';
import { getSuccessBody } from './apiClient';
import { fetchUser, generatePhone, type TestAccount } from './testAccounts';

type RequestFields = Record<string, unknown>;

/** Never ends in four equal digits, which select the bill stand-in's special results. */
export function generateBillAccount(suffix = '1234'): string {
  return `${randomInt(10_000_000, 100_000_000)}${suffix}`;
}

export function sendTopup({ api }: TestAccount, amount: number, key: string = randomUUID()) {
  return api.post('/wallet/topups', { amount }, { 'Idempotency-Key': key });
}

/** Tops up `amount` poisha through the checkout stand-in. Returns the top-up as first created. */
export async function fundWallet(account: TestAccount, amount: number) {
  const { transaction } = await getSuccessBody(sendTopup(account, amount));
  await getSuccessBody(
    account.api.post(`/dev/checkout/${transaction.reference}`, { outcome: 'success' })
  );
  return transaction;
}

/** By default, ৳100 to a new Grameenphone number. */
export function sendRecharge(
  { api, pin }: TestAccount,
  fields: RequestFields = {},
  key: string = randomUUID()
) {
  const body = { phone: generatePhone(), operator: 'grameenphone', amount: 100_00, pin, ...fields };
  return api.post('/recharges', body, { 'Idempotency-Key': key });
}

/** By default, fetches the bill of a new DESCO account. */
export function fetchBill({ api }: TestAccount, fields: RequestFields = {}) {
  const body = { biller: 'desco-postpaid', account: generateBillAccount(), ...fields };
  return api.post('/bills/fetch', body);
}

/** By default, ৳100 to a new account of a biller whose amount is typed. */
export function sendBillPayment(
  { api, pin }: TestAccount,
  fields: RequestFields = {},
  key: string = randomUUID()
) {
  const body = { biller: 'link3', account: generateBillAccount(), amount: 100_00, pin, ...fields };
  return api.post('/bills', body, { 'Idempotency-Key': key });
}

/** Makes a recharge for which the provider returns `outcome`, and returns its transaction. */
export async function createRecharge(
  account: TestAccount,
  outcome: 'success' | 'failed' | 'pending',
  fields: RequestFields = {}
) {
  const { phone = generatePhone() } = fields;
  await getSuccessBody(account.api.post('/dev/providers', { outcome, target: phone }));
  return (await getSuccessBody(sendRecharge(account, { ...fields, phone }))).transaction;
}

export async function fetchWalletBalance(account: TestAccount): Promise<number> {
  return (await fetchUser(account)).walletBalance;
}

export async function fetchTransaction({ api }: TestAccount, transactionId: string) {
  return (await getSuccessBody(api.get(`/transactions/${transactionId}`))).transaction;
}
