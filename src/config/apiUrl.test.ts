import { expect, test } from 'vitest';
import { requireHttpsUrl } from './apiUrl';

test('accepts an https address', () => {
  expect(requireHttpsUrl('https://api.example.com/v1')).toBe('https://api.example.com/v1');
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'rejects %j',
  (apiUrl) => {
    expect(() => requireHttpsUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
  }
);
