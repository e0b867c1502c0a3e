import { formatPhone } from '@domain/phone';
import { createLogger } from '@server/http/logger';
import { waitForShutdownSignal } from '@server/shutdown';
import { describeStartupError } from '@server/startupErrors';
import { program } from 'commander';
import { DEMO_ACCOUNTS, LARGE_ACCOUNT } from '../demoAccounts';
import { createTemporaryDatabase, ensureDevDatabase } from './databases';
import { seedDemoAccount } from './seedDemoAccount';
import { createSmsStandIn } from './smsStandIn';
import { startDevServer } from './startDevServer';

const DEFAULT_PORT = 3000;

const options = program
  .name('npm run dev:server --')
  .description('Serves the API on PORT, with stand-in providers and demo accounts.')
  .option('--host <address>', "this computer's LAN address, to connect from a phone", '127.0.0.1')
  .option('--large', 'also seed an account with 2,000 customers and 100,000 entries')
  .option('--no-seed', 'do not seed the demo accounts')
  .option('--temporary', 'use a new database and drop it on exit')
  .parse()
  .opts<{ host: string; large?: true; seed: boolean; temporary?: true }>();

const port = Number(process.env.PORT || DEFAULT_PORT);
// Installed first, so that Ctrl-C cannot leave a half-seeded account or a temporary database.
const shutdownSignal = waitForShutdownSignal();

async function serveUntilShutdown(databaseUrl: string): Promise<void> {
  const accounts = [
    ...(options.seed ? DEMO_ACCOUNTS : []),
    ...(options.large ? [LARGE_ACCOUNT] : []),
  ];
  const server = await startDevServer({
    databaseUrl,
    host: options.host,
    port,
    logger: createLogger('warn'),
    sms: createSmsStandIn(({ to, text }) => console.log(`SMS to ${formatPhone(to)}: ${text}`)),
    schedulesJobs: true,
    seedDatabase: (dependencies) =>
      Promise.all(accounts.map((account) => seedDemoAccount(dependencies, account))),
  });

  console.log(`API ready at ${server.url}`);
  for (const { description, phone, password, pin } of accounts) {
    console.log(`  ${description}: ${phone}, password ${password}, PIN ${pin}`);
  }
  // The support commands have no default address. The local server's URL contains no password.
  if (!process.env.DATABASE_URL) {
    console.log(`  Support commands: DATABASE_URL=${databaseUrl} npm run support`);
  }
  await shutdownSignal;
  await server.stop();
}

try {
  if (options.temporary) {
    const database = await createTemporaryDatabase();
    await serveUntilShutdown(database.url).finally(database.drop);
  } else {
    await serveUntilShutdown(await ensureDevDatabase());
  }
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}
