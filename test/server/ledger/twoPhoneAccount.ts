import { addCustomer, addEntry, openTestPhone, syncPhones } from '@test/support/ledger/testPhone';
import type { TestServer } from '@test/support/testServer';

/** An account on two phones that both have one synced customer. */
export async function createTwoPhoneAccount(server: TestServer) {
  const account = await server.createAccount();
  const phoneA = await openTestPhone(account);
  const customer = await addCustomer(phoneA);
  await syncPhones(phoneA);
  const phoneB = await openTestPhone(account);
  return { account, customer, phoneA, phoneB };
}

/** Phone A has a synced entry of `syncedPoisha` and a queued entry of `queuedPoisha`. */
export async function createPartlySyncedAccount(
  server: TestServer,
  { syncedPoisha, queuedPoisha }
) {
  const fixture = await createTwoPhoneAccount(server);
  await addEntry(fixture.phoneA, fixture.customer, syncedPoisha);
  await syncPhones(fixture.phoneA);
  await addEntry(fixture.phoneA, fixture.customer, queuedPoisha);
  return fixture;
}
