import { MAX_REQUEST_BODY_BYTES } from '@domain/contracts/common';
import { MINUTE_MS } from '@domain/duration';
import { createPopulatedAccount } from '@test/support/populatedAccount';
import { beforeAll, describe, expect, test } from 'vitest';
import { applyMutation, listMutations } from './requestMutations';
import { fetchOperations, sendRouteRequest, setUpRouteTestServer } from './routeClient';
import { ROUTE_REQUESTS } from './routeRequests';

/** Keeps one code per request within the limit of 10 an hour. */
const REQUEST_INTERVAL_MS = 7 * MINUTE_MS;
const NESTING_DEPTH = 100_000;

const MALFORMED_BODIES = [
  { rawBody: '' },
  { rawBody: '{"pin":' },
  { rawBody: Buffer.from([0xff, 0xfe, 0x00]) },
  { rawBody: `${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}` },
  { rawBody: 'pin=1234', headers: { 'content-type': 'application/x-www-form-urlencoded' } },
];

const server = setUpRouteTestServer();
let operations;
let sharedAccount;

beforeAll(async () => {
  operations = await fetchOperations(server);
  sharedAccount = await createPopulatedAccount(server);
});

const isSuccessOrCodedRejection = ({ status, errorCode }) =>
  status === 200 || (status < 500 && errorCode !== undefined);

describe.each(Object.keys(ROUTE_REQUESTS))('%s', (route) => {
  const isReadOnly = route.startsWith('GET ');
  let account;

  beforeAll(async () => {
    account = isReadOnly
      ? await server.signIn(sharedAccount)
      : await createPopulatedAccount(server);
  });

  function buildValidRequest() {
    server.clock.advance(REQUEST_INTERVAL_MS);
    return ROUTE_REQUESTS[route](account, server);
  }

  const sendRequest = (request) => sendRouteRequest(server, route, request, account.token);

  test('accepts the unmodified request', async () => {
    expect(await sendRequest(await buildValidRequest())).toMatchObject({
      status: 200,
      errorCode: undefined,
    });
  });

  test('handles a malformed value in any field', async () => {
    const unhandledMutations = [];
    let request = await buildValidRequest();
    for (const mutation of listMutations(operations[route], request)) {
      const response = await sendRequest(applyMutation(request, mutation));
      if (!isSuccessOrCodedRejection(response))
        unhandledMutations.push({ ...mutation, status: response.status });
      // A request that passed validation may have used up its code, token or idempotency key.
      if (response.errorCode !== 'invalid_request') request = await buildValidRequest();
    }
    expect(unhandledMutations).toEqual([]);
  });

  if (isReadOnly) return;

  test('handles a body that is not a JSON object', async () => {
    const request = await buildValidRequest();
    const responses = await Promise.all(
      MALFORMED_BODIES.map(({ rawBody, headers }) =>
        sendRequest({ ...request, rawBody, headers: { ...request.headers, ...headers } })
      )
    );
    expect(responses.filter((response) => !isSuccessOrCodedRejection(response))).toEqual([]);
  });

  test('rejects an oversized body', async () => {
    const request = {
      ...(await buildValidRequest()),
      rawBody: 'x'.repeat(MAX_REQUEST_BODY_BYTES + 1),
    };
    expect(await sendRequest(request)).toMatchObject({
      status: 413,
      errorCode: 'payload_too_large',
    });
  });
});
