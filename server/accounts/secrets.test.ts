import { expect, test } from 'vitest';
import { createSecretHasher, generateCode } from './secrets';

const hasher = createSecretHasher('first pepper');
const otherHasher = createSecretHasher('second pepper');

test('secrets are hashed with Argon2id at the configured cost', async () => {
  expect(await hasher.hashSecret('1234')).toMatch(/^\$argon2id\$v=19\$m=7168,t=5,p=1\$/);
});

test('a hash verifies only with its pepper', async () => {
  const secretHash = await hasher.hashSecret('1234');
  expect(await hasher.verifySecret(secretHash, '1234')).toBe(true);
  expect(await otherHasher.verifySecret(secretHash, '1234')).toBe(false);
});

test('a keyed hash depends on the pepper', () => {
  expect(hasher.computeKeyedHash('123456')).not.toBe(otherHasher.computeKeyedHash('123456'));
});

test('a code always has 6 digits', () => {
  expect(
    Array.from({ length: 1000 }, generateCode).filter((code) => !/^\d{6}$/.test(code))
  ).toEqual([]);
});
