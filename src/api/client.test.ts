import { AxiosError } from 'axios';
import { beforeEach, expect, test, vi } from 'vitest';
import { configureApiClient, postJson } from './client';

const onUnauthorized = vi.fn();
let currentToken;

/** Returns the error of a request whose transport fails with `code` and `response`. */
function getFailure({ code, xhr, response, onSend }) {
  async function sendRequest(request) {
    onSend?.();
    throw new AxiosError('Request failed', code, request, xhr, response);
  }
  return postJson('/auth/unlock', { pin: '4821' }, { adapter: sendRequest }).catch(
    (error) => error
  );
}

const unauthorizedResponse = {
  status: 401,
  data: { error: { code: 'unauthorized', message: '' } },
};

beforeEach(() => {
  currentToken = 'first-token';
  onUnauthorized.mockClear();
  configureApiClient({
    apiUrl: 'https://api.example.com',
    getToken: () => currentToken,
    getLanguage: () => 'en',
    onServerReached: vi.fn(),
    onTransientError: vi.fn(),
    onUnauthorized,
  });
});

test.each([
  ['timeout', { code: AxiosError.ECONNABORTED }],
  ['network_error', { code: AxiosError.ERR_NETWORK }],
  ['unauthorized', { response: unauthorizedResponse }],
  ['service_unavailable', { response: { status: 502, data: '<h1>Bad Gateway</h1>' } }],
  ['unknown_error', { response: { status: 409, data: { error: { code: 'newer', message: '' } } } }],
])('rejects with %s', async (expectedCode, failure) => {
  expect((await getFailure(failure)).code).toBe(expectedCode);
});

test('a timeout on Android, which arrives as a network error, rejects with timeout', async () => {
  const failure = { code: AxiosError.ERR_NETWORK, xhr: { responseText: 'timeout' } };
  expect((await getFailure(failure)).code).toBe('timeout');
});

test('the last wrong PIN rejects with pin_disabled', async () => {
  const error = { code: 'wrong_pin', message: '', details: { attemptsLeft: 0 } };
  const response = { status: 403, data: { error } };
  expect((await getFailure({ response })).code).toBe('pin_disabled');
});

test('an error holds neither the request body nor the token', async () => {
  const error = await getFailure({ response: unauthorizedResponse });
  expect(JSON.stringify([error, error.message, error.cause])).not.toMatch(/4821|first-token/);
});

test('reports a 401 for the current token', async () => {
  await getFailure({ response: unauthorizedResponse });
  expect(onUnauthorized).toHaveBeenCalledOnce();
});

test('ignores a 401 for a token that was replaced in flight', async () => {
  await getFailure({
    response: unauthorizedResponse,
    onSend: () => (currentToken = 'second-token'),
  });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
