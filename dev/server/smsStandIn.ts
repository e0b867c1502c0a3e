import { randomUUID } from 'node:crypto';
import type { CodeMessage, SmsProvider } from '@server/providers/sms';

const MAX_STORED_MESSAGE_COUNT = 1000;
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
  let messages: ReceivedSms[] = [];

  function listMessages(phone?: string): ReceivedSms[] {
    return messages
      .filter(({ to }) => phone === undefined || to === phone)
      .slice(0, MAX_LISTED_MESSAGE_COUNT);
  }

  return {
    listMessages,
    async sendCode(message) {
      messages = [{ id: randomUUID(), ...message }, ...messages].slice(0, MAX_STORED_MESSAGE_COUNT);
      onMessage?.(message);
    },
    getLatestCode(phone) {
      const [message] = listMessages(phone);
      if (!message) throw new Error(`No SMS was sent to ${phone}`);
      return message.code;
    },
  };
}
