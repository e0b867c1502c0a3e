import { createLogger } from '@server/http/logger';
import { dumpRows } from '@test/support/databaseDump';
import { createPopulatedAccount, findOccurrences } from '@test/support/populatedAccount';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { generateDevice } from '@test/support/testAccounts';
import { sendRecharge } from '@test/support/testPayments';
import { beforeAll, expect, test, vi } from 'vitest';
import { sendLogin, verifyReset } from '../accounts/accountRequests';
import { sendRouteRequest } from './routeClient';

// The leading zero keeps it from matching a process id, a line number or a duration.
const PIN = '0739';

const logLines = [];
const server = setUpTestServer({
  logger: createLogger('trace', { write: (line) => logLines.push(line) }),
});
let account;
let longSecrets;

/** Matches a PIN or code only as a complete value, since its digits can occur in any id or hash. */
function getDigitSecretPattern() {
  const codes = server.sms.listMessages(account.phone).map(({ code }) => code);
  return new RegExp(`(?<![\\w+/$-])(${[PIN, ...codes].join('|')})(?![\\w+/$-])`);
}

async function triggerRequestErrors() {
  const { password, pin, token } = account;
  await account.api.post('/auth/unlock', { password, pin });
  await account.api.get(`/unknown/${token}?password=${password}`);
  await sendRouteRequest(server, 'POST /auth/login', { rawBody: `{"password":${password}}` });
}

async function triggerSmsError() {
  const { sendCode } = server.sms;
  vi.spyOn(server.sms, 'sendCode').mockImplementationOnce(async (message, signal) => {
    await sendCode(message, signal);
    throw new Error(`Gateway rejected ${JSON.stringify(message)}`);
  });
  await sendLogin(server.api, account, { device: generateDevice() });
}

/** PostgreSQL's report of a failed constraint quotes the entire row. */
async function triggerDatabaseErrors() {
  for (const table of ['users', 'sessions', 'ledger_entries', 'transactions']) {
    await server.queryRows(`alter table ${table} add check (false) not valid`);
  }
  const entry = { ...account.entry, amount: 1, updatedAt: server.clock.now().toISOString() };
  await account.api.post('/sync/ledger', { cursor: null, entries: [entry] });
  await account.api.post('/auth/pin', { password: account.password, pin: PIN });
  await sendLogin(server.api, account);
  await sendRecharge(account);
}

beforeAll(async () => {
  account = await createPopulatedAccount(server, { password: 'planted9', pin: PIN });
  const { resetToken } = await verifyReset(server, account);
  longSecrets = [account.password, account.token, account.device.key, resetToken];
  await triggerRequestErrors();
  await triggerSmsError();
  await triggerDatabaseErrors();
});

test('each provoked failure is logged', () => {
  const messages = logLines
    .map((line) => JSON.parse(line))
    .filter(({ err }) => err)
    .map(({ msg }) => msg);
  expect(messages).toEqual(['Provider call failed', ...Array(4).fill('Unhandled request error')]);
});

test('the log holds no password, PIN, code, token or hash', () => {
  const logText = logLines.join('');
  expect(findOccurrences(logText, [...longSecrets, '$argon2'])).toEqual([]);
  expect(logText).not.toMatch(getDigitSecretPattern());
});

test('the log holds no name, phone number or ledger note', () => {
  expect(findOccurrences(logLines.join(''), account.personalValues)).toEqual([]);
});

test('the database holds no secret in plain text', async () => {
  const databaseText = (await dumpRows(server)).join('\n');
  expect(findOccurrences(databaseText, longSecrets)).toEqual([]);
  expect(databaseText).not.toMatch(getDigitSecretPattern());
});
