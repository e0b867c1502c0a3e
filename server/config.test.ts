import { expect, test } from 'vitest';
import { parseServerConfig } from './config';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgresql://doel@localhost/doel_khata',
  SECRET_PEPPER: 'p'.repeat(32),
  PROVIDERS_MODULE: import.meta.filename,
  SUPPORT_PHONE: '16000',
  TRUSTED_PROXY_COUNT: '1',
};

test('plain HTTP listens on loopback by default', () => {
  expect(parseServerConfig(VALID_ENVIRONMENT).listenOptions).toEqual({
    host: '127.0.0.1',
    port: 3000,
  });
});

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://localhost/doel'],
  ['SECRET_PEPPER', undefined],
  ['SECRET_PEPPER', 'too short'],
  ['PROVIDERS_MODULE', undefined],
  ['PROVIDERS_MODULE', 'missing.mjs'],
  ['SUPPORT_PHONE', 'call us'],
  ['TRUSTED_PROXY_COUNT', '0'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['TLS_CERT_FILE', import.meta.filename],
  ['PORT', '70000'],
])('rejects and names an invalid %s (case %#)', (name, value) => {
  expect(() => parseServerConfig({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(name);
});

test("the error does not contain a secret's value", () => {
  expect(() => parseServerConfig({ ...VALID_ENVIRONMENT, SECRET_PEPPER: 'short-secret' })).toThrow(
    /^Invalid configuration:\n {2}SECRET_PEPPER: Expected at least 32 characters$/
  );
});

test('rejects TLS files that are not a certificate and its key', () => {
  const files = { TLS_CERT_FILE: import.meta.filename, TLS_KEY_FILE: import.meta.filename };
  expect(() => parseServerConfig({ ...VALID_ENVIRONMENT, ...files })).toThrow('TLS_KEY_FILE');
});
