import { eq, inArray, sql } from 'drizzle-orm';
import { clearPushToken } from '../accounts/devices';
import { devices, users } from '../accounts/tables';
import type { QueryExecutor } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { callProvider } from '../providers/callProvider';
import { type PushMessage, type PushProvider, pushResultSchema } from '../providers/push';
import { renderNotification } from './renderNotification';
import { notifications } from './tables';

const BATCH_SIZE = 100;

/** Clears the flag before sending, so that no two instances push the same notification. */
async function claimNotificationIds(executor: QueryExecutor): Promise<string[]> {
  const pendingIds = executor
    .select({ id: notifications.id })
    .from(notifications)
    .where(sql`${notifications.pushPending}`)
    .orderBy(notifications.at)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  const rows = await executor
    .update(notifications)
    .set({ pushPending: false })
    .where(inArray(notifications.id, pendingIds))
    .returning({ id: notifications.id });
  return rows.map(({ id }) => id);
}

async function buildMessages(executor: QueryExecutor, ids: string[]): Promise<PushMessage[]> {
  const rows = await executor
    .select({
      notificationId: notifications.id,
      transactionId: notifications.transactionId,
      content: notifications.content,
      language: users.language,
      pushToken: devices.pushToken,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .innerJoin(devices, eq(devices.userId, notifications.userId))
    .where(inArray(notifications.id, ids));
  return rows.flatMap(({ content, language, pushToken, ...identifiers }) =>
    pushToken === null
      ? []
      : { ...identifiers, pushToken, ...renderNotification(content, language) }
  );
}

/** A failure is not retried: the notification is in the app's list either way. */
async function sendMessage(
  { database, logger }: ServerDependencies,
  provider: PushProvider,
  message: PushMessage
): Promise<void> {
  const result = await callProvider(logger, 'send push', pushResultSchema, (signal) =>
    provider.sendPush(message, signal)
  );
  if (result === 'invalidToken') await clearPushToken(database.executor, message.pushToken);
}

export async function sendPushMessages(dependencies: ServerDependencies, signal?: AbortSignal) {
  const { executor } = dependencies.database;
  const { push } = dependencies.providers;
  while (!signal?.aborted) {
    const ids = await claimNotificationIds(executor);
    if (ids.length === 0) return;
    // Claimed even with no provider, so that adding one later does not deliver a stale backlog.
    if (!push) continue;
    const messages = await buildMessages(executor, ids);
    await Promise.all(messages.map((message) => sendMessage(dependencies, push, message)));
  }
}
