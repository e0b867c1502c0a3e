export interface PushMessage {
  /** The notification's id on the server. */
  id: string;
  title: string;
  body: string;
  transactionId?: string | null;
}

interface PushRegistration {
  isPermissionGranted: boolean;
  /** What the server needs to reach this phone. Null for a channel that needs none. */
  pushToken: string | null;
}

type Unsubscribe = () => void;

/** System notifications. Optional: the Notifications screen fills without a channel. */
export interface PushChannel {
  /** Requests the notification permission. Called after each sign-in. */
  register(): Promise<PushRegistration>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** `listener` runs when the user taps a system notification. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
}
