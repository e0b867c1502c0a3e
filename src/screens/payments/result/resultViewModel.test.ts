import { describe, expect, it } from 'vitest';
import { describeResult, listResultActions } from './resultViewModel';

const RECHARGE = { kind: 'recharge', sentToSupportAt: null, isStatusVerified: true } as const;
const SUPPORT_CASE = { ...RECHARGE, sentToSupportAt: '2026-08-02T00:00:00Z' } as const;

it('shows a refunded payment as failed, with its refund', () => {
  expect(describeResult({ ...RECHARGE, status: 'refunded' })).toEqual({
    outcome: 'failed',
    titleKey: 'payments.result.titles.recharge.failed',
    messageKey: 'payments.result.refundedMessage',
  });
});

it('says that support has a payment that stayed pending', () => {
  expect(describeResult({ ...SUPPORT_CASE, status: 'pending' }).messageKey).toBe(
    'payments.result.supportMessage'
  );
});

it('still reports the refund of a payment that support is reviewing', () => {
  expect(describeResult({ ...SUPPORT_CASE, status: 'refunded' }).messageKey).toBe(
    'payments.result.refundedMessage'
  );
});

it.each([
  ['recharge', 'success', ['shareReceipt', 'newRecharge']],
  ['recharge', 'refunded', ['shareReceipt', 'tryAgain']],
  ['bill', 'pending', ['shareReceipt']],
  ['topup', 'initiated', ['reopenCheckout']],
] as const)('offers a %s with the status %s the actions %j', (kind, status, expectedActions) => {
  expect(listResultActions({ ...RECHARGE, kind, status }, true)).toEqual(expectedActions);
});

describe('a checkout whose status is not verified', () => {
  const topup = {
    ...RECHARGE,
    kind: 'topup',
    status: 'initiated',
    isStatusVerified: false,
  } as const;

  it('is not reported as unpaid', () => {
    expect(describeResult(topup).titleKey).toBe('payments.result.unverifiedTitle');
  });

  it.each([true, false])('offers no second payment with hasCheckoutUrl %s', (hasCheckoutUrl) => {
    expect(listResultActions(topup, hasCheckoutUrl)).toEqual([]);
  });
});
