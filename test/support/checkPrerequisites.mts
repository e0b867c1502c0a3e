import { createTemporaryDatabase } from '@dev/server/databases';
import { findChromium } from '../e2e/support/findChromium';

// Runs before the tests, so that a missing prerequisite is one line instead of a failure per file.
try {
  const database = await createTemporaryDatabase();
  await database.drop();
  findChromium();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
