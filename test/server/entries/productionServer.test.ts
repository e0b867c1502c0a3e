import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import https from 'node:https';
import { join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { createTemporaryDatabase } from '@dev/server/databases';
import { createApiClient } from '@test/support/apiClient';
import { sendRegistration } from '@test/support/testAccounts';
import { generate as generateCertificate } from 'selfsigned';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { startNodeProcess } from './nodeProcess';

// Inside the repository, so that the build resolves its packages from node_modules.
const BUILD_DIRECTORY = resolve('.cache', `server-build-${randomUUID()}`);
let database;

beforeAll(async () => {
  await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    'scripts/buildServer.mts',
    BUILD_DIRECTORY,
  ]);
  database = await createTemporaryDatabase();
  return () => Promise.all([database.drop(), rm(BUILD_DIRECTORY, { recursive: true })]);
});

function runBuild(nodeArguments, settings = {}) {
  const defaults = {
    DATABASE_URL: database.url,
    SECRET_PEPPER: 'a-pepper-that-is-long-enough-for-the-test',
    PROVIDERS_MODULE: resolve(import.meta.dirname, 'providersModule.mjs'),
    SUPPORT_PHONE: '16000',
    TRUSTED_PROXY_COUNT: '1',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    TLS_CERT_FILE: '',
    TLS_KEY_FILE: '',
  };
  return startNodeProcess(nodeArguments, { ...defaults, ...settings }, BUILD_DIRECTORY);
}

async function startServer(settings = {}) {
  const server = runBuild(['main.mjs'], settings);
  const port = await server.waitForOutput(/"port":(\d+),"msg":"Server listening"/);
  return { ...server, port, api: createApiClient(`http://127.0.0.1:${port}`) };
}

const waitForCode = (server) => server.waitForOutput(/"code":"(\d+)"/);

test.each(['main', 'support'])('%s.mjs is built from server/ and domain/ alone', async (name) => {
  const { sources } = JSON.parse(await readFile(join(BUILD_DIRECTORY, `${name}.mjs.map`), 'utf8'));
  const topDirectories = sources.map(
    (path) => relative('.', resolve(BUILD_DIRECTORY, path)).split('/')[0]
  );
  expect(new Set(topDirectories)).toEqual(new Set(['server', 'domain']));
});

test('instances that start together on an empty database share one registration', async () => {
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(emptyDatabase.drop);
  const [firstInstance, secondInstance, thirdInstance] = await Promise.all(
    Array.from({ length: 3 }, () => startServer({ DATABASE_URL: emptyDatabase.url }))
  );

  const { challengeId } = (await sendRegistration(firstInstance.api)).body;
  const code = await waitForCode(firstInstance);
  const { token } = (await secondInstance.api.post('/auth/otp/verify', { challengeId, code })).body;
  const { body } = await thirdInstance.api.get('/account', { Authorization: `Bearer ${token}` });
  expect(body).toMatchObject({ name: 'Rahim', walletBalance: 0 });
});

test('it does not serve the dev controls', async () => {
  const { api } = await startServer();
  expect((await api.get('/dev/sms')).status).toBe(404);
});

test('it sends no CORS headers', async () => {
  const { api } = await startServer();
  const response = await api.get('/health', { Origin: 'http://localhost:8081' });
  expect(response.headers.has('Access-Control-Allow-Origin')).toBe(false);
});

test('SIGTERM lets a request finish and exits with status 0', async () => {
  const server = await startServer();
  const registration = sendRegistration(server.api);
  await waitForCode(server);
  const exit = server.stop();
  expect((await registration).status).toBe(200);
  expect((await exit).exitCode).toBe(0);
});

test('it serves HTTPS with its own certificate', async () => {
  const { cert, private: key } = await generateCertificate(
    [{ name: 'commonName', value: 'localhost' }],
    { algorithm: 'sha256' }
  );
  await writeFile(join(BUILD_DIRECTORY, 'cert.pem'), cert);
  await writeFile(join(BUILD_DIRECTORY, 'key.pem'), key);
  const { port } = await startServer({
    TLS_CERT_FILE: 'cert.pem',
    TLS_KEY_FILE: 'key.pem',
    TRUSTED_PROXY_COUNT: '',
  });

  const request = https.get({
    host: '127.0.0.1',
    servername: 'localhost',
    port,
    path: '/health',
    ca: cert,
  });
  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(200);
});

test('it fails to start without TLS or a declared proxy', async () => {
  expect(await runBuild(['main.mjs'], { TRUSTED_PROXY_COUNT: '' }).exit).toEqual({
    exitCode: 1,
    output: expect.stringContaining('TLS_CERT_FILE: Required'),
  });
});

test('it fails to start with an incomplete provider adapter', async () => {
  await writeFile(
    join(BUILD_DIRECTORY, 'incomplete.mjs'),
    'export const createProviders = () => ({ sms: {} });'
  );
  expect(await runBuild(['main.mjs'], { PROVIDERS_MODULE: 'incomplete.mjs' }).exit).toEqual({
    exitCode: 1,
    output: expect.stringContaining('sms.sendCode: Expected a function'),
  });
});

test('it fails to start with another pepper than the database was set up with', async () => {
  await startServer();
  expect(await runBuild(['main.mjs'], { SECRET_PEPPER: 'x'.repeat(32) }).exit).toEqual({
    exitCode: 1,
    output: expect.stringContaining('another SECRET_PEPPER'),
  });
});

test('a rejected support command prints one line and exits with status 1', async () => {
  await startServer();
  expect(await runBuild(['support.mjs', 'freeze', '01700000000']).exit).toEqual({
    exitCode: 1,
    output: 'No account has the number +8801700000000\n',
  });
});
