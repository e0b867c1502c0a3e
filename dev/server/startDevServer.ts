import { DAY_MS, SECOND_MS } from '@domain/duration';
import { assertPepperMatches } from '@server/accounts/assertPepperMatches';
import { createSecretHasher } from '@server/accounts/secrets';
import { createApp } from '@server/app';
import { startChangeListener } from '@server/changes/changeListener';
import { connectDatabase } from '@server/db/database';
import { migrateDatabase } from '@server/db/migrate';
import type { ServerDependencies, ServerSettings } from '@server/dependencies';
import { handleError } from '@server/http/errors';
import { startHttpServer } from '@server/http/httpServer';
import { createLogger } from '@server/http/logger';
import { createRouter } from '@server/http/router';
import { startScheduler } from '@server/jobs';
import { shutDownServer } from '@server/shutdown';
import { cors } from 'hono/cors';
import type { Logger } from 'pino';
import { createDevRoutes } from './devRoutes';
import { createMovableClock, type MovableClock } from './movableClock';
import { createPaymentStandIns } from './payments/standIns';
import { createSmsStandIn, type SmsStandIn } from './smsStandIn';

const DEV_SECRET_PEPPER = 'doel-khata-development-pepper-not-a-secret';

const DEV_SETTINGS: ServerSettings = {
  supportContact: { phone: '09600000000', email: 'support@doelkhata.example' },
  trustedProxyCount: 0,
  // Tests and benchmarks register every account from the loopback address.
  addressLimits: { authRequestsPerMinute: 100_000, codesPerHour: 100_000 },
};

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const allowLoopbackOrigins = cors({
  origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null),
  maxAge: DAY_MS / SECOND_MS,
});

export interface DevServerOptions {
  databaseUrl: string;
  host?: string;
  port?: number;
  logger?: Logger;
  clock?: MovableClock;
  sms?: SmsStandIn;
  /** Without the scheduler, jobs run only on `POST /dev/clock`. */
  schedulesJobs?: boolean;
  /** Runs before the server listens and before any job can touch the backdated rows. */
  seedDatabase?: (dependencies: ServerDependencies) => Promise<unknown>;
  /** Returns the dependencies to use instead of the defaults that it receives. */
  overrideDependencies?: (defaults: ServerDependencies) => Partial<ServerDependencies>;
}

/** Migrates the database and serves the real app, with stand-in providers and the dev controls. */
export async function startDevServer({
  databaseUrl,
  host = '127.0.0.1',
  port = 0,
  logger = createLogger('error'),
  clock = createMovableClock(),
  sms = createSmsStandIn(),
  schedulesJobs = false,
  seedDatabase,
  overrideDependencies,
}: DevServerOptions) {
  const database = connectDatabase(databaseUrl, logger);
  const secretHasher = createSecretHasher(DEV_SECRET_PEPPER);
  await migrateDatabase(database);
  await assertPepperMatches(database.executor, secretHasher);

  const getServerUrl = (): string => `http://${host}:${httpServer.port}`;
  const paymentStandIns = createPaymentStandIns({ clock, getServerUrl });
  const defaults: ServerDependencies = {
    database,
    changeListener: startChangeListener(databaseUrl, logger),
    clock,
    logger,
    secretHasher,
    providers: { sms, ...paymentStandIns.providers },
    settings: DEV_SETTINGS,
  };
  const dependencies = { ...defaults, ...overrideDependencies?.(defaults) };
  await seedDatabase?.(dependencies);

  const productApp = createApp(dependencies);
  const app = createRouter()
    .use(allowLoopbackOrigins, (context, next) => {
      context.set('dependencies', dependencies);
      return next();
    })
    .route('/', createDevRoutes(clock, sms))
    .route('/', paymentStandIns.routes)
    .all('*', (context) => productApp.fetch(context.req.raw, context.env))
    .onError(handleError);

  const httpServer = await startHttpServer(app, { host, port });
  const scheduler = schedulesJobs ? startScheduler(dependencies) : undefined;
  return {
    url: getServerUrl(),
    databaseUrl,
    dependencies,
    clock,
    sms,
    paymentStandIns,
    stop: () => shutDownServer(dependencies, httpServer, scheduler),
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
