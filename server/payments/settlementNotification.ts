import type { PaymentNotificationContent } from '@domain/contracts/notifications';
import type { TransactionStatus } from '@domain/contracts/transactions';
import type { TransactionRow } from './tables';

type PaymentNotificationKind = PaymentNotificationContent['kind'];

const NOTIFICATION_KIND_BY_STATUS: Partial<Record<TransactionStatus, PaymentNotificationKind>> = {
  success: 'paymentSucceeded',
  refunded: 'paymentRefunded',
  failed: 'paymentFailed',
};

export function getNotificationKind(
  before: TransactionRow,
  after: TransactionRow
): PaymentNotificationKind | undefined {
  if (after.status === 'pending' && after.supportReason !== before.supportReason) {
    return 'paymentSentToSupport';
  }
  return after.status === before.status ? undefined : NOTIFICATION_KIND_BY_STATUS[after.status];
}

export function createNotificationContent(
  kind: PaymentNotificationKind,
  { kind: paymentKind, amount, fee, target, operatorOrBillerName }: TransactionRow
): PaymentNotificationContent {
  const billerName = paymentKind === 'bill' ? (operatorOrBillerName ?? undefined) : undefined;
  return { kind, params: { paymentKind, amount, fee, target, billerName } };
}
