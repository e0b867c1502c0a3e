import type {
  NotificationContent,
  PaymentNotificationContent,
} from '@domain/contracts/notifications';
import type { Language } from '@domain/language';
import { getBalanceStatus } from '@domain/ledger/balance';
import { addPoisha, formatTaka, toAbsolutePoisha } from '@domain/money';
import { formatPhone } from '@domain/phone';
import { localizeDigits } from '@domain/text';
import { CATALOGUES, type NotificationText } from './catalogues/catalogue';

function formatTarget(
  { paymentKind, target, billerName }: PaymentNotificationContent['params'],
  language: Language
): string {
  if (paymentKind === 'recharge') return localizeDigits(formatPhone(target), language);
  return billerName ? `${billerName[language]} (${target})` : target;
}

export function renderNotification(
  { kind, params }: NotificationContent,
  language: Language
): NotificationText {
  const catalogue = CATALOGUES[language];
  switch (kind) {
    case 'paymentSucceeded':
    case 'paymentRefunded':
    case 'paymentFailed':
    case 'paymentSentToSupport': {
      const messageKey = kind === 'paymentRefunded' ? 'paymentFailed' : kind;
      return catalogue.payment[params.paymentKind][messageKey]({
        amount: formatTaka(params.amount, language),
        total: formatTaka(addPoisha(params.amount, params.fee), language),
        target: formatTarget(params, language),
      });
    }
    case 'customerDeletedWithBalance':
      return catalogue.customerDeleted[getBalanceStatus(params.balance)](
        params.name,
        formatTaka(toAbsolutePoisha(params.balance), language)
      );
    case 'newDevice':
      return catalogue.newDevice(params.deviceLabel);
    default:
      return catalogue.account[kind];
  }
}
