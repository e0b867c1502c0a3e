import { DELETION_DEADLINE_DAYS, type User } from '@domain/contracts/accounts';
import { addMilliseconds, DAY_MS } from '@domain/duration';
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import { RequestError } from '../http/errors';
import { createWallet, getWalletBalance } from '../wallet/wallets';
import { getSession, type Session } from './authentication';
import { createAttemptCounters, isPinDisabled } from './credentialAttempts';
import { getPaymentBlock } from './paymentBlock';
import { type UserRow, users } from './tables';

type NewUser = Pick<UserRow, 'phone' | 'name' | 'language' | 'passwordHash'>;

function selectUsers(executor: QueryExecutor, condition: SQL) {
  return executor
    .select()
    .from(users)
    .where(and(condition, isNull(users.deletedAt)));
}

export async function findUserByPhone(executor: QueryExecutor, phone: string) {
  const [user] = await selectUsers(executor, eq(users.phone, phone));
  return user;
}

/** False for an unknown id, so that restoring an old backup never makes a phone erase its queue. */
export async function isUserDeleted(executor: QueryExecutor, userId: string): Promise<boolean> {
  return (await executor.$count(users, and(eq(users.id, userId), isNotNull(users.deletedAt)))) > 0;
}

/**
 * Serialises changes to an account's credentials, devices, sessions and challenges. Take it before
 * any other lock. `no key update` does not block inserts that reference the user.
 */
export async function lockUserByPhone(executor: QueryExecutor, phone: string) {
  const [user] = await selectUsers(executor, eq(users.phone, phone)).for('no key update');
  return user;
}

/** Takes the same lock, then throws `unauthorized` if the session was revoked in the meantime. */
export async function lockSessionUser(executor: QueryExecutor, session: Session) {
  const rows = await selectUsers(executor, eq(users.id, session.userId)).for('no key update');
  await getSession(executor, session.tokenHash);
  return getFirstRow(rows);
}

export function createPhoneTakenError(): RequestError {
  return new RequestError('phone_taken', 'The phone number already has an account');
}

export async function createUser(executor: QueryExecutor, newUser: NewUser, now: Date) {
  const [user] = await executor
    .insert(users)
    .values({ ...newUser, passwordChangedAt: now, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!user) throw createPhoneTakenError();
  await createAttemptCounters(executor, user.id, now);
  await createWallet(executor, user.id);
  return user;
}

export async function updateUser(
  executor: QueryExecutor,
  userId: string,
  changes: Partial<typeof users.$inferInsert>
): Promise<void> {
  await executor.update(users).set(changes).where(eq(users.id, userId));
}

/** The account as the API returns it. */
export async function getUser(executor: QueryExecutor, userId: string, now: Date): Promise<User> {
  const user = getFirstRow(await executor.select().from(users).where(eq(users.id, userId)));
  const deletionDeadline =
    user.deletionRequestedAt &&
    addMilliseconds(user.deletionRequestedAt, DELETION_DEADLINE_DAYS * DAY_MS);
  return {
    id: user.id,
    phone: user.phone,
    name: user.name,
    language: user.language,
    shopName: user.shopName,
    paymentInstructions: user.paymentInstructions,
    passwordSet: user.passwordHash !== '',
    pinSet: user.pinHash !== null,
    pinDisabled: await isPinDisabled(executor, userId),
    passwordChangedAt: user.passwordChangedAt.toISOString(),
    pinChangedAt: user.pinChangedAt?.toISOString() ?? null,
    walletBalance: await getWalletBalance(executor, userId),
    status: user.status,
    paymentBlock: getPaymentBlock(user, now),
    deletionDeadline: deletionDeadline?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}
