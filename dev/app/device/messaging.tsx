import type { Telephony, TextShare } from '@/services/device/types';
import { formatPhone } from '@domain/phone';
import { openSystemSheet } from '../frame/SystemSheet';
import { deviceOutputs } from './outputs';

// As on Android, each call resolves once the other app is open, without waiting for the user.

export const textShare: TextShare = {
  async shareText(text) {
    deviceOutputs.push({ kind: 'text', text });
    void openSystemSheet('Share', () => <p className="sheet-message">{text}</p>);
    return true;
  },
};

export const telephony: Telephony = {
  async openDialler(phone) {
    deviceOutputs.push({ kind: 'call', phone });
    void openSystemSheet('Dialler', () => <p className="sheet-number">{formatPhone(phone)}</p>);
  },

  async openSmsDraft(phone, text) {
    deviceOutputs.push({ kind: 'sms', phone, text });
    void openSystemSheet(`SMS draft to ${formatPhone(phone)}`, () => (
      <p className="sheet-message">{text}</p>
    ));
  },

  async openEmailDraft(address) {
    void openSystemSheet('Email draft', () => <p className="sheet-message">To: {address}</p>);
  },
};
