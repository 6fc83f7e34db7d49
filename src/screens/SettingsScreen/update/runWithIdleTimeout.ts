import {UpdateError} from './UpdateError';

export const IDLE_TIMEOUT_MS = 20_000;

/**
 * Aborts `request` on `cancelSignal`, or after 20 s without a call of
 * `resetTimeout`. It then rejects at once, because an interrupted native
 * download may never settle.
 */
export function runWithIdleTimeout<Result>(
  cancelSignal: AbortSignal,
  request: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  return new Promise<Result>((resolve, reject) => {
    const rejectAsCancelled = () =>
      reject(new Error('cancelSignal was aborted'));
    const resetTimeout = () => {
      clearTimeout(timer);
      timer = setTimeout(
        () =>
          reject(
            new UpdateError('timeout', `no data for ${IDLE_TIMEOUT_MS} ms`),
          ),
        IDLE_TIMEOUT_MS,
      );
    };

    if (cancelSignal.aborted) {
      rejectAsCancelled();
      return;
    }
    cancelSignal.addEventListener('abort', rejectAsCancelled);
    resetTimeout();
    request(controller.signal, resetTimeout).then(resolve, reject);
  }).finally(() => {
    clearTimeout(timer);
    controller.abort();
  });
}
