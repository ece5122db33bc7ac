import { setImmediate } from 'node:timers/promises';
import { startFakeShlinkServer, type FakeShlinkServer } from '../startFakeShlinkServer';

let server: FakeShlinkServer;

beforeEach(async () => {
  server = await startFakeShlinkServer();
  server.addLink({ shortCode: 'sale' });
});

afterEach(() => server.close());

function requestApi(path: string, init: RequestInit = {}) {
  const headers = { 'X-Api-Key': server.apiKey, Origin: 'http://127.0.0.1:8090' };
  return fetch(`${server.baseUrl}/rest/v3${path}`, { headers, ...init });
}

async function waitUntil(condition: () => boolean) {
  while (!condition()) {
    await setImmediate();
  }
}

describe('failures', () => {
  it.each([401, 403, 404, 409, 429, 500])('fails only the next request with status %i', async status => {
    server.failNextRequest({ status });

    await requestApi('/domains');
    await requestApi('/domains');

    expect(server.requests.map(request => request.status)).toEqual([status, 200]);
  });

  it('leaves a request that the matcher excludes unaffected', async () => {
    server.failRequests({ path: '/short-urls', query: { page: '2' }, status: 500 });

    expect((await requestApi('/short-urls?page=1')).status).toBe(200);
  });

  it('allows cross-origin reads of a failure', async () => {
    server.failRequests({ mode: 'htmlPage', status: 502 });

    const response = await requestApi('/domains');

    expect([response.status, response.headers.get('Access-Control-Allow-Origin')]).toEqual([502, '*']);
  });

  it('neither fails nor logs a preflight', async () => {
    server.failRequests({ status: 500 });

    expect((await requestApi('/domains', { method: 'OPTIONS' })).status).toBe(204);
    expect(server.requests).toEqual([]);
  });

  it('resets the connection before the headers in the mode connectionReset', async () => {
    server.failRequests({ mode: 'connectionReset' });

    await expect(requestApi('/domains')).rejects.toThrow('fetch failed');
  });

  it.each(['connectionResetMidBody', 'truncatedJson', 'htmlPage'] as const)(
    'delivers no parsable JSON in the mode %s',
    async mode => {
      server.failRequests({ mode });

      await expect(requestApi('/domains').then(response => response.json())).rejects.toThrow();
    },
  );

  it('redirects to its own sign-in page in the mode redirect', async () => {
    server.failRequests({ mode: 'redirect' });

    expect((await requestApi('/domains')).url).toBe(`${server.baseUrl}/sign-in`);
  });

  it('logs an unanswered request as aborted when the client cancels it', async () => {
    server.failRequests({ mode: 'noResponse' });
    const controller = new AbortController();
    const response = requestApi('/domains', { signal: controller.signal });
    await waitUntil(() => server.requests.length === 1);

    controller.abort();

    await expect(response).rejects.toThrow();
    await waitUntil(() => server.requests.some(request => request.aborted));
    expect(server.requests).toMatchObject([{ path: '/domains', status: null, aborted: true }]);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])(
    'with afterCommit %s leaves %i links after a failed deletion',
    async (afterCommit, expectedLinkCount) => {
      server.failNextRequest({ status: 500, afterCommit });

      await requestApi('/short-urls/sale', { method: 'DELETE' });

      expect(server.listLinks()).toHaveLength(expectedLinkCount);
    },
  );
});

describe('holds and delays', () => {
  it.each([
    [false, 200],
    [true, 404],
  ])(
    'with beforeCommit %s answers %i for a link removed during the hold',
    async (beforeCommit, expectedStatus) => {
      const release = server.holdRequests({ beforeCommit });
      const response = requestApi('/short-urls/sale');
      await waitUntil(() => server.requests.length === 1);

      server.removeLink('sale');
      release();

      expect((await response).status).toBe(expectedStatus);
    },
  );

  it('ends a running delay on clearFailures', async () => {
    server.delayRequests({ delayMs: 3_600_000 });
    const response = requestApi('/domains');
    await waitUntil(() => server.requests.length === 1);

    server.clearFailures();

    expect((await response).status).toBe(200);
  });

  it('destroys the connection of a delayed request on close', async () => {
    server.delayRequests({ delayMs: 3_600_000 });
    const response = requestApi('/domains');
    await waitUntil(() => server.requests.length === 1);

    await Promise.all([server.close(), expect(response).rejects.toThrow('fetch failed')]);
  });
});

it('redirects a request without the required headers to the sign-in page', async () => {
  server.configure({ requiredHeaders: { 'X-Proxy-Token': 'secret' } });

  const response = await requestApi('/health', { redirect: 'manual' });

  expect([response.status, response.headers.get('Location')]).toEqual([302, `${server.baseUrl}/sign-in`]);
});

it('logs the compressed size of a response', async () => {
  server.configure({ gzip: true });
  server.addVisits('sale', { count: 100 });

  const body = await (await requestApi('/short-urls/sale/visits')).text();

  expect(server.requests[0]?.responseBytes).toBeLessThan(body.length / 5);
});

it('applies a failure that is set through the control API', async () => {
  await fetch(`${server.baseUrl}/control/state`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ failure: '503' }),
  });

  expect((await requestApi('/domains')).status).toBe(503);
});
