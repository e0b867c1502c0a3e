import { HOUR_MS, MINUTE_MS } from '@domain/duration';
import {
  countOutcomes,
  sendParallelRequests,
  sendSequentialRequests,
} from '@test/support/responses';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { generatePhone, sendRegistration } from '@test/support/testAccounts';
import { beforeEach, expect, test } from 'vitest';

const addressLimits = { authRequestsPerMinute: 3, codesPerHour: 2 };
const server = setUpTestServer({
  overrideDependencies: ({ settings }) => ({ settings: { ...settings, addressLimits } }),
});

beforeEach(() => {
  server.dependencies.settings.trustedProxyCount = 1;
  server.clock.advance(HOUR_MS);
});

function checkPhone(forwardedFor) {
  return server.api.post(
    '/auth/phone-check',
    { phone: generatePhone() },
    { 'X-Forwarded-For': forwardedFor }
  );
}

test('an address over its limit is rejected until the window passes', async () => {
  const responses = await sendParallelRequests(10, () => checkPhone('192.0.2.1'));
  expect(countOutcomes(responses)).toEqual({ ok: 3, rate_limited: 7 });
  server.clock.advance(MINUTE_MS);
  expect((await checkPhone('192.0.2.1')).status).toBe(200);
});

test('a rejection gives the time left', async () => {
  const responses = await sendSequentialRequests(4, () => checkPhone('192.0.2.1'));
  expect(responses[3].body.error.details.retryAfterSeconds).toBeCloseTo(60, -1);
});

test('each address behind the proxy has its own limit', async () => {
  expect(
    countOutcomes(await sendSequentialRequests(5, (index) => checkPhone(`192.0.2.${index}`)))
  ).toEqual({ ok: 5 });
});

test("entries before the proxy's own are ignored", async () => {
  const responses = await sendSequentialRequests(5, (index) =>
    checkPhone(`192.0.2.${index}, 192.0.2.99`)
  );
  expect(countOutcomes(responses)).toEqual({ ok: 3, rate_limited: 2 });
});

test('X-Forwarded-For is ignored when no proxy is declared', async () => {
  server.dependencies.settings.trustedProxyCount = 0;
  const responses = await sendSequentialRequests(5, (index) => checkPhone(`192.0.2.${index}`));
  expect(countOutcomes(responses)).toEqual({ ok: 3, rate_limited: 2 });
});

test('an IPv6 /64 counts as one address', async () => {
  const responses = await sendSequentialRequests(5, (index) => checkPhone(`2001:db8::${index}`));
  expect(countOutcomes(responses)).toEqual({ ok: 3, rate_limited: 2 });
});

test.each(['192.0.2.1', '[2001:db8::1]'])(
  'every port of %s counts as one address',
  async (host) => {
    const responses = await sendSequentialRequests(5, (index) =>
      checkPhone(`${host}:5000${index}`)
    );
    expect(countOutcomes(responses)).toEqual({ ok: 3, rate_limited: 2 });
  }
);

test('codes are limited per address across numbers', async () => {
  const responses = await sendSequentialRequests(3, () => sendRegistration(server.api));
  expect(countOutcomes(responses)).toEqual({ ok: 2, resend_limit: 1 });
});
