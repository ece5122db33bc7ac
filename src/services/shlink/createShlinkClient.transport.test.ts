import { getRequestError, setUpShlinkClient } from '../../../tests/support/setUpShlinkClient';
import { createShlinkClient } from './createShlinkClient';

const FIRST_PAGE = { page: 1, pageSize: 20 };

const fixture = setUpShlinkClient({ basePath: '/shlink' });

function createClientWithHeaders(customHeaders: Record<string, string>) {
  const { baseUrl, apiKey } = fixture.server;
  return createShlinkClient({ baseUrl, credentials: { apiKey, customHeaders } });
}

describe('headers', () => {
  it('sends the API key in X-Api-Key and nowhere else', async () => {
    await fixture.client.createLink({ longUrl: 'https://example.com' });

    const { apiKey, requests } = fixture.server;
    expect(requests[0]?.headers['x-api-key']).toBe(apiKey);
    expect(JSON.stringify(requests).split(apiKey)).toHaveLength(2);
  });

  it('sends no API key to the health endpoint', async () => {
    await fixture.client.getHealth();

    expect(fixture.server.requests[0]?.headers).not.toHaveProperty('x-api-key');
  });

  it('sends the custom headers with every request', async () => {
    const client = createClientWithHeaders({ 'X-Proxy-Token': 'token' });

    await client.getHealth();
    await client.listLinks(FIRST_PAGE);

    expect(fixture.server.requests.map(request => request.headers['x-proxy-token'])).toEqual([
      'token',
      'token',
    ]);
  });

  it('does not let a custom header replace the API key', async () => {
    await createClientWithHeaders({ 'x-api-key': 'other' }).listLinks(FIRST_PAGE);

    expect(fixture.server.requests[0]?.headers['x-api-key']).toBe(fixture.server.apiKey);
  });
});

describe('deadline', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  });

  it('times out after 15 s without a response', async () => {
    fixture.server.failRequests({ mode: 'noResponse' });

    const error = getRequestError(fixture.client.listLinks(FIRST_PAGE));
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await error).toEqual({ kind: 'unreachable', cause: 'timeout' });
  });

  it('accepts a response that arrives just before the deadline', async () => {
    const releaseResponses = fixture.server.holdRequests({});

    const request = fixture.client.listLinks(FIRST_PAGE);
    await jest.advanceTimersByTimeAsync(14_999);
    releaseResponses();

    expect((await request).items).toEqual([]);
  });

  it('clears its timer after the response', async () => {
    await fixture.client.listLinks(FIRST_PAGE);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('withSignal', () => {
  it('sends no request if the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    const error = await getRequestError(fixture.client.withSignal(controller.signal).listLinks(FIRST_PAGE));

    expect(error).toEqual({ kind: 'cancelled' });
    expect(fixture.server.requests).toEqual([]);
  });

  it.each(['outer', 'inner'] as const)('cancels a pending request when the %s signal aborts', async name => {
    const controllers = { outer: new AbortController(), inner: new AbortController() };
    const client = fixture.client.withSignal(controllers.outer.signal).withSignal(controllers.inner.signal);
    fixture.server.failRequests({ mode: 'noResponse' });

    const request = client.listLinks(FIRST_PAGE);
    controllers[name].abort();

    expect(await getRequestError(request)).toEqual({ kind: 'cancelled' });
  });

  it('leaves the original client unaffected', async () => {
    const controller = new AbortController();
    const { client } = fixture;
    client.withSignal(controller.signal);
    controller.abort();

    expect((await client.listLinks(FIRST_PAGE)).items).toEqual([]);
  });

  it('removes its abort listener after the response', async () => {
    const { signal } = new AbortController();
    const addListener = jest.spyOn(signal, 'addEventListener');
    const removeListener = jest.spyOn(signal, 'removeEventListener');

    await fixture.client.withSignal(signal).listLinks(FIRST_PAGE);

    expect(addListener).toHaveBeenCalledTimes(1);
    expect(removeListener.mock.calls).toEqual(addListener.mock.calls);
  });
});
