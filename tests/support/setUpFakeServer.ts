import { startFakeShlinkServer, type FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';

/**
 * Starts a new fake server for each test of the file. The returned object stands for the running one,
 * so a request that an earlier test left in flight cannot reach it.
 */
export function setUpFakeServer(options?: Parameters<typeof startFakeShlinkServer>[0]): FakeShlinkServer {
  let server: FakeShlinkServer;

  beforeEach(async () => {
    server = await startFakeShlinkServer(options);
  });
  afterEach(() => server.close());

  return new Proxy({} as FakeShlinkServer, { get: (_target, property) => Reflect.get(server, property) });
}
