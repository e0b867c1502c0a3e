import { describe, expect, it } from 'vitest';
import { buildPayee, LAST_PAYMENT } from '@test/support/paymentBuilders';
import { inferOperator, suggestNumbers } from './recipientLookup';

const OPERATORS = [
  { code: 'grameenphone', prefixes: ['171'] },
  { code: 'robi', prefixes: ['181'] },
  { code: 'skitto', prefixes: [] },
];
const PHONE = '+8801712345678';

const buildRecentNumber = (phone: string, operator = 'robi') => ({
  ...LAST_PAYMENT,
  phone,
  operator,
});

describe('inferOperator', () => {
  const inferCode = (phoneInput: string, sources = {}) =>
    inferOperator(phoneInput, OPERATORS, { payees: [], recentNumbers: [], ...sources })?.code;

  it('uses the prefix of a partly typed number', () => {
    expect(inferCode('০১৮১')).toBe('robi');
  });

  it('finds none for an unknown prefix', () => {
    expect(inferCode('01112345678')).toBeUndefined();
  });

  it('prefers the last successful operator to the prefix', () => {
    expect(inferCode(PHONE, { recentNumbers: [buildRecentNumber(PHONE)] })).toBe('robi');
  });

  it('prefers the saved operator to the last successful one', () => {
    const payees = [buildPayee({ operatorOrBiller: 'skitto' })];
    expect(inferCode(PHONE, { payees, recentNumbers: [buildRecentNumber(PHONE)] })).toBe('skitto');
  });

  it('ignores an operator that is no longer active', () => {
    expect(inferCode(PHONE, { recentNumbers: [buildRecentNumber(PHONE, 'citycell')] })).toBe(
      'grameenphone'
    );
  });
});

describe('suggestNumbers', () => {
  const ownNumber = { phone: '+8801999999999', name: 'My number' };
  const sources = {
    payees: [buildPayee()],
    recentNumbers: [buildRecentNumber('+8801811115555'), buildRecentNumber(PHONE)],
  };

  it('lists the own, saved and recent numbers once each', () => {
    expect(suggestNumbers('', ownNumber, sources)).toEqual([
      ownNumber,
      { phone: PHONE, name: 'Amma' },
      { phone: '+8801811115555' },
    ]);
  });

  it.each(['018', '০১৮১', '+880 1811-', '5555'])('narrows to the numbers matching %s', (input) => {
    expect(suggestNumbers(input, ownNumber, sources)).toEqual([{ phone: '+8801811115555' }]);
  });

  it('suggests nothing for a complete number', () => {
    expect(suggestNumbers('01712345678', ownNumber, sources)).toEqual([]);
  });
});
