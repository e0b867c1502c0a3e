import axios from 'axios';
import { normalizeDigitSecret } from '@domain/credentials';
import { SECOND_MS } from '@domain/duration';
import { formatPhone } from '@domain/phone';
import { devConfig } from './config';
import { hideSystemBanner, showSystemBanner } from './frame/SystemBanner';
import { createObservable } from './observable';

const POLL_INTERVAL_MS = SECOND_MS;

interface SmsMessage {
  id: string;
  to: string;
  text: string;
  code: string;
}

/** Newest first. Null until the first response, whose messages are too old for a banner. */
export const smsInbox = createObservable<SmsMessage[] | null>(null);

async function refreshSmsInbox(): Promise<void> {
  const { data } = await axios.get<{ items: SmsMessage[] }>(`${devConfig.apiUrl}/dev/sms`);
  const previousMessages = smsInbox.getValue();
  const [latestMessage] = data.items;
  if (previousMessages && previousMessages[0]?.id === latestMessage?.id) return;

  smsInbox.setValue(data.items);
  if (previousMessages && latestMessage) {
    showSystemBanner({
      title: `SMS to ${formatPhone(latestMessage.to)}`,
      body: latestMessage.text,
    });
  }
}

async function pollSmsInbox(): Promise<void> {
  // The dev server may be restarting; the next poll returns the same messages.
  await refreshSmsInbox().catch(() => undefined);
  setTimeout(pollSmsInbox, POLL_INTERVAL_MS);
}

/** Once its code is entered, the banner would only cover the next screen's header. */
function hideBannerOnCodeEntry({ target }: Event): void {
  if (!(target instanceof HTMLInputElement)) return;
  if (normalizeDigitSecret(target.value) === smsInbox.getValue()?.[0]?.code) hideSystemBanner();
}

export function startSmsInbox(): void {
  document.addEventListener('input', hideBannerOnCodeEntry, { capture: true });
  void pollSmsInbox();
}
