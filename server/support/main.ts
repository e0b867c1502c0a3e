import { CommanderError } from 'commander';
import { ConfigError, loadEnvironment, parseDatabaseUrl } from '../config';
import { connectDatabase } from '../db/database';
import { RequestError } from '../http/errors';
import { createLogger } from '../http/logger';
import { type Invocation, runAuditedAction } from './auditedAction';
import { createSupportProgram } from './commands';

async function runAndPrint(invocation: Invocation): Promise<void> {
  const database = connectDatabase(parseDatabaseUrl(loadEnvironment()), createLogger('error'));
  try {
    const result = await runAuditedAction(database, invocation, new Date());
    console.log(result.message);
    if (result.rows?.length) console.table(result.rows);
    if (result.needsAttention) process.exitCode = 1;
  } finally {
    await database.pool.end();
  }
}

try {
  await createSupportProgram(runAndPrint).parseAsync();
} catch (error) {
  if (error instanceof CommanderError) process.exit(error.exitCode);
  const isExpected = error instanceof RequestError || error instanceof ConfigError;
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
}
