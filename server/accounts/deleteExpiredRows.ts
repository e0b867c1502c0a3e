import { SESSION_LIFETIME_MS } from '@domain/credentials';
import { addMilliseconds, DAY_MS } from '@domain/duration';
import { and, eq, exists, gt, lt, not } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ServerDependencies } from '../dependencies';
import { matchUnexpiredChallenges } from './challenges';
import { challenges, devices, sessions } from './tables';

const UNTRUSTED_DEVICE_RETENTION_MS = DAY_MS;
const REPLACED_SESSION_RETENTION_MS = 7 * DAY_MS;

/** A device's newest session is kept however old it is, so that it can be renewed. */
export async function deleteExpiredAccountRows({ database, clock }: ServerDependencies) {
  const { executor } = database;
  const now = clock.now();
  await executor.delete(challenges).where(not(matchUnexpiredChallenges(now)));

  const deviceCutoff = addMilliseconds(now, -UNTRUSTED_DEVICE_RETENTION_MS);
  await executor
    .delete(devices)
    .where(and(eq(devices.trusted, false), lt(devices.lastSeenAt, deviceCutoff)));

  const replacement = alias(sessions, 'replacement');
  const expiryCutoff = addMilliseconds(now, SESSION_LIFETIME_MS - REPLACED_SESSION_RETENTION_MS);
  const replacements = executor
    .select()
    .from(replacement)
    .where(
      and(
        eq(replacement.deviceId, sessions.deviceId),
        gt(replacement.expiresAt, sessions.expiresAt),
        lt(replacement.expiresAt, expiryCutoff)
      )
    );
  await executor.delete(sessions).where(and(lt(sessions.expiresAt, now), exists(replacements)));
}
