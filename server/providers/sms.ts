export interface CodeMessage {
  /** The recipient, in E.164. */
  to: string;
  /** The complete message in the user's language. It fits one SMS segment. */
  text: string;
  /** The code alone, for gateways that fill in a registered template. */
  code: string;
}

export interface SmsProvider {
  /** Resolves when the gateway has accepted the message. `signal` aborts on timeout. */
  sendCode(message: CodeMessage, signal: AbortSignal): Promise<void>;
}
