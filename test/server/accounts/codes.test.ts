import { HOUR_MS, MINUTE_MS } from '@domain/duration';
import { createLogger } from '@server/http/logger';
import {
  countOutcomes,
  sendParallelRequests,
  sendSequentialRequests,
} from '@test/support/responses';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { generatePhone, sendRegistration } from '@test/support/testAccounts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { getWrongCode } from './accountRequests';

const server = setUpTestServer({ logger: createLogger('silent') });
let phone;
let challengeId;

const registerPhone = () => sendRegistration(server.api, { phone });
const getLatestCode = () => server.sms.getLatestCode(phone);
const verifyCode = (code) => server.api.post('/auth/otp/verify', { challengeId, code });
const verifyWrongCode = () => verifyCode(getWrongCode(getLatestCode()));
const resendCode = () => server.api.post('/auth/otp/send', { challengeId });

function resendCodeAfterInterval() {
  server.clock.advance(MINUTE_MS);
  return resendCode();
}

beforeEach(async () => {
  phone = generatePhone();
  challengeId = (await registerPhone()).body.challengeId;
});
afterEach(() => vi.restoreAllMocks());

test('a response holds the countdowns and no code', async () => {
  expect((await resendCodeAfterInterval()).body).toEqual({
    challengeId,
    expiresInSeconds: 300,
    resendAfterSeconds: 60,
    resendsLeft: 2,
  });
});

test('a code is accepted once, even in parallel', async () => {
  const responses = await sendParallelRequests(10, () => verifyCode(getLatestCode()));
  expect(countOutcomes(responses)).toEqual({ ok: 1, expired_code: 9 });
});

test('a code is valid for 4 minutes', async () => {
  server.clock.advance(4 * MINUTE_MS);
  expect((await verifyCode(getLatestCode())).status).toBe(200);
});

test('a code expires after 5 minutes', async () => {
  server.clock.advance(5 * MINUTE_MS);
  const { body } = await verifyCode(getLatestCode());
  expect(body.error).toMatchObject({ code: 'expired_code', details: { resendsLeft: 3 } });
});

test('an expired code can be resent', async () => {
  await server.advanceClock(20 * MINUTE_MS);
  await resendCode();
  expect((await verifyCode(getLatestCode())).status).toBe(200);
});

test("another challenge's code is wrong", async () => {
  await registerPhone();
  expect((await verifyCode(getLatestCode())).errorCode).toBe('wrong_code');
});

test('a resend replaces the previous code', async () => {
  const previousCode = getLatestCode();
  await resendCodeAfterInterval();
  expect((await verifyCode(previousCode)).errorCode).toBe('wrong_code');
});

test('a resend within 60 seconds is rejected with the time left', async () => {
  expect((await resendCode()).body.error).toMatchObject({
    code: 'resend_too_soon',
    details: { retryAfterSeconds: expect.closeTo(60, -1) },
  });
});

test('parallel resends send one SMS', async () => {
  server.clock.advance(MINUTE_MS);
  expect(countOutcomes(await sendParallelRequests(10, resendCode))).toEqual({
    ok: 1,
    resend_too_soon: 9,
  });
  expect(server.sms.listMessages(phone)).toHaveLength(2);
});

test('the fourth resend is rejected', async () => {
  expect(countOutcomes(await sendSequentialRequests(4, resendCodeAfterInterval))).toEqual({
    ok: 3,
    resend_limit: 1,
  });
});

test('five wrong codes end the challenge, counted across resends', async () => {
  await sendSequentialRequests(3, verifyWrongCode);
  await resendCodeAfterInterval();
  await sendSequentialRequests(2, verifyWrongCode);

  const { body } = await verifyCode(getLatestCode());
  expect(body.error).toMatchObject({ code: 'expired_code', details: { resendsLeft: 0 } });
  expect((await resendCodeAfterInterval()).errorCode).toBe('resend_limit');
});

test('5 of 50 parallel wrong codes are checked', async () => {
  expect(countOutcomes(await sendParallelRequests(50, verifyWrongCode))).toEqual({
    wrong_code: 5,
    expired_code: 45,
  });
});

test('a number gets at most 10 codes in any hour', async () => {
  server.clock.advance(HOUR_MS / 2);
  expect(countOutcomes(await sendParallelRequests(12, registerPhone))).toEqual({
    ok: 9,
    resend_limit: 3,
  });

  await server.advanceClock(HOUR_MS / 2);
  expect(countOutcomes(await sendSequentialRequests(2, registerPhone))).toEqual({
    ok: 1,
    resend_limit: 1,
  });
});

test('a resend that the SMS provider rejects keeps the previous code valid', async () => {
  vi.spyOn(server.sms, 'sendCode').mockRejectedValueOnce(new Error('Gateway is down'));
  expect((await resendCodeAfterInterval()).errorCode).toBe('sms_unavailable');
  expect((await verifyCode(getLatestCode())).status).toBe(200);
});

test('a resend that the SMS provider rejects is not counted', async () => {
  vi.spyOn(server.sms, 'sendCode').mockRejectedValueOnce(new Error('Gateway is down'));
  await resendCodeAfterInterval();
  expect((await resendCode()).body.resendsLeft).toBe(2);
});

test('the clean-up job deletes an abandoned registration and expired rate limits', async () => {
  await server.advanceClock(HOUR_MS);
  expect(await server.queryRows('select id from challenges')).toEqual([]);
  expect(await server.queryRows('select key from rate_limits')).toEqual([]);
});
