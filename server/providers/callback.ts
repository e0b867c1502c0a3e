import { z } from 'zod';
import { providerTextSchema } from './resultFields';

export const verifiedCallbackSchema = z.object({ reference: providerTextSchema }).nullable();

export interface ProviderCallback {
  headers: Headers;
  query: URLSearchParams;
  /** The bytes as received, since signatures cover the raw body. */
  rawBody: Buffer;
}

export interface CallbackVerifier {
  /**
   * Returns our reference if the signature is valid, otherwise null. The server then queries the
   * provider: it never takes an outcome from the callback itself.
   */
  verifyCallback(callback: ProviderCallback): Promise<z.output<typeof verifiedCallbackSchema>>;
}
