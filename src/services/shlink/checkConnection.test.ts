import { startFakeShlinkServer } from '../../../dev/server/startFakeShlinkServer';
import { getRequestError, setUpShlinkClient } from '../../../tests/support/setUpShlinkClient';
import { checkConnection } from './checkConnection';
import { createShlinkClient } from './createShlinkClient';

const fixture = setUpShlinkClient();

it.each(['3.5.0', '5.1.9', 'latest'])('resolves to the version %s', async version => {
  fixture.server.configure({ version });

  expect(await checkConnection(fixture.client)).toBe(version);
});

it('requests the health endpoint, then a one-item list', async () => {
  await checkConnection(fixture.client);

  expect(fixture.server.requests).toMatchObject([
    { path: '/health' },
    { path: '/short-urls', query: { itemsPerPage: '1' } },
  ]);
});

it('rejects a wrong API key', async () => {
  fixture.server.configure({ apiKey: 'rotated' });

  expect(await getRequestError(checkConnection(fixture.client))).toEqual({ kind: 'keyRejected' });
});

it.each([
  [{ version: '2.6.2' }, { kind: 'unsupportedVersion', version: '2.6.2' }],
  [{ isDatabaseDown: true }, { kind: 'serverUnhealthy' }],
  [{ requiredHeaders: { 'X-Proxy-Token': 'token' } }, { kind: 'redirected' }],
])('rejects a server with %j before sending the API key', async (configuration, expectedError) => {
  fixture.server.configure(configuration);

  expect(await getRequestError(checkConnection(fixture.client))).toEqual(expectedError);
  expect(JSON.stringify(fixture.server.requests)).not.toContain(fixture.server.apiKey);
});

it.each([
  [200, 'invalidResponse'],
  [401, 'redirected'],
  [403, 'redirected'],
  [404, 'routeNotFound'],
  [503, 'serverError'],
])('rejects an HTML health response with status %i as %s', async (status, kind) => {
  fixture.server.failRequests({ path: '/health', mode: 'htmlPage', status });

  expect(await getRequestError(checkConnection(fixture.client))).toEqual({ kind });
});

it('rejects a refused connection as unreachable', async () => {
  const stoppedServer = await startFakeShlinkServer();
  const { baseUrl, apiKey } = stoppedServer;
  await stoppedServer.close();

  const request = checkConnection(
    createShlinkClient({ baseUrl, credentials: { apiKey, customHeaders: {} } }),
  );

  expect(await getRequestError(request)).toEqual({ kind: 'unreachable', cause: 'network' });
});
