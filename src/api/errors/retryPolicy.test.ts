import { expect, test } from 'vitest';
import { ApiError } from './ApiError';
import { shouldRetryQuery } from './retryPolicy';

const networkError = new ApiError('network_error');

test.each([
  ['a dropped connection', networkError, true],
  ['a 503', new ApiError('service_unavailable', { status: 503 }), true],
  ['a timeout', new ApiError('timeout'), false],
  ['a cancelled request', new ApiError('cancelled'), false],
  ['a 404', new ApiError('not_found', { status: 404 }), false],
  ['a programming error', new TypeError('x is undefined'), false],
])('decides the first retry of %s', (_title, error, expected) => {
  expect(shouldRetryQuery({ error, retryCount: 0, isOnline: true })).toBe(expected);
});

test('stops after two retries', () => {
  expect(shouldRetryQuery({ error: networkError, retryCount: 2, isOnline: true })).toBe(false);
});

test('does not retry while offline', () => {
  expect(shouldRetryQuery({ error: networkError, retryCount: 0, isOnline: false })).toBe(false);
});
