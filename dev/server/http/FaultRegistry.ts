// Jest's fake timers replace the global timers but not this module's.
import { setTimeout } from 'node:timers/promises';
import type { Delay, Failure, Hold, LoggedRequest, RequestMatcher } from '../types';

interface FailureRule {
  failure: Failure;
  isSingleUse: boolean;
}

interface PauseRule {
  hold: Hold;
  waitForEnd: (signal: AbortSignal) => Promise<unknown>;
}

function matchesRequest({ method, path, query = {} }: RequestMatcher, request: LoggedRequest): boolean {
  const matchesPath =
    path === undefined || (typeof path === 'string' ? path === request.path : request.path.search(path) >= 0);
  return (
    matchesPath &&
    (method === undefined || method.toUpperCase() === request.method) &&
    Object.entries(query).every(([name, value]) => [request.query[name]].flat().includes(value))
  );
}

/** The health endpoint takes no API key, so a rejected key does not affect it. */
function isExemptFromFailure({ status, mode, path }: Failure, request: LoggedRequest): boolean {
  return request.path === '/health' && path === undefined && !mode && (status === 401 || status === 403);
}

function createGate(): { opened: Promise<void>; open: () => void } {
  let open = (): void => undefined;
  const opened = new Promise<void>(resolve => {
    open = resolve;
  });
  return { opened, open };
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  if (delayMs > 0) {
    await setTimeout(delayMs, undefined, { signal }).catch(() => undefined);
  }
}

/** The failures, delays and holds that apply to API requests. */
export class FaultRegistry {
  private failureRules: FailureRule[] = [];
  private pauseRules: PauseRule[] = [];
  private clearGate = createGate();

  addFailure(failure: Failure, isSingleUse: boolean): void {
    if (failure.status === undefined && failure.mode === undefined) {
      throw new Error(`failure must have a status or a mode, received ${JSON.stringify(failure)}`);
    }
    this.failureRules.push({ failure, isSingleUse });
  }

  addDelay(delay: Delay): void {
    const { opened } = this.clearGate;
    this.pauseRules.push({
      hold: delay,
      waitForEnd: signal => Promise.race([waitForDelay(delay.delayMs, signal), opened]),
    });
  }

  /** Returns the function that releases the held requests and ends the hold. */
  addHold(hold: Hold): () => void {
    const releaseGate = createGate();
    const ended = Promise.race([releaseGate.opened, this.clearGate.opened]);
    this.pauseRules.push({ hold, waitForEnd: () => ended });
    return releaseGate.open;
  }

  clear(): void {
    this.failureRules = [];
    this.pauseRules = [];
    this.clearGate.open();
    this.clearGate = createGate();
  }

  /** Single-use failures come first, oldest first. Otherwise the newest matching failure applies. */
  takeFailure(request: LoggedRequest): Failure | undefined {
    const matchingRules = this.failureRules.filter(
      ({ failure }) => matchesRequest(failure, request) && !isExemptFromFailure(failure, request),
    );
    const singleUseRule = matchingRules.find(rule => rule.isSingleUse);
    this.failureRules = this.failureRules.filter(rule => rule !== singleUseRule);
    return (singleUseRule ?? matchingRules.at(-1))?.failure;
  }

  async waitForPauses(request: LoggedRequest, beforeCommit: boolean, signal: AbortSignal): Promise<void> {
    const matchingRules = this.pauseRules.filter(
      ({ hold }) => (hold.beforeCommit ?? false) === beforeCommit && matchesRequest(hold, request),
    );
    await Promise.all(matchingRules.map(rule => rule.waitForEnd(signal)));
  }
}
