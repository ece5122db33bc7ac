/** Keeps timeouts of the given durations from running. Playwright serializes it, so it must import nothing. */
export function ignoreTimeouts(durationsMs: number[]) {
  const startTimeout = globalThis.setTimeout;
  globalThis.setTimeout = (callback, delayMs, ...values) =>
    startTimeout(durationsMs.includes(delayMs) ? () => {} : callback, delayMs, ...values);
}
