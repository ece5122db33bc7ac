import { performance } from 'node:perf_hooks';
import { waitForDelay } from './FaultRegistry';

/** Timers fire late. Without this allowance each chunk would add that error and lower the throughput. */
const TIMER_TOLERANCE_MS = 3;

/** One network link that all responses share: chunks are transmitted one after another, in order of arrival. */
export class BandwidthLimiter {
  private busyUntilMs = 0;

  async waitForTransmission(byteCount: number, bitsPerSecond: number, signal: AbortSignal): Promise<void> {
    const nowMs = performance.now();
    const startMs = nowMs - this.busyUntilMs > TIMER_TOLERANCE_MS ? nowMs : this.busyUntilMs;
    this.busyUntilMs = startMs + (byteCount * 8 * 1000) / bitsPerSecond;
    await waitForDelay(this.busyUntilMs - nowMs, signal);
  }
}
