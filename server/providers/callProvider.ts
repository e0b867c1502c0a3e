import { SECOND_MS } from '@domain/duration';
import type { Logger } from 'pino';
import { z } from 'zod';

/** A bill payment makes two calls in sequence, and the app waits 15 s for the response. */
const PROVIDER_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Returns null if `call` throws, times out or returns a value that does not match `resultSchema`.
 * A deployer's adapter is not type-checked, and may ignore its signal.
 */
export async function callProvider<Result>(
  logger: Logger,
  operation: string,
  resultSchema: z.ZodType<Result>,
  call: (signal: AbortSignal) => Promise<Result>
): Promise<Result | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PROVIDER_TIMEOUT_MS);
  const timeout = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => {
      reject(new Error(`No response within ${PROVIDER_TIMEOUT_MS} ms`));
    });
  });
  try {
    const result = resultSchema.safeParse(await Promise.race([call(controller.signal), timeout]));
    if (!result.success) throw new Error(`Invalid result: ${z.prettifyError(result.error)}`);
    return result.data;
  } catch (err) {
    logger.warn({ err, operation }, 'Provider call failed');
    return null;
  } finally {
    clearTimeout(timer);
  }
}
