import { expect, test } from 'vitest';
import { parseBillAccount } from './billAccount';

const DIGITS = { accountFormat: 'digits', accountPattern: '^\\d{8}$' };
const CODE = { accountFormat: 'alphanumeric', accountPattern: '^[A-Z0-9]{5,16}$' };
const USERNAME = { accountFormat: 'username', accountPattern: '^[a-z0-9._-]{3,40}$' };

test.each([
  '00482716',
  '০০৪৮২৭১৬',
  ' 0048 2716 ',
  '0048–2716',
  '\u2068004.827/16\u2069',
  '００４８２７１６',
])('%j is the account 00482716', (input) => {
  expect(parseBillAccount(input, DIGITS)).toBe('00482716');
});

test.each(['', '482716', '004827160', '0048271O'])('%j is not an 8-digit account', (input) => {
  expect(parseBillAccount(input, DIGITS)).toBeNull();
});

test('a customer code is upper-cased', () => {
  expect(parseBillAccount('kg-০১২ab', CODE)).toBe('KG012AB');
});

test('a user name is lower-cased and keeps its punctuation', () => {
  expect(parseBillAccount('Rahim.Mia–৭ ', USERNAME)).toBe('rahim.mia-7');
});
