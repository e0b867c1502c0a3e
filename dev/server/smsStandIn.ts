import { randomUUID } from 'node:crypto';
import type { CodeMessage, SmsProvider } from '@server/providers/sms';

const MAX_LISTED_MESSAGE_COUNT = 50;

interface ReceivedSms extends CodeMessage {
  id: string;
}

export interface SmsStandIn extends SmsProvider {
  /** Newest first. `phone` is in E.164; without it, the messages to every number. */
  listMessages(phone?: string): ReceivedSms[];
  getLatestCode(phone: string): string;
}

export function createSmsStandIn(onMessage?: (message: CodeMessage) => void): SmsStandIn {
  const messages: ReceivedSms[] = [];

  function listMessages(phone?: string): ReceivedSms[] {
    return messages
      .filter(({ to }) => phone === undefined || to === phone)
      .slice(-MAX_LISTED_MESSAGE_COUNT)
      .reverse();
  }

  return {
    listMessages,
    async sendCode(message) {
      messages.push({ id: randomUUID(), ...message });
      onMessage?.(message);
    },
    getLatestCode(phone) {
      const [message] = listMessages(phone);
      if (!message) throw new Error(`No SMS was sent to ${phone}`);
      return message.code;
    },
  };
}
