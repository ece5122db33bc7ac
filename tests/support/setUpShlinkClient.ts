import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import { ShlinkRequestError } from '../../src/services/shlink/ShlinkRequestError';
import type { ShlinkError } from '../../src/types/errors';
import type { ShlinkClient } from '../../src/types/shlinkClient';
import { setUpFakeServer } from './setUpFakeServer';
import { createServerClient } from './visits';

interface ShlinkClientFixture {
  server: FakeShlinkServer;
  client: ShlinkClient;
}

/** Provides each test of the file with an empty fake server and a client for it. */
export function setUpShlinkClient(options?: Parameters<typeof setUpFakeServer>[0]): ShlinkClientFixture {
  const server = setUpFakeServer(options);

  return {
    server,
    get client() {
      return createServerClient(server);
    },
  };
}

/** Resolves to the details of the `ShlinkRequestError` with which `request` rejects. */
export async function getRequestError(request: Promise<unknown>): Promise<ShlinkError> {
  try {
    await request;
  } catch (error) {
    if (error instanceof ShlinkRequestError) return error.details;
    throw error;
  }
  throw new Error('Expected request to reject with a ShlinkRequestError, but it resolved');
}
