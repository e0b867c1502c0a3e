import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { ProviderCallback } from '@server/providers/callback';

const SIGNATURE_HEADER = 'x-signature';

/** Signs and verifies callbacks as gateways do: an HMAC over the raw body. */
export function createCallbackSigner(secret: string = randomBytes(32).toString('hex')) {
  const signBody = (body: string | Buffer) => createHmac('sha256', secret).update(body).digest();
  return {
    createCallbackRequest(reference: string): RequestInit {
      const body = new URLSearchParams({ reference }).toString();
      return {
        method: 'POST',
        body,
        headers: { [SIGNATURE_HEADER]: signBody(body).toString('hex') },
      };
    },

    async verifyCallback({ headers, rawBody }: ProviderCallback) {
      const signature = Buffer.from(headers.get(SIGNATURE_HEADER) ?? '', 'hex');
      const expectedSignature = signBody(rawBody);
      const isValid =
        signature.length === expectedSignature.length &&
        timingSafeEqual(signature, expectedSignature);
      const reference = new URLSearchParams(rawBody.toString()).get('reference');
      return isValid && reference !== null ? { reference } : null;
    },
  };
}

export type CallbackSigner = ReturnType<typeof createCallbackSigner>;
