import type {
  AccountNotificationKind,
  PaymentNotificationContent,
} from '@domain/contracts/notifications';
import type { Language } from '@domain/language';
import { BANGLA_CATALOGUE } from './bn';
import { ENGLISH_CATALOGUE } from './en';

export interface NotificationText {
  title: string;
  body: string;
}

/** Every value is already formatted in the catalogue's language. */
interface PaymentValues {
  amount: string;
  /** The amount plus the fee. */
  total: string;
  target: string;
}

/** A failed recharge or bill is always refunded and a top-up never is, so each has one failure text. */
type PaymentMessages = Record<
  Exclude<PaymentNotificationContent['kind'], 'paymentRefunded'>,
  (values: PaymentValues) => NotificationText
>;

/** All the text that the server shows to users. */
export interface Catalogue {
  /** One SMS segment holds 160 characters in English and 70 in Bangla. */
  sms: Record<'signInCode' | 'resetCode', (code: string) => string>;
  account: Record<AccountNotificationKind, NotificationText>;
  payment: Record<PaymentNotificationContent['params']['paymentKind'], PaymentMessages>;
  newDevice: (deviceLabel: string) => NotificationText;
  customerDeleted: Record<
    'due' | 'advance' | 'settled',
    (name: string, amount: string) => NotificationText
  >;
}

export const CATALOGUES: Record<Language, Catalogue> = {
  en: ENGLISH_CATALOGUE,
  bn: BANGLA_CATALOGUE,
};
