import { z } from 'zod';

export const pushResultSchema = z.enum(['accepted', 'invalidToken']);

export interface PushMessage {
  /** The token that the app's `PushChannel.register()` returned. */
  pushToken: string;
  notificationId: string;
  transactionId: string | null;
  title: string;
  body: string;
}

export interface PushProvider {
  /** Called at most once per message. On `invalidToken` the server deletes the token. */
  sendPush(message: PushMessage, signal: AbortSignal): Promise<z.output<typeof pushResultSchema>>;
}
