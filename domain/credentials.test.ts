import { expect, test } from 'vitest';
import { codeSchema, credentialSchema } from './contracts/credentials';
import { checkPasswordRules } from './credentials';

test.each([
  ['abcdefg1', { length: true, letter: true, digit: true }],
  ['আমারখাতা১২', { length: true, letter: true, digit: true }],
  ['abcdefgh', { length: true, letter: true, digit: false }],
  ['১২৩৪৫৬৭৮', { length: true, letter: false, digit: true }],
  ['a1🙂🙂🙂', { length: false, letter: true, digit: true }],
  ['', { length: false, letter: false, digit: false }],
])('checks the rules of the password "%s"', (password, expectedRules) => {
  expect(checkPasswordRules(password)).toEqual(expectedRules);
});

test.each(['012345', '০১২৩৪৫', ' 012 345 ', '\u2068012-345\u2069'])(
  'reads the code %j',
  (input) => {
    expect(codeSchema.parse(input)).toBe('012345');
  }
);

test.each([{}, { pin: '1234', password: 'abcdefg1' }])(
  'rejects the credential %j',
  (credential) => {
    expect(credentialSchema.safeParse(credential).success).toBe(false);
  }
);
