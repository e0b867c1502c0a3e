import type { ActivityEventType } from '@domain/contracts/accounts';
import type { NotificationContent } from '@domain/contracts/notifications';
import type { QueryExecutor } from '../db/database';
import { createNotification } from '../notifications/createNotification';
import { activityEvents } from './tables';

export interface AccountDevice {
  userId: string;
  deviceId: string;
  deviceLabel: string;
}

/** Adds the event to History and, unless it is a routine sign-in, notifies the account. */
export async function recordActivity(
  executor: QueryExecutor,
  { userId, deviceId, deviceLabel }: AccountDevice,
  type: ActivityEventType,
  at: Date
): Promise<void> {
  await executor.insert(activityEvents).values({ userId, deviceId, deviceLabel, type, at });
  if (type === 'signIn') return;

  const content: NotificationContent =
    type === 'newDevice' ? { kind: type, params: { deviceLabel } } : { kind: type, params: {} };
  await createNotification(executor, { userId, content, at });
}
