import type { TrustedDevice } from '@domain/contracts/accounts';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { publishChange } from '../changes/publishChange';
import type { QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from '../http/errors';
import type { AccountDevice } from './activity';
import type { Session } from './authentication';
import { challenges, type DeviceRow, devices, type UserRow } from './tables';
import { lockSessionUser } from './users';

export async function isDeviceTrusted(executor: QueryExecutor, userId: string, keyHash: string) {
  const [device] = await executor
    .select({ trusted: devices.trusted })
    .from(devices)
    .where(and(eq(devices.userId, userId), eq(devices.keyHash, keyHash)));
  return device?.trusted ?? false;
}

export async function upsertDevice(
  executor: QueryExecutor,
  device: Pick<DeviceRow, 'userId' | 'keyHash' | 'label' | 'trusted'>,
  now: Date
): Promise<AccountDevice> {
  const rows = await executor
    .insert(devices)
    .values({ ...device, lastSeenAt: now, createdAt: now })
    .onConflictDoUpdate({
      target: [devices.userId, devices.keyHash],
      set: { label: device.label, trusted: device.trusted, lastSeenAt: now },
    })
    .returning({ userId: devices.userId, deviceId: devices.id, deviceLabel: devices.label });
  return getFirstRow(rows);
}

/** The current device first, then the most recently seen. */
export async function listTrustedDevices(
  executor: QueryExecutor,
  session: Session
): Promise<TrustedDevice[]> {
  const rows = await executor
    .select()
    .from(devices)
    .where(and(eq(devices.userId, session.userId), eq(devices.trusted, true)))
    .orderBy(desc(eq(devices.id, session.deviceId)), desc(devices.lastSeenAt));
  return rows.map(({ id, label, trusted, lastSeenAt, createdAt }) => ({
    id,
    label,
    trusted,
    current: id === session.deviceId,
    lastSeenAt: lastSeenAt.toISOString(),
    createdAt: createdAt.toISOString(),
  }));
}

/**
 * Deletes the device `deviceId`, or every device of the account if it is omitted, with its
 * sessions and open challenges. Returns the number deleted. Requires the user's lock.
 */
export async function deleteDevices(executor: QueryExecutor, user: UserRow, deviceId?: string) {
  const deletedDevices = await executor
    .delete(devices)
    .where(
      and(
        eq(devices.userId, user.id),
        deviceId === undefined ? undefined : eq(devices.id, deviceId)
      )
    )
    .returning({ keyHash: devices.keyHash });
  const keyHashes = deletedDevices.map(({ keyHash }) => keyHash);
  await executor
    .delete(challenges)
    .where(and(eq(challenges.phone, user.phone), inArray(challenges.deviceKeyHash, keyHashes)));
  await publishChange(executor, user.id, 'notifications');
  return deletedDevices.length;
}

export function removeDevice({ database }: ServerDependencies, session: Session, deviceId: string) {
  return database.runTransaction(async (executor) => {
    const user = await lockSessionUser(executor, session);
    const deletedCount = await deleteDevices(executor, user, deviceId);
    if (deletedCount === 0) throw new RequestError('not_found', 'Unknown device id');
  });
}

export async function clearPushToken(executor: QueryExecutor, pushToken: string): Promise<void> {
  await executor.update(devices).set({ pushToken: null }).where(eq(devices.pushToken, pushToken));
}

export async function setPushToken(
  { database }: ServerDependencies,
  session: Session,
  pushToken: string | null
): Promise<void> {
  // After an offline sign-out, the phone's token is still stored under its previous account.
  if (pushToken !== null) await clearPushToken(database.executor, pushToken);
  await database.runTransaction(async (executor) => {
    await lockSessionUser(executor, session);
    await executor.update(devices).set({ pushToken }).where(eq(devices.id, session.deviceId));
  });
}
