import type { QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import { ConfigError } from '../config';
import type { SecretHasher } from './secrets';
import { pepperFingerprint } from './tables';

/**
 * Binds a database to the first pepper used with it. Another pepper would reject every password,
 * and a development server would settle real payments.
 */
export async function assertPepperMatches(executor: QueryExecutor, secretHasher: SecretHasher) {
  const fingerprint = secretHasher.computeKeyedHash('fingerprint');
  await executor.insert(pepperFingerprint).values({ fingerprint }).onConflictDoNothing();
  const storedRow = getFirstRow(await executor.select().from(pepperFingerprint));
  if (storedRow.fingerprint !== fingerprint) {
    throw new ConfigError('The database at DATABASE_URL was set up with another SECRET_PEPPER.');
  }
}
