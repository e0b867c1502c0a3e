import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { toPoisha } from '@domain/money';
import type { CustomerInput, EntryInput } from '@/services/ledger/changeBuilders';
import { type Network, ONLINE, type PhoneAccount, SimulatedPhone } from './SimulatedPhone';

const RETURNS_EMPTY_LEDGER: Network = async () => ({
  cursor: 'empty',
  hasMore: false,
  serverTime: new Date().toISOString(),
  customers: [],
  entries: [],
  rejected: [],
});

/** A phone that has not synced yet. It is disposed of when the test ends. */
export async function startNewPhone({ userId = randomUUID(), api }: Partial<PhoneAccount> = {}) {
  const phone = new SimulatedPhone({ userId, api });
  onTestFinished(() => phone.dispose());
  await phone.restart();
  return phone;
}

/** A phone that has restored the account's ledger. Without `api` it is empty and offline. */
export async function openTestPhone(account: Partial<PhoneAccount> = {}) {
  const phone = await startNewPhone(account);
  phone.network = account.api ? ONLINE : RETURNS_EMPTY_LEDGER;
  await syncPhones(phone);
  phone.network = ONLINE;
  return phone;
}

/** Syncs the phones one after another, and fails the test if a sync fails. */
export async function syncPhones(...phones: SimulatedPhone[]): Promise<void> {
  for (const { ledger } of phones) {
    await ledger.syncNow();
    expect(ledger.getStatus().syncErrorCode).toBeNull();
  }
}

export async function addCustomer({ ledger }: SimulatedPhone, fields: Partial<CustomerInput> = {}) {
  const customer = { id: ledger.createId(), name: 'Rahim', ...fields };
  await ledger.saveCustomer(customer);
  return customer;
}

/** A positive `signedPoisha` is a credit, and a negative one a payment. */
export async function addEntry(
  { ledger }: SimulatedPhone,
  customer: { id: string },
  signedPoisha: number,
  fields: Partial<EntryInput> = {}
) {
  const entry: EntryInput = {
    id: ledger.createId(),
    customerId: customer.id,
    type: signedPoisha > 0 ? 'credit' : 'payment',
    amount: toPoisha(Math.abs(signedPoisha)),
    date: ledger.getToday(),
    ...fields,
  };
  await ledger.saveEntry(entry);
  return entry;
}

export async function getBalance({ ledger }: SimulatedPhone, customer: { id: string }) {
  return (await ledger.findCustomer(customer.id))?.balance;
}

export async function getTimeline({ ledger }: SimulatedPhone, customer: { id: string }) {
  return (await ledger.listTimeline({ customerId: customer.id, limit: 1000 })).items;
}
