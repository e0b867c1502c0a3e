import { describe, expect, it } from 'vitest';
import { buildOrder, buildPayee, LAST_PAYMENT } from '@test/support/paymentBuilders';
import { getPayeeRoute, getRepeatRoute } from './paymentRoutes';

const RECHARGE = { ...buildOrder(), status: 'success', customerId: null, billMonth: null } as const;

describe('getRepeatRoute', () => {
  it('opens Confirm for a successful recharge, leaving its operator to be looked up', () => {
    expect(getRepeatRoute(RECHARGE)).toEqual({
      name: 'Recharge',
      params: { phone: RECHARGE.target, amount: 100_00, openConfirm: true },
    });
  });

  it('opens the form of a refunded recharge with the operator that was tried', () => {
    expect(getRepeatRoute({ ...RECHARGE, status: 'refunded' }).params).toMatchObject({
      operator: 'grameenphone',
      openConfirm: false,
    });
  });

  it('opens the form of a credit sale with its customer suggested', () => {
    expect(getRepeatRoute({ ...RECHARGE, customerId: 'customer' }).params).toMatchObject({
      customerId: 'customer',
      openConfirm: false,
    });
  });

  it.each([
    ['refunded', '2026-07'],
    ['success', undefined],
  ] as const)('gives a bill with the status %s the month %s', (status, month) => {
    const bill = { ...RECHARGE, kind: 'bill', billMonth: '2026-07', status } as const;
    expect(getRepeatRoute(bill).params).toMatchObject({ month });
  });

  it('opens Add Money for a top-up', () => {
    expect(getRepeatRoute({ ...RECHARGE, kind: 'topup', operatorOrBiller: null })).toEqual({
      name: 'AddMoney',
      params: { amount: 100_00 },
    });
  });
});

describe('getPayeeRoute', () => {
  it('opens Confirm with the last amount', () => {
    expect(getPayeeRoute(buildPayee({ lastPayment: LAST_PAYMENT })).params).toMatchObject({
      amount: 200_00,
      openConfirm: true,
    });
  });

  it.each([
    ['was never paid', {}],
    ['has a pending payment', { lastPayment: LAST_PAYMENT, hasPendingPayment: true }],
  ])('stops at the form if the payee %s', (_, fields) => {
    expect(getPayeeRoute(buildPayee(fields)).params).toMatchObject({ openConfirm: false });
  });
});
