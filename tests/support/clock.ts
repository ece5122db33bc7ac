import { REQUEST_TIMEOUT_MS } from '../../src/constants/timeouts';

/** Sets `Date`, for the app and the fake server alike. Timers stay real, because HTTP needs them. */
export function setClock(now: Date | string) {
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}

/** Returns a function that lists the timeout callbacks of the unfinished requests started since this call. */
export function trackRequestTimeouts(): () => (() => void)[] {
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  const clearTimeoutSpy = jest.spyOn(globalThis, 'clearTimeout');
  // Testing Library reads this flag as fake timers and would advance them while it waits.
  Object.assign(setTimeoutSpy, { _isMockFunction: false });
  return () => {
    const { calls, results } = setTimeoutSpy.mock;
    const clearedTimers = new Set(clearTimeoutSpy.mock.calls.flat());
    return calls
      .filter(
        ([, delayMs], index) => delayMs === REQUEST_TIMEOUT_MS && !clearedTimers.has(results[index].value),
      )
      .map(([expireTimeout]) => expireTimeout);
  };
}

/** Returns a function that expires the timeout of every request started since this call. */
export function captureRequestTimeouts(): () => void {
  const listPendingTimeouts = trackRequestTimeouts();
  return () => listPendingTimeouts().forEach(expireTimeout => expireTimeout());
}
