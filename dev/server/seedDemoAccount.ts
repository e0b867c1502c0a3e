import { randomUUID } from 'node:crypto';
import type { ProfileUpdate } from '@domain/contracts/accounts';
import { accountPhoneSchema } from '@domain/contracts/common';
import { DAY_MS } from '@domain/duration';
import { getSession } from '@server/accounts/authentication';
import { setPin } from '@server/accounts/changeCredentials';
import { updateProfile } from '@server/accounts/profile';
import { hashToken } from '@server/accounts/secrets';
import { signInWithCode, startRegistration } from '@server/accounts/signIn';
import { findUserByPhone } from '@server/accounts/users';
import type { ServerDependencies } from '@server/dependencies';
import { markAllNotificationsRead } from '@server/notifications/inbox';
import type { DemoAccount } from '../demoAccounts';
import { LARGE_LEDGER, seedGeneratedLedger } from './ledger/generatedLedger';
import { seedGrocerLedger } from './ledger/grocerLedger';
import { createMovableClock } from './movableClock';
import { seedPayments } from './payments/seedPayments';
import { createSmsStandIn } from './smsStandIn';

const ACCOUNT_AGE_MS = 190 * DAY_MS;

const PROFILES: Record<DemoAccount['id'], ProfileUpdate> = {
  grocer: { shopName: 'Mayer Doa Store', paymentInstructions: 'bKash / Nagad 01711-000001' },
  individual: {},
  large: { shopName: 'Rahman Traders' },
};

async function registerAccount(baseDependencies: ServerDependencies, account: DemoAccount) {
  const { phone, name, password, pin } = account;
  const sms = createSmsStandIn();
  const clock = createMovableClock();
  clock.advance(-ACCOUNT_AGE_MS);
  const providers = { ...baseDependencies.providers, sms };
  const dependencies = { ...baseDependencies, clock, providers };

  const { challengeId } = await startRegistration(
    dependencies,
    { phone, name, password, device: { key: randomUUID(), label: 'Samsung Galaxy A15' } },
    { address: '127.0.0.1', language: 'en' }
  );
  const code = sms.getLatestCode(phone);
  const { token } = await signInWithCode(dependencies, { challengeId, code });
  const session = await getSession(dependencies.database.executor, hashToken(token));
  await setPin(dependencies, session, { password, pin });
  await updateProfile(dependencies, session, PROFILES[account.id]);
  return session;
}

async function seedHistory(dependencies: ServerDependencies, userId: string, { id }: DemoAccount) {
  if (id === 'large') {
    await seedGeneratedLedger(dependencies, userId, LARGE_LEDGER);
    return;
  }
  if (id === 'grocer') await seedGrocerLedger(dependencies, userId);
  await seedPayments(dependencies, userId, id);
}

/** Creates the account and its history through the product's own code, unless it exists. */
export async function seedDemoAccount(dependencies: ServerDependencies, account: DemoAccount) {
  const phone = accountPhoneSchema.parse(account.phone);
  if (await findUserByPhone(dependencies.database.executor, phone)) return;

  const session = await registerAccount(dependencies, { ...account, phone });
  await seedHistory(dependencies, session.userId, account);
  await markAllNotificationsRead(dependencies.database.executor, session);
}
