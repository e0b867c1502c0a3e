import { addCustomer, openTestPhone, syncPhones } from '@test/support/ledger/testPhone';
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
