export const NETWORK_TIMEOUT_MS = 15_000;

export class TimeoutError extends Error {
  override name = 'TimeoutError';
}

/** Firestore calls stay pending while packets are dropped, so every awaited call needs a timeout. */
export async function runWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs = NETWORK_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new TimeoutError(`Operation did not settle within ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
