import { expect, it } from 'vitest';
import { describeResult, listResultActions } from './resultViewModel';

const SUPPORT_CASE = { kind: 'recharge', sentToSupportAt: '2026-08-02T00:00:00Z' } as const;

it('shows a refunded payment as failed, with its money back', () => {
  expect(describeResult({ kind: 'bill', status: 'refunded', sentToSupportAt: null })).toEqual({
    outcome: 'failed',
    titleKey: 'payments.result.titles.bill.failed',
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
  expect(listResultActions({ kind, status, sentToSupportAt: null }, true)).toEqual(expectedActions);
});
