import { assertPepperMatches } from './accounts/assertPepperMatches';
import { createSecretHasher } from './accounts/secrets';
import { createApp } from './app';
import { startChangeListener } from './changes/changeListener';
import { loadEnvironment, parseServerConfig } from './config';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import type { ServerDependencies } from './dependencies';
import { startHttpServer } from './http/httpServer';
import { createLogger } from './http/logger';
import { startScheduler } from './jobs';
import { loadProviders } from './loadProviders';
import { shutDownServer, waitForShutdownSignal } from './shutdown';
import { assertDatabaseUsable, describeStartupError } from './startupErrors';

async function serveUntilShutdown(): Promise<void> {
  const config = parseServerConfig(loadEnvironment());
  const logger = createLogger(config.logLevel);
  const providers = await loadProviders(config.providersModule, logger);
  const database = connectDatabase(config.databaseUrl, logger);
  const secretHasher = createSecretHasher(config.secretPepper);
  await assertDatabaseUsable(database);
  await migrateDatabase(database);
  await assertPepperMatches(database.executor, secretHasher);

  const dependencies: ServerDependencies = {
    database,
    changeListener: startChangeListener(config.databaseUrl, logger),
    clock: { now: () => new Date() },
    logger,
    secretHasher,
    providers,
    settings: config.settings,
  };
  const shutdownSignal = waitForShutdownSignal();
  const httpServer = await startHttpServer(createApp(dependencies), config.listenOptions);
  const scheduler = startScheduler(dependencies);
  logger.info({ port: httpServer.port }, 'Server listening');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  await shutDownServer(dependencies, httpServer, scheduler);
}

try {
  await serveUntilShutdown();
} catch (error) {
  console.error(describeStartupError(error));
  process.exitCode = 1;
}
// A provider adapter may hold sockets or timers that would keep the process alive.
process.exit();
