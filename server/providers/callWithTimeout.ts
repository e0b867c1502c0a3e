/** Rejects after `timeoutMs`, even if the adapter ignores its abort signal. */
export async function callWithTimeout<Result>(
  timeoutMs: number,
  callProvider: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`Provider call timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([callProvider(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
