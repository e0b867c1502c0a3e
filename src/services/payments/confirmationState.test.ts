import { describe, expect, it } from 'vitest';
import { ApiError, type ErrorCode } from '@/api/errors/ApiError';
import { toPoisha } from '@domain/money';
import { buildOrder } from '@test/support/paymentBuilders';
import { getShortfall, getStateAfterSend } from './confirmationState';

const CREDENTIAL = { pin: '4821' };

function getStateAfterRejection(code: ErrorCode, details = {}, order = buildOrder()) {
  const error = new ApiError(code, { status: 409, details });
  return getStateAfterSend(order, CREDENTIAL, { status: 'rejected', error });
}

describe('getStateAfterSend', () => {
  it('applies a changed fee and asks for the credential again', () => {
    const { order, step } = getStateAfterRejection('fee_changed', { fee: 2_00 });

    expect(order.fee).toBe(2_00);
    expect(step).toEqual({ name: 'termsChanged', error: expect.any(ApiError) });
  });

  it('applies a changed bill', () => {
    const details = { amount: 105_00, billNumber: 'B2' };
    expect(getStateAfterRejection('bill_changed', details)).toMatchObject({
      order: details,
      step: { name: 'termsChanged' },
    });
  });

  it('does not extend a duplicate confirmation to a changed bill', () => {
    const confirmedOrder = buildOrder({ confirmDuplicate: true });
    const { order } = getStateAfterRejection(
      'bill_changed',
      { amount: 105_00, billNumber: 'B2' },
      confirmedOrder
    );

    expect(order.confirmDuplicate).toBe(false);
  });

  it.each([
    ['wrong_pin', 'credentialRejected'],
    ['locked', 'credentialRejected'],
    ['duplicate_payment', 'duplicate'],
    ['insufficient_balance', 'ready'],
    ['bill_already_paid', 'rejected'],
  ] as const)('maps %s to the %s step', (code, expectedStep) => {
    expect(getStateAfterRejection(code).step.name).toBe(expectedStep);
  });
});

describe('getShortfall', () => {
  it.each([
    ['an exact balance', 100_00, 0, 100_00, null],
    ['the fee', 100_00, 15_00, 100_00, { amount: 15_00, topupAmount: 15_00 }],
    ['the smallest top-up', 100_00, 0, 99_50, { amount: 50, topupAmount: 10_00 }],
    ['the largest top-up', 30_000_00, 0, 0, { amount: 30_000_00, topupAmount: 25_000_00 }],
  ])('accounts for %s', (_, amount, fee, balance, expected) => {
    expect(
      getShortfall({ amount: toPoisha(amount), fee: toPoisha(fee) }, toPoisha(balance))
    ).toEqual(expected);
  });
});
