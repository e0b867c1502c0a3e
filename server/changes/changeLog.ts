import { CHANGE_TOPICS, type ChangesResponse, type ChangeTopic } from '@domain/contracts/changes';
import { MINUTE_MS, SECOND_MS } from '@domain/duration';
import { lt, sql } from 'drizzle-orm';
import type { Session } from '../accounts/authentication';
import type { SecretHasher } from '../accounts/secrets';
import { getFirstRow } from '../db/rows';
import type { ServerDependencies } from '../dependencies';
import { changeEvents } from './tables';

const CURSOR_LIFETIME_MS = 10 * MINUTE_MS;
/** Longer than a cursor lives, because `createdAt` is the start of the publishing transaction. */
const EVENT_RETENTION_MS = 2 * CURSOR_LIFETIME_MS;
const SEPARATOR = '~';

/**
 * A cursor is a PostgreSQL snapshot, and an event is new if that snapshot could not see it. Unlike
 * a sequence or a timestamp, this does not depend on the order in which transactions commit.
 */
type ChangeCursor = { snapshot: string; databaseTimeMs: number };

/** Signed, so that only a snapshot that PostgreSQL produced is ever sent back to it. */
function encodeCursor(secretHasher: SecretHasher, { snapshot, databaseTimeMs }: ChangeCursor) {
  const signature = secretHasher.computeKeyedHash(`changes:${snapshot}:${databaseTimeMs}`);
  return [snapshot, databaseTimeMs, signature].join(SEPARATOR);
}

function decodeCursor(secretHasher: SecretHasher, text = ''): ChangeCursor | null {
  const [snapshot = '', databaseTimeMs] = text.split(SEPARATOR);
  const cursor = { snapshot, databaseTimeMs: Number(databaseTimeMs) };
  return encodeCursor(secretHasher, cursor) === text ? cursor : null;
}

/** A snapshot's text is `xmin:xmax:xip_list`. */
function getNextXid({ snapshot }: ChangeCursor): number {
  return Number(snapshot.split(':')[1]);
}

/** A cursor from before a database restore is ahead of the database and would hide new events. */
function isCursorUsable(previousCursor: ChangeCursor, currentState: ChangeCursor): boolean {
  const ageMs = currentState.databaseTimeMs - previousCursor.databaseTimeMs;
  return ageMs < CURSOR_LIFETIME_MS && getNextXid(previousCursor) <= getNextXid(currentState);
}

/** The topics changed since `cursorText`, or all of them if it is missing, invalid or expired. */
export async function readChanges(
  { database, secretHasher }: ServerDependencies,
  { userId, deviceId }: Session,
  cursorText: string | undefined
): Promise<ChangesResponse> {
  const previousCursor = decodeCursor(secretHasher, cursorText);
  const previousSnapshot = sql`${previousCursor?.snapshot ?? null}::pg_snapshot`;
  const { rows } = await database.executor.execute<ChangeCursor & { topics: ChangeTopic[] }>(sql`
    select pg_current_snapshot()::text as "snapshot",
      round(extract(epoch from now()) * 1000)::float8 as "databaseTimeMs",
      array(
        select distinct unnest(${changeEvents.topics}) from ${changeEvents}
        where ${changeEvents.userId} = ${userId}
          and ${changeEvents.sourceDeviceId} is distinct from ${deviceId}
          and ${changeEvents.xid} >= pg_snapshot_xmin(${previousSnapshot})
          and not pg_visible_in_snapshot(${changeEvents.xid}, ${previousSnapshot})
      ) as "topics"`);
  const currentState = getFirstRow(rows);
  const hasUsableCursor = previousCursor !== null && isCursorUsable(previousCursor, currentState);

  return {
    cursor: encodeCursor(secretHasher, currentState),
    topics: CHANGE_TOPICS.filter(
      (topic) => !hasUsableCursor || currentState.topics.includes(topic)
    ),
  };
}

export async function deleteExpiredChanges({ database }: ServerDependencies): Promise<void> {
  const cutoff = sql`now() - make_interval(secs => ${EVENT_RETENTION_MS / SECOND_MS})`;
  await database.executor.delete(changeEvents).where(lt(changeEvents.createdAt, cutoff));
}
