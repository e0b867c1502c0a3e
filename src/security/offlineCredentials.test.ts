import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createOfflineCredentials } from './offlineCredentials';

const account = {
  passwordChangedAt: '2026-01-01T00:00:00.000Z',
  pinChangedAt: '2026-01-02T00:00:00.000Z',
  pinDisabled: false,
};
const accountWithNewPin = { ...account, pinChangedAt: '2026-03-01T00:00:00.000Z' };
const correctPin = { pin: '4821' };
const correctPassword = { password: 'বা\u09DCি ঘর 2026' };

const storedValues = new Map();
const secureStore = {
  getItem: async (key) => storedValues.get(key) ?? null,
  setItem: async (key, value) => void storedValues.set(key, value),
  removeItem: async (key) => void storedValues.delete(key),
};

/** Each call is a new instance, as after a restart. */
const openCredentials = () => createOfflineCredentials(secureStore, randomUUID);

function getCheckResult(credential, currentAccount = account) {
  return openCredentials()
    .checkCredential(credential, currentAccount)
    .then(
      () => 'accepted',
      (error) => error.code
    );
}

async function submitWrongPins(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) await getCheckResult({ pin: '0000' });
}

beforeEach(async () => {
  storedValues.clear();
  await openCredentials().saveCredential(correctPin, account);
  await openCredentials().saveCredential(correctPassword, account);
});

test('accepts the saved PIN', async () => {
  expect(await getCheckResult(correctPin)).toBe('accepted');
});

test('accepts the password in either Unicode encoding', async () => {
  expect(await getCheckResult({ password: 'বা\u09A1\u09BCি ঘর 2026' })).toBe('accepted');
});

test('does not accept the PIN as the password', async () => {
  expect(await getCheckResult({ password: correctPin.pin })).toBe('wrong_password');
});

test('needs the server after five failed attempts', async () => {
  await submitWrongPins(5);
  expect(await getCheckResult(correctPassword)).toBe('offline_attempt_limit');
});

test('counts an attempt that the server rejected', async () => {
  await submitWrongPins(4);
  await openCredentials().recordFailedAttempt();
  expect(await getCheckResult(correctPin)).toBe('offline_attempt_limit');
});

test('a correct fifth attempt resets the count', async () => {
  await submitWrongPins(4);
  await getCheckResult(correctPin);
  await submitWrongPins(4);
  expect(await getCheckResult(correctPin)).toBe('accepted');
});

test('acceptance by the server resets the count', async () => {
  await submitWrongPins(5);
  await openCredentials().saveCredential(correctPassword, account);
  expect(await getCheckResult(correctPin)).toBe('accepted');
});

test('rejects a PIN that the server has disabled', async () => {
  expect(await getCheckResult(correctPin, { ...account, pinDisabled: true })).toBe('pin_disabled');
});

test('a PIN change elsewhere removes only the PIN hash', async () => {
  await openCredentials().removeStaleHashes(accountWithNewPin);
  expect(await getCheckResult(correctPin)).toBe('offline_pin_unavailable');
  expect(await getCheckResult(correctPassword)).toBe('accepted');
});

test('a new PIN replaces the old one', async () => {
  await openCredentials().saveCredential({ pin: '7391' }, accountWithNewPin);
  expect(await getCheckResult(correctPin, accountWithNewPin)).toBe('wrong_pin');
});

test('a sign-out during hashing leaves nothing stored', async () => {
  const credentials = openCredentials();
  await Promise.all([
    credentials.saveCredential({ pin: '7391' }, accountWithNewPin),
    credentials.removeAllHashes(),
  ]);
  expect(storedValues.size).toBe(0);
});
