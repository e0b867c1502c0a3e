import { CommanderError } from 'commander';
import { loadEnvironment, parseDatabaseUrl } from '../config';
import { connectDatabase } from '../db/database';
import { RequestError } from '../http/errors';
import { createLogger } from '../http/logger';
import { assertDatabaseUsable, describeStartupError } from '../startupErrors';
import { type Invocation, runAuditedAction } from './auditedAction';
import { createSupportProgram } from './commands';

async function runInvocation(invocation: Invocation): Promise<void> {
  const database = connectDatabase(parseDatabaseUrl(loadEnvironment()), createLogger('error'));
  try {
    await assertDatabaseUsable(database);
    const result = await runAuditedAction(database, invocation, new Date());
    console.log(result.message);
    if (result.rows?.length) console.table(result.rows);
    if (result.isFailure) process.exitCode = 1;
  } finally {
    await database.pool.end();
  }
}

try {
  await createSupportProgram(runInvocation).parseAsync();
} catch (error) {
  if (error instanceof CommanderError) process.exit(error.exitCode);
  console.error(error instanceof RequestError ? error.message : describeStartupError(error));
  process.exitCode = 1;
}
