import { runAuditedAction } from '@server/support/auditedAction';
import { createSupportProgram } from '@server/support/commands';

/** Parses and runs a command line as `npm run support` does, at the test server's time. */
export async function runSupportCommand({ dependencies, clock }, ...commandLine) {
  let result;
  const program = createSupportProgram(async (invocation) => {
    result = await runAuditedAction(dependencies.database, invocation, clock.now());
  });
  await program.parseAsync([...commandLine, '--operator', 'salma'], { from: 'user' });
  return result;
}
