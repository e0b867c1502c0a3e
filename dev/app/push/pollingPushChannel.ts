import { focusManager, onlineManager } from '@tanstack/react-query';
import { fetchNotificationPage } from '@/api/notifications';
import type { PushChannel, PushMessage } from '@/services/device/pushChannel';
import { SECOND_MS } from '@domain/duration';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Where the channel shows a notification: the phone's tray, or a banner in the browser. */
export interface NotificationDisplay extends Pick<PushChannel, 'onOpen'> {
  requestPermission(): Promise<boolean>;
  /** Shows nothing without the permission. */
  showMessage(message: PushMessage): void;
}

async function fetchLatestMessages(signal: AbortSignal) {
  if (!focusManager.isFocused() || !onlineManager.isOnline()) return null;
  // The next poll returns the same notifications.
  const page = await fetchNotificationPage(null, signal).catch(() => null);
  return page?.items ?? null;
}

/** Reports each notification that arrives after the first poll. Returns the function that stops it. */
function pollNotifications(onMessage: (message: PushMessage) => void): () => void {
  const abortController = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let knownIds: Set<string> | null = null;

  async function runPoll() {
    const messages = await fetchLatestMessages(abortController.signal);
    if (abortController.signal.aborted) return;
    timer = setTimeout(() => void runPoll(), POLL_INTERVAL_MS);
    if (messages === null) return;

    const newMessages = messages.filter(({ id, read }) => !read && knownIds?.has(id) === false);
    knownIds = new Set(messages.map(({ id }) => id));
    for (const { id, title, body, transactionId } of newMessages.reverse()) {
      onMessage({ id, title, body, transactionId });
    }
  }

  void runPoll();
  return () => {
    abortController.abort();
    clearTimeout(timer);
  };
}

/** A channel with no vendor: it polls `/notifications` while the app is open and subscribed. */
export function createPollingPushChannel(display: NotificationDisplay): PushChannel {
  return {
    register: async () => ({
      isPermissionGranted: await display.requestPermission(),
      pushToken: null,
    }),
    onMessage: (listener) =>
      pollNotifications((message) => {
        display.showMessage(message);
        listener(message);
      }),
    onOpen: display.onOpen,
  };
}
