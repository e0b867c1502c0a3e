import { MINUTE_MS } from '@domain/duration';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from '../http/errors';
import { devices, revokedSessions, sessions, users } from './tables';

const LAST_SEEN_RESOLUTION_MS = 5 * MINUTE_MS;

const getSessionQuery = definePreparedQuery((executor) =>
  executor
    .select({
      tokenHash: sessions.tokenHash,
      expiresAt: sessions.expiresAt,
      deviceId: devices.id,
      deviceKeyHash: devices.keyHash,
      deviceLabel: devices.label,
      lastSeenAt: devices.lastSeenAt,
      userId: users.id,
      language: users.language,
    })
    .from(sessions)
    .innerJoin(devices, eq(devices.id, sessions.deviceId))
    .innerJoin(users, eq(users.id, devices.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('get_session')
);

/** Returns the session even if it has expired. Throws `unauthorized` if there is none. */
export async function getSession(executor: QueryExecutor, tokenHash: string) {
  const [session] = await getSessionQuery(executor).execute({ tokenHash });
  if (session) return session;

  const revocationCount = await executor.$count(
    revokedSessions,
    eq(revokedSessions.tokenHash, tokenHash)
  );
  const reason = revocationCount > 0 ? 'revoked' : 'unknown';
  throw new RequestError('unauthorized', `The token is ${reason}`, { reason });
}

export type Session = Awaited<ReturnType<typeof getSession>>;

export async function authenticateSession(
  { database, clock }: ServerDependencies,
  tokenHash: string
): Promise<Session> {
  const session = await getSession(database.executor, tokenHash);
  const now = clock.now();
  if (session.expiresAt <= now) throw new RequestError('session_expired', 'The token has expired');

  if (now.getTime() - session.lastSeenAt.getTime() >= LAST_SEEN_RESOLUTION_MS) {
    await database.executor
      .update(devices)
      .set({ lastSeenAt: now })
      .where(eq(devices.id, session.deviceId));
  }
  return session;
}
