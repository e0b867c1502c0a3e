import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { installDefaultCatalog } from '../catalog/installDefaultCatalog';
import type { Database } from './database';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('./migrations', import.meta.url));

/** Applies pending migrations. An advisory lock serialises instances that start together. */
export async function migrateDatabase({ pool, executor }: Database): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await installDefaultCatalog(executor);
  } finally {
    // Destroying the connection releases the lock, also after an error.
    client.release(true);
  }
}
