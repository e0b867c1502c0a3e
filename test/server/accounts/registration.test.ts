import { userSchema } from '@domain/contracts/accounts';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { generatePhone, sendRegistration } from '@test/support/testAccounts';
import { expect, test } from 'vitest';

const server = setUpTestServer();

async function startRegistration(phone, headers = {}) {
  const { body } = await sendRegistration(server.api, { phone }, headers);
  return { challengeId: body.challengeId, code: server.sms.getLatestCode(phone) };
}

test('a new account is active, with an empty wallet and no PIN', async () => {
  const account = await server.createAccount({ name: '  রহিম   মিয়া ', pin: null });
  const { body } = await account.api.get('/account');
  expect(userSchema.strict().parse(body)).toMatchObject({
    phone: account.phone,
    name: 'রহিম মিয়া'.normalize('NFC'),
    status: 'active',
    walletBalance: 0,
    passwordSet: true,
    pinSet: false,
    paymentBlock: null,
  });
});

test('no user exists until the code is verified', async () => {
  const phone = generatePhone();
  const challenge = await startRegistration(phone);
  expect((await server.api.post('/auth/phone-check', { phone })).body).toEqual({ known: false });

  await server.api.post('/auth/otp/verify', challenge);
  expect((await server.api.post('/auth/phone-check', { phone })).body).toEqual({ known: true });
});

test('every way of typing a number identifies the same account', async () => {
  await server.createAccount({ phone: '+8801712345678' });
  for (const phone of ['01712345678', '০১৭১২৩৪৫৬৭৮', '\u2068+880 1712-345678\u2069']) {
    expect((await server.api.post('/auth/phone-check', { phone })).body.known).toBe(true);
  }
});

test.each([
  ['an unallocated prefix', { phone: '01212345678' }],
  ['a blank name', { name: ' \u200B ' }],
  ['a 7-character password', { password: 'abcde12' }],
  ['a 65-character password', { password: `${'a'.repeat(64)}1` }],
  ['a password without a digit', { password: 'onlyletters' }],
  ['a password without a letter', { password: '1234567890' }],
])('rejects %s', async (_description, fields) => {
  expect((await sendRegistration(server.api, fields)).errorCode).toBe('invalid_request');
});

test('rejects a registered number without sending an SMS', async () => {
  const { phone } = await server.createAccount();
  expect((await sendRegistration(server.api, { phone })).errorCode).toBe('phone_taken');
  expect(server.sms.listMessages(phone)).toHaveLength(1);
});

test('two parallel registrations of one number create one account', async () => {
  const phone = generatePhone();
  const challenges = [await startRegistration(phone), await startRegistration(phone)];
  const responses = await Promise.all(
    challenges.map((challenge) => server.api.post('/auth/otp/verify', challenge))
  );
  expect(responses.map(({ errorCode }) => errorCode).sort()).toEqual(['phone_taken', undefined]);
});

test('the SMS and the account use the request language', async () => {
  const phone = generatePhone();
  const challenge = await startRegistration(phone, { 'Accept-Language': 'en;q=0.5, bn-BD' });
  const { body } = await server.api.post('/auth/otp/verify', challenge);
  expect(body.user.language).toBe('bn');
  expect(server.sms.listMessages(phone)[0].text).toContain('দোয়েল খাতার কোড');
});

test('a Bangla password matches in either Unicode encoding', async () => {
  const account = await server.createAccount({ password: 'আমার দ\u09CBকান১২' });
  const { status } = await account.api.post('/auth/unlock', {
    password: 'আমার দ\u09C7\u09BEকান১২',
  });
  expect(status).toBe(200);
});
