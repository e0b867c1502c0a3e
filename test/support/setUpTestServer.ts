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
