import { createNotification } from '@server/notifications/createNotification';

const RECHARGE_CONTENT = {
  kind: 'paymentSucceeded',
  params: { paymentKind: 'recharge', amount: 10_000, fee: 0, target: '+8801712345678' },
};

export function notifyRecharge(executor, { userId }, fields = {}) {
  return createNotification(executor, {
    userId,
    content: RECHARGE_CONTENT,
    at: new Date(),
    ...fields,
  });
}
