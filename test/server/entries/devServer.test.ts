import { resolve } from 'node:path';
import { DEMO_ACCOUNTS } from '@dev/demoAccounts';
import { generateDevice, signIn } from '@test/support/testAccounts';
import { startTestServer } from '@test/support/testServer';
import { expect, onTestFinished, test } from 'vitest';
import { startNodeProcess } from './nodeProcess';

const DEV_ENTRY = ['--import', 'tsx', 'dev/server/main.ts'];

test('each demo account signs in and has a history', async () => {
  const server = startNodeProcess([...DEV_ENTRY, '--temporary'], { PORT: '0' });
  const url = await server.waitForOutput(/API ready at (\S+)\n/);

  for (const demoAccount of DEMO_ACCOUNTS) {
    const { api } = await signIn(url, demoAccount, generateDevice());
    expect((await api.get('/transactions')).body.items).not.toEqual([]);
  }
});

test('it says in one line what to set when PostgreSQL is unreachable', async () => {
  const socketDirectory = encodeURIComponent(resolve('.cache/no-postgresql'));
  const server = startNodeProcess(DEV_ENTRY, {
    DATABASE_URL: `postgresql://doel@${socketDirectory}/doel`,
  });
  expect(await server.exit).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^.*set DATABASE_URL.*\n$/),
  });
});

test('CORS allows only loopback origins', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  async function getAllowedOrigin(origin) {
    const { headers } = await server.api.get('/dev/sms', { Origin: origin });
    return headers.get('Access-Control-Allow-Origin');
  }
  expect(await getAllowedOrigin('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await getAllowedOrigin('http://localhost.example.com')).toBeNull();
});
