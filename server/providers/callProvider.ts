import { SECOND_MS } from '@domain/duration';
import type { Logger } from 'pino';

/** A bill payment makes two calls in sequence, and the app waits 15 s for the reply. */
const PROVIDER_TIMEOUT_MS = 5 * SECOND_MS;

/** Returns null if `call` throws or times out, even if it ignores its signal. */
export async function callProvider<Result>(
  logger: Logger,
  operation: string,
  call: (signal: AbortSignal) => Promise<Result>
): Promise<Result | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PROVIDER_TIMEOUT_MS);
  const timeout = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => {
      reject(new Error(`No answer within ${PROVIDER_TIMEOUT_MS} ms`));
    });
  });
  try {
    return await Promise.race([call(controller.signal), timeout]);
  } catch (err) {
    logger.warn({ err, operation }, 'Provider call failed');
    return null;
  } finally {
    clearTimeout(timer);
  }
}
