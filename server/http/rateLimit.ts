import { addMilliseconds, countSecondsUntil } from '@domain/duration';
import { eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from './errors';
import { rateLimits } from './tables';

interface RateLimit {
  name: string;
  /** Whose requests are counted: a phone number, an address or a user id. */
  subject: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one request in a sliding window shared by all instances, or throws `rate_limited`. */
export async function consumeRateLimit(
  { database, clock, secretHasher }: ServerDependencies,
  { name, subject, maxCount, windowMs }: RateLimit,
  executor: QueryExecutor = database.executor
): Promise<void> {
  const now = clock.now();
  const key = secretHasher.computeKeyedHash(`${name}:${subject}`);
  const unexpiredTimes = sql`array(
    select expiry_time from unnest(${rateLimits.expiryTimes}) as expiry_time
    where expiry_time > ${now.toISOString()})`;

  const { rowCount } = await executor
    .insert(rateLimits)
    .values({ key, expiryTimes: [addMilliseconds(now, windowMs)] })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: { expiryTimes: sql`${unexpiredTimes} || excluded.expiry_times` },
      setWhere: sql`cardinality(${unexpiredTimes}) < ${maxCount}`,
    });
  if (rowCount === 1) return;

  const [limit] = await executor.select().from(rateLimits).where(eq(rateLimits.key, key));
  const nextExpiryTime = limit?.expiryTimes.find((expiryTime) => expiryTime > now) ?? now;
  throw new RequestError('rate_limited', `The ${name} limit of ${maxCount} is reached`, {
    retryAfterSeconds: countSecondsUntil(nextExpiryTime, now),
  });
}

export async function deleteExpiredRateLimits({ database, clock }: ServerDependencies) {
  await database.executor
    .delete(rateLimits)
    .where(sql`${clock.now().toISOString()} >= all(${rateLimits.expiryTimes})`);
}
