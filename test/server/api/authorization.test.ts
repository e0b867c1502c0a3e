import { SESSION_LIFETIME_MS } from '@domain/credentials';
import { dumpRows } from '@test/support/databaseDump';
import { createPopulatedAccount, findOccurrences } from '@test/support/populatedAccount';
import { fundWallet } from '@test/support/testPayments';
import { beforeAll, describe, expect, test } from 'vitest';
import { sendRouteRequest, setUpRouteTestServer } from './routeClient';
import { PRIVATE_REQUESTS } from './routeRequests';

const PRIVATE_ROUTES = Object.keys(PRIVATE_REQUESTS);

const server = setUpRouteTestServer();
const tokens = { missing: undefined, unknown: 'not-a-token' };
let owner;

beforeAll(async () => {
  owner = await createPopulatedAccount(server);
  const signedOutDevice = await server.addDevice(owner);
  await server.api.post('/auth/logout', { token: signedOutDevice.token });
  server.clock.advance(SESSION_LIFETIME_MS);
  Object.assign(tokens, { revoked: signedOutDevice.token, expired: owner.token });
});

function sendOwnerRequest(route, token) {
  return sendRouteRequest(server, route, PRIVATE_REQUESTS[route](owner, server), token);
}

async function sendRequestAsOtherAccount(route) {
  const account = await server.createAccount();
  await fundWallet(account, 500_00);
  return sendOwnerRequest(route, account.token);
}

describe.each(PRIVATE_ROUTES)('%s', (route) => {
  test.each([
    ['missing', 'unauthorized'],
    ['unknown', 'unauthorized'],
    ['revoked', 'unauthorized'],
    ['expired', 'session_expired'],
  ])('rejects a token that is %s', async (tokenState, errorCode) => {
    expect(await sendOwnerRequest(route, tokens[tokenState])).toMatchObject({
      status: 401,
      errorCode,
    });
  });

  test("neither reveals nor changes another account's data", async () => {
    const rowsBefore = await dumpRows(server, owner.userId);
    const { text } = await sendRequestAsOtherAccount(route);
    expect(findOccurrences(text, [owner.userId, ...owner.personalValues])).toEqual([]);
    expect(await dumpRows(server, owner.userId)).toEqual(rowsBefore);
  });
});

test.each(PRIVATE_ROUTES.filter((route) => route.includes('{')))(
  "%s treats another account's id as unknown",
  async (route) => {
    expect(await sendRequestAsOtherAccount(route)).toMatchObject({
      status: 404,
      errorCode: 'not_found',
    });
  }
);

test.each(['POST /recharges', 'POST /bills'])(
  "%s rejects another account's customer",
  async (route) => {
    expect((await sendRequestAsOtherAccount(route)).errorCode).toBe('unknown_customer');
  }
);
