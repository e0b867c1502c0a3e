import { createTemporaryDatabase } from '@dev/server/databases';
import { type DevServer, type DevServerOptions, startDevServer } from '@dev/server/startDevServer';
import { createApiClient, getSuccessBody } from './apiClient';
import {
  type AccountOptions,
  createAccount,
  generateDevice,
  signIn,
  type TestAccount,
} from './testAccounts';

export type TestServerOptions = Omit<DevServerOptions, 'databaseUrl'>;

/** Serves the app over HTTP on a free port, with a temporary database that `stop` drops. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = await createTemporaryDatabase();
  const server = await startDevServer({ ...options, databaseUrl: database.url }).catch(
    async (error) => {
      await database.drop();
      throw error;
    }
  );
  const api = createApiClient(server.url);
  const instances: DevServer[] = [server];

  return {
    ...server,
    /** Sends no token. */
    api,
    createAccount: (accountOptions?: AccountOptions) => createAccount(server.url, accountOptions),
    /** The same account on a new trusted device. */
    addDevice: (account: TestAccount, label = 'Second phone') =>
      signIn(server.url, account, generateDevice(label)),
    /** The same account and device with a new session. */
    signIn: (account: TestAccount) => signIn(server.url, account),
    /** Moves the clock, then runs the scheduled jobs. */
    advanceClock: (advanceMs: number) => getSuccessBody(api.post('/dev/clock', { advanceMs })),
    async queryRows(statement: string, values: unknown[] = []) {
      return (await server.dependencies.database.pool.query(statement, values)).rows;
    },
    /** Another instance with its own connections and the same database, clock and providers. */
    async addInstance() {
      const { providers, secretHasher, settings, logger } = server.dependencies;
      const instance = await startDevServer({
        databaseUrl: database.url,
        clock: server.clock,
        sms: server.sms,
        logger,
        overrideDependencies: () => ({ providers, secretHasher, settings }),
      });
      instances.push(instance);
      return instance;
    },
    async stop() {
      await Promise.all(instances.map((instance) => instance.stop())).finally(database.drop);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
