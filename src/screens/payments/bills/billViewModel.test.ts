import { describe, expect, it } from 'vitest';
import { buildBiller, buildPayee, LAST_PAYMENT } from '@test/support/paymentBuilders';
import {
  canSkipForm,
  createBillSchema,
  getDefaultBillMonth,
  groupBillers,
  listBillMonths,
} from './billViewModel';

const BILLERS = [
  buildBiller(),
  buildBiller({
    code: 'palli',
    category: 'electricity',
    localizedName: { en: 'Palli Bidyut Prepaid', bn: 'পল্লী বিদ্যুৎ প্রিপেইড' },
  }),
];

describe('groupBillers', () => {
  function findCodes(filter: object) {
    const groups = groupBillers(BILLERS, {
      search: '',
      category: 'all',
      getCategoryLabel: String,
      ...filter,
    });
    return groups.flatMap(({ billers }) => billers.map(({ code }) => code));
  }

  it.each([
    ['', ['palli', 'link3']],
    ['PREPAID palli', ['palli']],
    ['pallibidyut', ['palli']],
    ['পল্লী', ['palli']],
    ['link ৩', ['link3']],
    ['internet', ['link3']],
    ['wasa', []],
  ])('searches for "%s"', (search, expectedCodes) => {
    expect(findCodes({ search })).toEqual(expectedCodes);
  });

  it('filters by category', () => {
    expect(findCodes({ category: 'internet' })).toEqual(['link3']);
  });
});

describe('bill months', () => {
  it('skips no month when counting back from the 31st', () => {
    expect(listBillMonths('2026-03-31').slice(0, 4)).toEqual([
      '2026-03',
      '2026-02',
      '2026-01',
      '2025-12',
    ]);
  });

  it.each([
    [true, '2025-12'],
    [false, ''],
  ])('defaults for fetchSupported %s to "%s"', (fetchSupported, expectedMonth) => {
    expect(
      getDefaultBillMonth(buildBiller({ monthRequired: true, fetchSupported }), '2026-01-08')
    ).toBe(expectedMonth);
  });
});

describe('canSkipForm', () => {
  const paidPayee = buildPayee({ lastPayment: LAST_PAYMENT, paidThisMonth: true });

  it.each([
    ['a typed bill', true, {}, undefined],
    ['a prepaid meter paid this month', true, { prepaid: true }, paidPayee],
    ['a typed bill paid this month', false, {}, paidPayee],
    ['a bill that needs a month', false, { monthRequired: true }, undefined],
    ['a fetched bill', false, { fetchSupported: true }, undefined],
  ])('for %s is %s', (_, expected, billerFields, payee) => {
    expect(canSkipForm(buildBiller(billerFields), payee)).toBe(expected);
  });
});

describe('createBillSchema', () => {
  const parseForm = (fields: object) =>
    createBillSchema(buildBiller()).safeParse({
      customer: null,
      serviceCharge: '',
      account: '012345',
      month: '',
      amount: '500',
      ...fields,
    });

  it('normalises input as people type it', () => {
    const { data } = parseForm({ account: '০১২-৩৪৫', amount: '৳ ১,২৫০.৫০', serviceCharge: '5/-' });
    expect(data).toMatchObject({ account: '012345', amount: 1250_50, serviceCharge: 5_00 });
  });

  it.each([
    [{ account: '' }, 'payments.bill.accountRequired'],
    [{ account: '12345' }, 'payments.bill.accountInvalid'],
    [{ amount: '9.99' }, 'common.amountErrors.amount_below_minimum'],
    [{ amount: '12,50' }, 'common.amountErrors.amount_misplaced_separator'],
    [{ serviceCharge: '1001' }, 'common.amountErrors.amount_above_maximum'],
  ])('rejects %o', (fields, expectedMessage) => {
    expect(parseForm(fields).error?.issues).toMatchObject([{ message: expectedMessage }]);
  });
});
