import { expect, test } from 'vitest';
import { getSetupSteps, getTimeOfDay } from './homeViewModel';

const DATE_AFTER_ONBOARDING = '2026-04-01';

function getSteps({ pinSet = true, walletBalance = 0, ...usage }) {
  return getSetupSteps({
    account: { createdAt: '2026-03-01T06:00:00Z', pinSet, walletBalance },
    recentTransactions: [],
    customerCount: 0,
    arePaymentsBlocked: false,
    today: '2026-03-01',
    ...usage,
  });
}

test.each([
  ['a new account', { pinSet: false }, ['wallet', 'ledger', 'pin']],
  ['a new account with money', { walletBalance: 100 }, ['ledger']],
  ['a new account with a customer', { customerCount: 1 }, ['wallet']],
  [
    'an account whose only top-up failed',
    { recentTransactions: [{ status: 'failed' }] },
    ['wallet', 'ledger'],
  ],
  ['an old unused account', { today: DATE_AFTER_ONBOARDING }, ['wallet', 'ledger']],
  [
    'an established individual',
    { today: DATE_AFTER_ONBOARDING, recentTransactions: [{ status: 'success' }] },
    [],
  ],
  [
    'an established shop with no PIN',
    { today: DATE_AFTER_ONBOARDING, customerCount: 9, pinSet: false },
    ['pin'],
  ],
  ['a blocked account', { arePaymentsBlocked: true, pinSet: false }, ['ledger']],
])('setup steps for %s', (_description, usage, expected) => {
  expect(getSteps(usage)).toEqual(expected);
});

test.each([
  ['04:59', 'night'],
  ['05:00', 'morning'],
  ['12:00', 'afternoon'],
  ['17:00', 'evening'],
  ['21:00', 'night'],
])('%s in Dhaka is %s', (time, expected) => {
  expect(getTimeOfDay(Date.parse(`2026-03-01T${time}+06:00`))).toBe(expected);
});
