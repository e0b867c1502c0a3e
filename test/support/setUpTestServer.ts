import { beforeAll } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** One server and database for the calling test file. The result is populated in `beforeAll`. */
export function setUpTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
    return server.stop;
  });
  return server;
}

/** Replaces Argon2id with the keyed hash, for tests that do not depend on the hash or its cost. */
export const FAST_HASHING: TestServerOptions = {
  overrideDependencies: ({ secretHasher: { computeKeyedHash } }) => ({
    secretHasher: {
      computeKeyedHash,
      hashSecret: async (secret) => computeKeyedHash(secret),
      verifySecret: async (secretHash, secret) => secretHash === computeKeyedHash(secret),
    },
  }),
};
