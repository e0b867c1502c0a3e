import { once } from 'node:events';
import http from 'node:http';
import { MAX_REQUEST_BODY_BYTES } from '@domain/contracts/common';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { expect, test } from 'vitest';

const PHONE_CHECK_JSON = JSON.stringify({ phone: '01712345678' });

const server = setUpTestServer();
const agent = new http.Agent({ keepAlive: true, maxSockets: 1 });

async function postPaddedBody(path, byteCount, headers = {}) {
  const request = http.request(`${server.url}${path}`, {
    method: 'POST',
    agent,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
  const [response] = await once(request.end(PHONE_CHECK_JSON.padEnd(byteCount)), 'response');
  return response.resume().statusCode;
}

test.each([
  ['a declared length', {}],
  ['chunked encoding', { 'Transfer-Encoding': 'chunked' }],
])('the limit is exact with %s', async (_description, headers) => {
  expect(await postPaddedBody('/auth/phone-check', MAX_REQUEST_BODY_BYTES, headers)).toBe(200);
  expect(await postPaddedBody('/auth/phone-check', MAX_REQUEST_BODY_BYTES + 1, headers)).toBe(413);
});

test('a connection is reusable after a large body is rejected unread', async () => {
  expect(await postPaddedBody('/sync/ledger', MAX_REQUEST_BODY_BYTES / 2)).toBe(401);
  expect(await postPaddedBody('/auth/phone-check', 0)).toBe(200);
});
