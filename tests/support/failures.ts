import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import type { Failure, RequestMatcher } from '../../dev/server/types';
import type { ServerStatus } from '../../src/types/servers';
import { trackRequestTimeouts } from './clock';

interface RequestFailure {
  name: string;
  response: Failure;
  /** Matches the error's own message. A screen may show its offline notice instead. */
  message: RegExp;
  /** The server's status after a request that the user waits for has failed in this way. */
  serverStatus: ServerStatus;
}

const KEY_REJECTED = { message: /^API key rejected$/, serverStatus: 'unauthorized' } as const;
const SERVER_ERROR = { message: /^Server error, try again$/, serverStatus: 'ok' } as const;
const INVALID_RESPONSE = {
  message: /come from a Shlink API, or was incomplete/,
  serverStatus: 'ok',
} as const;

export const NO_RESPONSE: RequestFailure = {
  name: 'no response',
  response: { mode: 'noResponse' },
  message: /took too long to answer/,
  serverStatus: 'unreachable',
};

export const FAILURES: RequestFailure[] = [
  NO_RESPONSE,
  {
    name: 'a connection reset mid-body',
    response: { mode: 'connectionResetMidBody' },
    message: /^Can.t reach the server\. Check your connection/,
    serverStatus: 'unreachable',
  },
  { name: 'status 401', response: { status: 401 }, ...KEY_REJECTED },
  { name: 'status 403', response: { status: 403 }, ...KEY_REJECTED },
  {
    // An unknown route, which says nothing about a link's existence.
    name: 'status 404',
    response: { status: 404, type: 'not-found' },
    message: /recognize this address/,
    serverStatus: 'ok',
  },
  { name: 'status 429', response: { status: 429 }, message: /too many requests/, serverStatus: 'ok' },
  { name: 'status 500', response: { status: 500 }, ...SERVER_ERROR },
  { name: 'a 502 HTML page', response: { mode: 'htmlPage', status: 502 }, ...SERVER_ERROR },
  { name: 'status 200 with HTML', response: { mode: 'htmlPage', status: 200 }, ...INVALID_RESPONSE },
  { name: 'truncated JSON', response: { mode: 'truncatedJson' }, ...INVALID_RESPONSE },
  {
    name: 'a redirect',
    response: { mode: 'redirect' },
    message: /^A sign-in page or a redirect answered/,
    serverStatus: 'ok',
  },
];

/** The failures that can also follow a write that the server has committed. */
export const INCONCLUSIVE_FAILURES = FAILURES.filter(
  ({ response }) =>
    ['noResponse', 'connectionResetMidBody', 'truncatedJson'].includes(response.mode) ||
    response.status === 502,
);

/**
 * Fails the requests that match `request` (`{}` for all) until `server.clearFailures()`, and runs `action`.
 * Without a response, it then expires the timeouts of the unanswered requests and of no others.
 * It resolves to a function that does the same for the requests that follow from those.
 */
export async function runWithFailure(
  server: FakeShlinkServer,
  { response }: RequestFailure,
  request: RequestMatcher & Pick<Failure, 'afterCommit'>,
  action: () => unknown,
) {
  server.failRequests({ ...request, ...response });
  if (response.mode !== 'noResponse') {
    await action();
    return async () => {};
  }
  const listPendingTimeouts = trackRequestTimeouts();
  const earlierRequests = new Set(server.requests);

  async function expireUnansweredRequests() {
    const expiringTimeouts = await waitFor(() => {
      const unansweredRequests = server.requests.filter(
        entry => entry.status === null && !entry.aborted && !earlierRequests.has(entry),
      );
      expect(unansweredRequests).not.toEqual([]);
      expect(listPendingTimeouts()).toHaveLength(unansweredRequests.length);
      unansweredRequests.forEach(entry => earlierRequests.add(entry));
      return listPendingTimeouts();
    });
    await act(async () => expiringTimeouts.forEach(expireTimeout => expireTimeout()));
  }

  await action();
  await expireUnansweredRequests();
  return expireUnansweredRequests;
}

/** Waits until no spinner, skeleton or busy button is on the screen. */
export async function waitUntilIdle() {
  await waitFor(() => {
    const busyElements = screen.root.findAll(
      ({ type, props }) =>
        type === 'ActivityIndicator' || props['aria-busy'] === true || props.refreshing === true,
    );
    expect(busyElements.map(({ type, props }) => props['aria-label'] ?? type)).toEqual([]);
  });
}

/** Waits for `failure`'s message, or for `offlineMessage` if it makes the server unreachable, and for idleness. */
export async function expectFailureShown(failure: RequestFailure, offlineMessage: string | RegExp) {
  const message = failure.serverStatus === 'unreachable' ? offlineMessage : failure.message;
  await screen.findAllByText(message);
  await waitUntilIdle();
  expect(screen.getAllByText(message)[0]).toBeOnTheScreen();
}
