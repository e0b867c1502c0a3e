import { Linking, Platform } from 'react-native';

import type { Telephony } from '../types';

const SMS_BODY_SEPARATOR = Platform.OS === 'ios' ? '&' : '?';

/** Keeps `phone` from adding USSD codes or URL parameters. */
function toDialString(phone: string): string {
  return phone.replace(/[^\d+]/g, '');
}

export const telephony: Telephony = {
  openDialler: (phone) => Linking.openURL(`tel:${toDialString(phone)}`),
  openSmsDraft: (phone, text) =>
    Linking.openURL(
      `sms:${toDialString(phone)}${SMS_BODY_SEPARATOR}body=${encodeURIComponent(text)}`
    ),
  openEmailDraft: (address) => Linking.openURL(`mailto:${address}`),
};
