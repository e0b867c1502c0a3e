import { randomUUID } from 'node:crypto';
import { toDhakaDate } from '@domain/dates';
import { getSuccessBody } from './apiClient';
import { type AccountOptions, generatePhone } from './testAccounts';
import { fundWallet, sendBillPayment, sendRecharge } from './testPayments';
import type { TestServer } from './testServer';

/** An account with each kind of record. `personalValues` lists its names, numbers and notes. */
export async function createPopulatedAccount(server: TestServer, options?: AccountOptions) {
  const marker = `private-${randomUUID().slice(0, 8)}`;
  const account = await server.createAccount({ name: `Owner ${marker}`, ...options });
  const { api } = account;
  const now = server.clock.now();
  const version = { deleted: false, updatedAt: now.toISOString() };
  const customer = {
    id: randomUUID(),
    name: marker,
    phone: generatePhone(),
    note: marker,
    ...version,
  };
  const entry = {
    id: randomUUID(),
    customerId: customer.id,
    type: 'credit',
    amount: 700_00,
    date: toDhakaDate(now),
    note: marker,
    createdAt: now.toISOString(),
    ...version,
  };

  await server.addDevice(account, marker);
  await getSuccessBody(api.patch('/account', { shopName: marker, paymentInstructions: marker }));
  await getSuccessBody(api.put('/account/push-token', { pushToken: marker }));
  await getSuccessBody(
    api.post('/sync/ledger', { cursor: null, customers: [customer], entries: [entry] })
  );
  await fundWallet(account, 25_000_00);
  const rechargeKey = randomUUID();
  const { transaction: recharge } = await getSuccessBody(
    sendRecharge(account, { customerId: customer.id }, rechargeKey)
  );
  const { transaction: bill } = await getSuccessBody(
    sendBillPayment(account, { biller: 'desco-prepaid', amount: 900_00 })
  );
  const { payee } = await getSuccessBody(
    api.post('/payees', {
      kind: 'recharge',
      target: generatePhone(),
      operatorOrBiller: 'robi',
      nickname: marker,
    })
  );
  const [notification] = (await getSuccessBody(api.get('/notifications'))).items;
  const [, secondDevice] = (await getSuccessBody(api.get('/devices'))).items;

  const phones = [account.phone, customer.phone, recharge.target, payee.target];
  const subscriberNumbers = phones.map((phone) => phone.slice('+880'.length));
  return {
    ...account,
    customer,
    entry,
    recharge,
    rechargeKey,
    payee,
    notification,
    secondDevice,
    personalValues: [marker, ...subscriberNumbers, bill.target, ...bill.meterTokens],
  };
}

export function findOccurrences(text: string, values: string[]): string[] {
  return values.filter((value) => text.includes(value));
}
